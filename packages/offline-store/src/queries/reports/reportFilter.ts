import { BALANCE_CONTENT_ENTITIES, type DateRange } from '@forecount/domain';
import { and, between, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { balances, isOpenBalance } from '../../database/schema';
import type { ChangeTopic } from '../../store/transaction';

export interface ReportFilter extends DateRange {
  stationIds: readonly string[];
  /** Leaves out draft and reopened balances. Standalone expenses still count. */
  isClosedOnly?: boolean;
}

/** The entities that report queries read. */
export const REPORT_TOPICS: readonly ChangeTopic[] = [
  ...BALANCE_CONTENT_ENTITIES,
  'balance',
  'nozzle',
  'priceChange',
  'product',
  'station',
  'stockCost',
  'stockReceipt',
];

type DayColumns = Record<'stationId' | 'date', SQLiteColumn>;
export type LineColumns = DayColumns & { deletedAt: SQLiteColumn };

export function matchesStationsAndDates(
  { stationId, date }: DayColumns,
  filter: ReportFilter,
): SQL | undefined {
  return and(
    inArray(stationId, filter.stationIds),
    between(date, filter.fromDate, filter.toDate),
  );
}

export function isInPeriod(
  table: LineColumns,
  filter: ReportFilter,
): SQL | undefined {
  return and(matchesStationsAndDates(table, filter), isNull(table.deletedAt));
}

function isBalanceInPeriod(filter: ReportFilter): SQL | undefined {
  const { stationId, businessDate, deletedAt } = balances;
  return isInPeriod({ stationId, date: businessDate, deletedAt }, filter);
}

export function isClosedInPeriod(filter: ReportFilter): SQL | undefined {
  return and(isBalanceInPeriod(filter), eq(balances.status, 'closed'));
}

export function isOpenInPeriod(filter: ReportFilter): SQL | undefined {
  return and(isBalanceInPeriod(filter), isOpenBalance);
}

export function isOutsideOpenBalances(
  { stationId, date }: DayColumns,
  filter: ReportFilter,
): SQL {
  const openBalances = sql`${balances} where ${isOpenInPeriod(filter)}`;
  // The first comparison is cheaper, and decides nearly every row.
  return sql`(
    ${date} < (select coalesce(min(${balances.businessDate}), ${filter.toDate}) from ${openBalances})
    or (${date}, ${stationId}) not in (select ${balances.businessDate}, ${balances.stationId} from ${openBalances})
  )`;
}

/** Matches the lines of the balances that filter includes. */
export function isLineInReport(
  table: LineColumns,
  filter: ReportFilter,
): SQL | undefined {
  return and(
    isInPeriod(table, filter),
    filter.isClosedOnly ? isOutsideOpenBalances(table, filter) : undefined,
  );
}
