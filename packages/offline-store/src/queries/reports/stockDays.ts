import { addDays, type CostEntry, type StockDay } from '@forecount/domain';
import { and, eq, gte, isNotNull, lt, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { sumQuantity } from '../../database/columns';
import { products, stockLines, stockReceipts } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import {
  isRelevantDelivery,
  type CostFilter,
  type ProductRow,
} from './costEntries';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import { isOutsideOpenBalances, type ReportFilter } from './reportFilter';

type EntriesByProductId = ReadonlyMap<string, CostEntry[]>;

const stockColumns = {
  productId: stockLines.productId,
  opening: sql`${stockLines.opening}`.mapWith(stockLines.opening),
  received: sql`${stockLines.received}`.mapWith(stockLines.received),
};

/** Lists the stored lines before the period that received a relevant delivery. */
function listEarlierStockDays(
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
        lt(laterLines.date, filter.fromDate),
        isNotNull(laterLines.opening),
      ),
    );
  return db
    .select({
      ...stockColumns,
      date: stockLines.date,
      sold: sql`${stockLines.sold}`.mapWith(stockLines.sold),
    })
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
}

/** Merges the period's closed days between two cost entries, which all sell at one average cost. */
function sumClosedStockDays(
  { db }: QueryContext,
  filter: CostFilter,
  entriesByProductId: EntriesByProductId,
): Promise<ProductRow<StockDay>[]> {
  const periodEnd = addDays(filter.toDate, 1);
  const spans = filter.productIds.flatMap((productId) => {
    const entryDates = (entriesByProductId.get(productId) ?? [])
      .map((entry) => entry.date)
      .filter((date) => date > filter.fromDate && date < periodEnd);
    const startDates = [filter.fromDate, ...entryDates].sort();
    return startDates.map((start, index) => ({
      productId,
      start,
      end: startDates[index + 1] ?? periodEnd,
    }));
  });
  // With min(), SQLite reads stockColumns from the row that has the minimum.
  return db
    .select({
      ...stockColumns,
      date: sql<string>`min(${stockLines.date})`,
      sold: sumQuantity(stockLines.sold),
    })
    .from(sql`json_each(${JSON.stringify(spans)}) as span`)
    .crossJoin(stockLines)
    .where(
      and(
        eq(stockLines.productId, sql`span.value ->> 'productId'`),
        gte(stockLines.date, sql`span.value ->> 'start'`),
        lt(stockLines.date, sql`span.value ->> 'end'`),
        isNotNull(stockLines.opening),
        isOutsideOpenBalances(stockLines, filter),
      ),
    )
    .groupBy(sql`span.key`);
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

/** A reopened balance before the period can appear twice; its live figures are last. */
export async function listStockDays(
  context: QueryContext,
  filter: CostFilter,
  entriesByProductId: EntriesByProductId,
): Promise<ProductRow<StockDay>[]> {
  return [
    ...(await listEarlierStockDays(context, filter)),
    ...(await sumClosedStockDays(context, filter, entriesByProductId)),
    ...(await listLiveStockDays(context, filter)),
  ];
}
