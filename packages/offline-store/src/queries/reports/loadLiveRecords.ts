import type { BalanceDetail, Expense } from '@forecount/domain';
import { and, eq, isNull, notExists } from 'drizzle-orm';

import { balances, expenses } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';
import { isInPeriod, type ReportFilter } from './reportFilter';

type StandaloneExpense = Pick<
  Expense,
  'stationId' | 'date' | 'category' | 'amount'
>;

/** The part of a period that has no stored totals or summary. */
export interface LiveRecords {
  openDetails: BalanceDetail[];
  standaloneExpenses: StandaloneExpense[];
}

function listStandaloneExpenses(
  { db }: QueryContext,
  filter: ReportFilter,
): Promise<StandaloneExpense[]> {
  const { stationId, date, category, amount } = expenses;
  // A pulled expense has no balanceId while its balance exists only on this device.
  const sameDayBalance = db
    .select({ id: balances.id })
    .from(balances)
    .where(
      and(
        eq(balances.stationId, stationId),
        eq(balances.businessDate, date),
        isNull(balances.deletedAt),
      ),
    );
  return db
    .select({ stationId, date, category, amount })
    .from(expenses)
    .where(
      and(
        isInPeriod(expenses, filter),
        isNull(expenses.balanceId),
        notExists(sameDayBalance),
      ),
    );
}

export async function loadLiveRecords(
  context: QueryContext,
  filter: ReportFilter,
): Promise<LiveRecords> {
  return {
    openDetails: await listOpenBalanceDetails(context, filter),
    standaloneExpenses: await listStandaloneExpenses(context, filter),
  };
}
