import {
  calculateCostOfSales,
  groupItems,
  type CostEntry,
  type CostOfSales,
  type StockDay,
} from '@forecount/domain';
import {
  and,
  between,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lte,
  max,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { isInList } from '../../database/columns';
import {
  products,
  stockCosts,
  stockLines,
  stockReceipts,
} from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import type { ReportFilter } from './reportFilter';

interface CostFilter extends ReportFilter {
  productIds: readonly string[];
}

type ProductRow<Row> = Row & { productId: string };

const stockDayColumns = {
  productId: stockLines.productId,
  date: stockLines.date,
  opening: sql`${stockLines.opening}`.mapWith(stockLines.opening),
  received: sql`${stockLines.received}`.mapWith(stockLines.received),
  sold: sql`${stockLines.sold}`.mapWith(stockLines.sold),
};

/** Joins products to their deliveries since the last valuation before the period, which overrides older ones. */
function isRelevantDelivery(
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

async function listCostEntries(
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

/** Lists the stored lines of the period, and the earlier ones that received a relevant delivery. */
async function listStoredStockDays(
  context: QueryContext,
  filter: CostFilter,
): Promise<ProductRow<StockDay>[]> {
  const { db } = context;
  const laterLines = alias(stockLines, 'later_lines');
  const receivingDate = db
    .select({ date: min(laterLines.date) })
    .from(laterLines)
    .where(
      and(
        eq(laterLines.productId, products.id),
        gte(laterLines.date, stockReceipts.date),
        lte(laterLines.date, filter.fromDate),
        isNotNull(laterLines.opening),
      ),
    );
  const earlierDays = await db
    .select(stockDayColumns)
    .from(products)
    .crossJoin(stockReceipts)
    .crossJoin(stockLines)
    .where(
      and(
        isRelevantDelivery(context, filter),
        eq(stockLines.productId, products.id),
        eq(stockLines.date, receivingDate),
      ),
    );
  const periodDays = await db
    .select(stockDayColumns)
    .from(stockLines)
    .where(
      and(
        isInList(stockLines.productId, filter.productIds),
        between(stockLines.date, filter.fromDate, filter.toDate),
        isNotNull(stockLines.opening),
      ),
    );
  return [...earlierDays, ...periodDays];
}

async function listLiveStockDays(
  context: QueryContext,
  filter: ReportFilter,
): Promise<ProductRow<StockDay>[]> {
  // The deliveries of an excluded balance still change the average cost of later days.
  const details = await listOpenBalanceDetails(context, {
    ...filter,
    fromDate: '',
    isClosedOnly: false,
  });
  return details.flatMap(({ businessDate, stock }) =>
    stock.map((line) => ({
      ...line,
      date: businessDate,
      sold: filter.isClosedOnly ? '0' : line.sold,
    })),
  );
}

async function listCostedProductIds(
  { db }: QueryContext,
  filter: ReportFilter,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ productId: stockCosts.productId })
    .from(stockCosts)
    .where(inArray(stockCosts.stationId, filter.stationIds));
  return rows.map((row) => row.productId);
}

/**
 * Returns the period's cost of sales by product id. productIds defaults to the
 * products with at least one cost; that of any other product is unknown.
 */
export async function getCostsOfSales(
  context: QueryContext,
  filter: ReportFilter,
  productIds?: readonly string[],
): Promise<Map<string, CostOfSales>> {
  const costFilter = {
    ...filter,
    productIds: productIds ?? (await listCostedProductIds(context, filter)),
  };
  const costs = new Map<string, CostOfSales>();
  if (costFilter.productIds.length === 0) {
    return costs;
  }
  const entriesByProductId = groupItems(
    await listCostEntries(context, costFilter),
    (entry) => entry.productId,
  );
  const daysByProductId = groupItems(
    [
      ...(await listStoredStockDays(context, costFilter)),
      ...(await listLiveStockDays(context, filter)),
    ],
    (day) => day.productId,
  );
  for (const productId of costFilter.productIds) {
    // The live figures of a reopened balance replace its stored ones.
    const daysByDate = new Map(
      daysByProductId.get(productId)?.map((day) => [day.date, day]),
    );
    costs.set(
      productId,
      calculateCostOfSales(
        [...daysByDate.values()],
        entriesByProductId.get(productId) ?? [],
        filter.fromDate,
      ),
    );
  }
  return costs;
}
