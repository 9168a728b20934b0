import type { ExpenseCategory, PaymentMethod } from '@forecount/domain';
import { and, eq, sql } from 'drizzle-orm';

import { isInList } from '../../database/columns';
import { summaryEntries, type Breakdown } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { loadLiveRecords, type LiveRecords } from './loadLiveRecords';
import { matchesStationsAndDates, type ReportFilter } from './reportFilter';
import { sumByDay, type DailyAmount } from './sumByDay';
import { sumClosedEntries, type ClosedTotal } from './sumClosedEntries';

export type { Breakdown };

export interface BreakdownRow<Key extends string = string> {
  stationId: string;
  key: Key;
  amount: number;
}

/** A station and key can have several rows: its closed total, and one per live day. */
export interface Breakdowns {
  salesByProduct: (BreakdownRow & { quantity: string })[];
  salesByPaymentMethod: BreakdownRow<PaymentMethod>[];
  expensesByCategory: BreakdownRow<ExpenseCategory>[];
}

function selectTotals<Key extends string>(
  totals: readonly ClosedTotal[],
  breakdown: Breakdown,
): (ClosedTotal & BreakdownRow<Key>)[] {
  return totals.filter(
    (total): total is ClosedTotal & BreakdownRow<Key> =>
      total.breakdown === breakdown,
  );
}

function listLiveRows({ openDetails, standaloneExpenses }: LiveRecords): {
  [Name in Breakdown]: (Breakdowns[Name][number] & DailyAmount)[];
} {
  const days = openDetails.map(({ station, businessDate, summary }) => ({
    day: { stationId: station.id, date: businessDate },
    summary,
  }));
  return {
    salesByProduct: days.flatMap(({ day, summary }) =>
      summary.salesByProduct.map(({ productId: key, ...row }) => ({
        ...day,
        ...row,
        key,
      })),
    ),
    salesByPaymentMethod: days.flatMap(({ day, summary }) =>
      summary.salesByPaymentMethod.map(({ paymentMethod: key, amount }) => ({
        ...day,
        key,
        amount,
      })),
    ),
    expensesByCategory: [
      ...openDetails.flatMap((detail) => detail.expenses),
      ...standaloneExpenses,
    ].map(({ stationId, date, category: key, amount }) => ({
      stationId,
      date,
      key,
      amount,
    })),
  };
}

export async function getBreakdowns(
  context: QueryContext,
  filter: ReportFilter,
  liveRecords: LiveRecords,
): Promise<Breakdowns> {
  const closedTotals = await sumClosedEntries(context, filter);
  const liveRows = listLiveRows(liveRecords);
  return {
    salesByProduct: [
      ...selectTotals(closedTotals, 'salesByProduct'),
      ...liveRows.salesByProduct,
    ],
    salesByPaymentMethod: [
      ...selectTotals<PaymentMethod>(closedTotals, 'salesByPaymentMethod'),
      ...liveRows.salesByPaymentMethod,
    ],
    expensesByCategory: [
      ...selectTotals<ExpenseCategory>(closedTotals, 'expensesByCategory'),
      ...liveRows.expensesByCategory,
    ],
  };
}

/** Adds up some keys of a breakdown for each station and date. */
export async function listDailyAmounts(
  context: QueryContext,
  filter: ReportFilter,
  breakdown: Breakdown,
  keys: readonly string[],
): Promise<DailyAmount[]> {
  const { stationId, date, amount } = summaryEntries;
  const closedRows = await context.db
    .select({ stationId, date, amount: sql<number>`sum(${amount})` })
    .from(summaryEntries)
    .where(
      and(
        matchesStationsAndDates(summaryEntries, filter),
        eq(summaryEntries.breakdown, breakdown),
        isInList(summaryEntries.key, keys),
      ),
    )
    .groupBy(stationId, date);
  const liveRows = listLiveRows(await loadLiveRecords(context, filter))[
    breakdown
  ];
  return [
    ...closedRows,
    ...sumByDay(liveRows.filter((row) => keys.includes(row.key))),
  ];
}
