import type { CostEntry } from '@forecount/domain';
import { and, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';

import { stockCosts, stockReceipts } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { buildStartsTable, startColumns, type CostStart } from './costStarts';

export type ProductRow<Row> = Row & { productId: string };

/** Joins the starts table to the deliveries after each start. */
export function isDeliveryAfterStart(toDate: string): SQL | undefined {
  return and(
    eq(stockReceipts.productId, startColumns.productId),
    gt(stockReceipts.date, startColumns.date),
    lte(stockReceipts.date, toDate),
    isNull(stockReceipts.deletedAt),
  );
}

/** Lists the valuations after each start, and the deliveries from there to toDate. */
export async function listCostEntries(
  { db }: QueryContext,
  starts: readonly CostStart[],
  toDate: string,
): Promise<ProductRow<CostEntry>[]> {
  const valuations = await db
    .select({
      productId: stockCosts.productId,
      date: sql<string>`${stockCosts.valuationDate}`,
      unitCost: stockCosts.unitCost,
    })
    .from(buildStartsTable(starts))
    .crossJoin(stockCosts)
    .where(
      and(
        eq(stockCosts.stationId, startColumns.stationId),
        eq(stockCosts.productId, startColumns.productId),
        gt(stockCosts.valuationDate, startColumns.date),
        isNull(stockCosts.deletedAt),
      ),
    );
  const deliveries = await db
    .select({
      id: stockReceipts.id,
      productId: stockReceipts.productId,
      date: stockReceipts.date,
      quantity: stockReceipts.quantity,
      unitCost: stockCosts.unitCost,
    })
    .from(buildStartsTable(starts))
    .crossJoin(stockReceipts)
    .leftJoin(
      stockCosts,
      and(
        eq(stockCosts.stockReceiptId, stockReceipts.id),
        eq(stockCosts.productId, stockReceipts.productId),
        isNull(stockCosts.deletedAt),
      ),
    )
    .where(isDeliveryAfterStart(toDate))
    .orderBy(stockReceipts.id);
  return [
    ...valuations.map((valuation) => ({ ...valuation, delivery: null })),
    ...deliveries.map(({ id, quantity, ...entry }) => ({
      ...entry,
      delivery: { id, quantity },
    })),
  ];
}
