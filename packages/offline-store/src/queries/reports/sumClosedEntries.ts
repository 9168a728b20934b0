import { and, gt, not, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { sumQuantity } from '../../database/columns';
import {
  monthlyTotals,
  summaryEntries,
  type Breakdown,
} from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { matchesStationsAndDates, type ReportFilter } from './reportFilter';

export interface ClosedTotal {
  stationId: string;
  breakdown: Breakdown;
  key: string;
  amount: number;
  quantity: string;
}

/** Never null, so this condition and its negation cover every date. */
function isWholeMonthInPeriod(date: SQLiteColumn, filter: ReportFilter): SQL {
  return sql`coalesce(
    ${date} >= date(${filter.fromDate}, '-1 day', 'start of month', '+1 month')
      and ${date} < date(${filter.toDate}, '+1 day', 'start of month'),
    false
  )`;
}

function getEntryColumns({
  stationId,
  breakdown,
  key,
  amount,
  quantity,
}: Record<keyof ClosedTotal, SQLiteColumn>): Record<
  keyof ClosedTotal,
  SQLiteColumn
> {
  return { stationId, breakdown, key, amount, quantity };
}

/** Adds up the closed balances: whole months from their totals, other days from their summaries. */
export function sumClosedEntries(
  { db }: QueryContext,
  filter: ReportFilter,
): Promise<ClosedTotal[]> {
  const wholeMonths = db
    .select(getEntryColumns(monthlyTotals))
    .from(monthlyTotals)
    .where(
      and(
        matchesStationsAndDates(monthlyTotals, filter),
        isWholeMonthInPeriod(monthlyTotals.date, filter),
        gt(monthlyTotals.entryCount, 0),
      ),
    );
  const otherDays = db
    .select(getEntryColumns(summaryEntries))
    .from(summaryEntries)
    .where(
      and(
        matchesStationsAndDates(summaryEntries, filter),
        not(isWholeMonthInPeriod(summaryEntries.date, filter)),
      ),
    );
  const entries = wholeMonths.unionAll(otherDays).as('entries');
  return db
    .select({
      stationId: sql<string>`${entries.stationId}`,
      breakdown: sql<Breakdown>`${entries.breakdown}`,
      key: sql<string>`${entries.key}`,
      amount: sql<number>`sum(${entries.amount})`,
      quantity: sumQuantity(entries.quantity),
    })
    .from(entries)
    .groupBy(entries.key, entries.stationId, entries.breakdown);
}
