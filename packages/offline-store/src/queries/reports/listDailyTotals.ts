import { sortByKey, type BalanceStatus } from '@forecount/domain';
import { sql } from 'drizzle-orm';

import { balances } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { loadLiveRecords, type LiveRecords } from './loadLiveRecords';
import { isClosedInPeriod, type ReportFilter } from './reportFilter';
import { sumByDay } from './sumByDay';

export interface DailyTotals {
  stationId: string;
  date: string;
  /** Null when the date has only standalone expenses. */
  status: BalanceStatus | null;
  totalSales: number;
  totalExpenses: number;
  cashExpected: number | null;
  cashDeclared: number | null;
}

/** Reads raw rows, because Drizzle's mapping of a year's days takes longer than the query. */
async function listClosedTotals(
  { db }: QueryContext,
  filter: ReportFilter,
): Promise<DailyTotals[]> {
  const rows = await db.values<
    [string, string, number, number, number | null, number | null]
  >(sql`
    select ${balances.stationId}, ${balances.businessDate},
      coalesce(${balances.totalSales}, 0), coalesce(${balances.totalExpenses}, 0),
      ${balances.cashExpected}, ${balances.cashDeclared}
    from ${balances} where ${isClosedInPeriod(filter)}`);
  return rows.map((row) => ({
    stationId: row[0],
    date: row[1],
    status: 'closed',
    totalSales: row[2],
    totalExpenses: row[3],
    cashExpected: row[4],
    cashDeclared: row[5],
  }));
}

function listLiveTotals({
  openDetails,
  standaloneExpenses,
}: LiveRecords): DailyTotals[] {
  const standaloneTotals = sumByDay(standaloneExpenses).map(
    ({ amount, ...day }) => ({
      ...day,
      status: null,
      totalSales: 0,
      totalExpenses: amount,
      cashExpected: null,
      cashDeclared: null,
    }),
  );
  const openTotals = openDetails.map(
    ({ station, businessDate, balance, totals }) => ({
      stationId: station.id,
      date: businessDate,
      status: balance?.status ?? null,
      totalSales: totals.totalSales,
      totalExpenses: totals.totalExpenses,
      cashExpected: totals.cashExpected,
      cashDeclared: balance?.cashDeclared ?? null,
    }),
  );
  return [...openTotals, ...standaloneTotals];
}

/** Lists one row per station and date with a balance or an expense, oldest first. */
export async function listDailyTotals(
  context: QueryContext,
  filter: ReportFilter,
  liveRecords?: LiveRecords,
): Promise<DailyTotals[]> {
  const closedTotals = await listClosedTotals(context, filter);
  const liveTotals = listLiveTotals(
    liveRecords ?? (await loadLiveRecords(context, filter)),
  );
  return sortByKey([...closedTotals, ...liveTotals], (day) => day.date);
}
