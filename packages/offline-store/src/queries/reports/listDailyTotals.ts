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
  const closedTotals = await context.db
    .select({
      stationId: balances.stationId,
      date: balances.businessDate,
      status: balances.status,
      totalSales: sql<number>`coalesce(${balances.totalSales}, 0)`,
      totalExpenses: sql<number>`coalesce(${balances.totalExpenses}, 0)`,
      cashExpected: balances.cashExpected,
      cashDeclared: balances.cashDeclared,
    })
    .from(balances)
    .where(isClosedInPeriod(filter));
  const liveTotals = listLiveTotals(
    liveRecords ?? (await loadLiveRecords(context, filter)),
  );
  return sortByKey([...closedTotals, ...liveTotals], (day) => day.date);
}
