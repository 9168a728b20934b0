import type { CostEntry } from '@forecount/domain';
import {
  and,
  between,
  eq,
  inArray,
  isNull,
  lte,
  max,
  sql,
  type SQL,
} from 'drizzle-orm';

import { isInList } from '../../database/columns';
import { products, stockCosts, stockReceipts } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import type { ReportFilter } from './reportFilter';

export interface CostFilter extends ReportFilter {
  productIds: readonly string[];
}

export type ProductRow<Row> = Row & { productId: string };

/** Joins products to their deliveries since the last valuation before the period, which overrides older ones. */
export function isRelevantDelivery(
  { db }: QueryContext,
  filter: CostFilter,
): SQL | undefined {
  const lastValuationDate = db
    .select({ date: max(stockCosts.valuationDate) })
    .from(stockCosts)
    .where(
      and(
        eq(stockCosts.stationId, products.stationId),
        eq(stockCosts.productId, products.id),
        lte(stockCosts.valuationDate, filter.fromDate),
        isNull(stockCosts.deletedAt),
      ),
    );
  return and(
    isInList(products.id, filter.productIds),
    eq(stockReceipts.productId, products.id),
    between(
      stockReceipts.date,
      sql`coalesce(${lastValuationDate}, '')`,
      filter.toDate,
    ),
    isNull(stockReceipts.deletedAt),
  );
}

export async function listCostEntries(
  context: QueryContext,
  filter: CostFilter,
): Promise<ProductRow<CostEntry>[]> {
  const costs = await context.db
    .select({
      productId: stockCosts.productId,
      receiptId: stockCosts.stockReceiptId,
      date: stockCosts.valuationDate,
      unitCost: stockCosts.unitCost,
    })
    .from(stockCosts)
    .where(
      and(
        inArray(stockCosts.stationId, filter.stationIds),
        isNull(stockCosts.deletedAt),
      ),
    );
  const unitCosts = new Map(
    costs.map((cost) => [`${cost.productId}/${cost.receiptId}`, cost.unitCost]),
  );
  const deliveries = await context.db
    .select({
      id: stockReceipts.id,
      productId: stockReceipts.productId,
      date: stockReceipts.date,
      quantity: stockReceipts.quantity,
    })
    .from(products)
    .crossJoin(stockReceipts)
    .where(isRelevantDelivery(context, filter));
  return [
    ...costs.flatMap(({ productId, date, unitCost }) =>
      date === null ? [] : [{ productId, date, unitCost, delivery: null }],
    ),
    ...deliveries.map(({ productId, date, ...delivery }) => ({
      productId,
      date,
      delivery,
      unitCost: unitCosts.get(`${productId}/${delivery.id}`) ?? null,
    })),
  ];
}
