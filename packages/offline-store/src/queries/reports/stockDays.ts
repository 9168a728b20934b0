import { addDays, type CostEntry, type StockDay } from '@forecount/domain';
import { and, eq, gte, isNotNull, lt, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { sumQuantity } from '../../database/columns';
import { stockLines, stockReceipts } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { isDeliveryAfterStart, type ProductRow } from './costEntries';
import { buildStartsTable, type CostStart } from './costStarts';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import { isOutsideOpenBalances, type ReportFilter } from './reportFilter';

type EntriesByProductId = ReadonlyMap<string, CostEntry[]>;

const stockColumns = {
  productId: stockLines.productId,
  opening: sql`${stockLines.opening}`.mapWith(stockLines.opening),
  received: sql`${stockLines.received}`.mapWith(stockLines.received),
};

/** Lists the stored lines between each start and beforeDate that received a delivery. */
export function listReceivingDays(
  { db }: QueryContext,
  starts: readonly CostStart[],
  beforeDate: string,
): Promise<ProductRow<StockDay>[]> {
  const laterLines = alias(stockLines, 'later_lines');
  const receivingDate = db
    .select({ date: min(laterLines.date) })
    .from(laterLines)
    .where(
      and(
        eq(laterLines.productId, stockReceipts.productId),
        gte(laterLines.date, stockReceipts.date),
        lt(laterLines.date, beforeDate),
        isNotNull(laterLines.opening),
      ),
    );
  return db
    .selectDistinct({
      ...stockColumns,
      date: stockLines.date,
      sold: sql`${stockLines.sold}`.mapWith(stockLines.sold),
    })
    .from(buildStartsTable(starts))
    .crossJoin(stockReceipts)
    .crossJoin(stockLines)
    .where(
      and(
        isDeliveryAfterStart(beforeDate),
        eq(stockLines.productId, stockReceipts.productId),
        eq(stockLines.date, receivingDate),
      ),
    );
}

/** Merges the period's closed days between two cost entries, which all sell at one average cost. */
function sumClosedStockDays(
  { db }: QueryContext,
  filter: ReportFilter,
  starts: readonly CostStart[],
  entriesByProductId: EntriesByProductId,
): Promise<ProductRow<StockDay>[]> {
  const periodEnd = addDays(filter.toDate, 1);
  const spans = starts.flatMap(({ productId }) => {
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
  filter: ReportFilter,
  starts: readonly CostStart[],
  entriesByProductId: EntriesByProductId,
): Promise<ProductRow<StockDay>[]> {
  return [
    ...(await listReceivingDays(context, starts, filter.fromDate)),
    ...(await sumClosedStockDays(context, filter, starts, entriesByProductId)),
    ...(await listLiveStockDays(context, filter)),
  ];
}
