import {
  QUANTITY_DECIMALS,
  type ExpenseCategory,
  type PaymentMethod,
} from '@forecount/domain';
import { and, sql, type SQL } from 'drizzle-orm';

import { isInList, sumQuantity } from '../../database/columns';
import { balances } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { loadLiveRecords, type LiveRecords } from './loadLiveRecords';
import { isClosedInPeriod, type ReportFilter } from './reportFilter';
import { sumByDay, type DailyAmount } from './sumByDay';

/** The lists of a balance's summary, and the field that identifies a row of each. */
const KEY_FIELDS = {
  salesByProduct: 'productId',
  salesByPaymentMethod: 'paymentMethod',
  expensesByCategory: 'category',
};

export type Breakdown = keyof typeof KEY_FIELDS;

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

const amountTotal = sql<number>`sum(entry.value ->> 'amount')`;
const quantityTotal = sumQuantity(
  sql`cast(round((entry.value ->> 'quantity') * ${10 ** QUANTITY_DECIMALS}) as integer)`,
);

function selectEntries(breakdown: Breakdown): SQL {
  return sql`json_each(${balances.summary}, ${`$.${breakdown}`}) as entry`;
}

function selectKey<Key>(breakdown: Breakdown): SQL<Key> {
  return sql`entry.value ->> ${KEY_FIELDS[breakdown]}`;
}

function sumClosedAmounts<Key extends string>(
  { db }: QueryContext,
  filter: ReportFilter,
  breakdown: Breakdown,
): Promise<(BreakdownRow<Key> & { quantity: string })[]> {
  return db
    .select({
      stationId: balances.stationId,
      key: selectKey<Key>(breakdown).as('entry_key'),
      amount: amountTotal,
      quantity: quantityTotal,
    })
    .from(balances)
    .crossJoin(selectEntries(breakdown))
    .where(isClosedInPeriod(filter))
    .groupBy(({ stationId, key }) => [key, stationId]);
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
  const liveRows = listLiveRows(liveRecords);
  return {
    salesByProduct: [
      ...(await sumClosedAmounts(context, filter, 'salesByProduct')),
      ...liveRows.salesByProduct,
    ],
    salesByPaymentMethod: [
      ...(await sumClosedAmounts<PaymentMethod>(
        context,
        filter,
        'salesByPaymentMethod',
      )),
      ...liveRows.salesByPaymentMethod,
    ],
    expensesByCategory: [
      ...(await sumClosedAmounts<ExpenseCategory>(
        context,
        filter,
        'expensesByCategory',
      )),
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
  const closedRows = await context.db
    .select({
      stationId: balances.stationId,
      date: balances.businessDate,
      amount: amountTotal,
    })
    .from(balances)
    .crossJoin(selectEntries(breakdown))
    .where(and(isClosedInPeriod(filter), isInList(selectKey(breakdown), keys)))
    .groupBy(balances.stationId, balances.businessDate);
  const liveRows = listLiveRows(await loadLiveRecords(context, filter))[
    breakdown
  ];
  return [
    ...closedRows,
    ...sumByDay(liveRows.filter((row) => keys.includes(row.key))),
  ];
}
