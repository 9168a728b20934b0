import {
  calculateTotal,
  groupItems,
  type DateRange,
  type Expense,
  type ExpenseCategory,
} from '@forecount/domain';
import { and, between, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { balances, expenses } from '../database/schema';
import type { QueryContext } from './queryContext';

export interface ExpenseFilter {
  stationId: string;
  category: ExpenseCategory | null;
  dateRange: DateRange | null;
}

export interface ExpenseDay {
  date: string;
  isClosed: boolean;
  total: number;
  /** Newest first. */
  expenses: Expense[];
}

export interface ExpenseDayPage {
  days: ExpenseDay[];
  hasMore: boolean;
}

export interface ExpenseCategoryTotal {
  category: ExpenseCategory;
  amount: number;
}

function buildCondition({
  stationId,
  category,
  dateRange,
}: ExpenseFilter): SQL | undefined {
  return and(
    eq(expenses.stationId, stationId),
    dateRange
      ? between(expenses.date, dateRange.fromDate, dateRange.toDate)
      : undefined,
    category ? eq(expenses.category, category) : undefined,
    isNull(expenses.deletedAt),
  );
}

/** Lists the latest dayLimit days that have expenses. A page never splits a day. */
export async function listExpenseDays(
  { db }: QueryContext,
  filter: ExpenseFilter,
  dayLimit: number,
): Promise<ExpenseDayPage> {
  const dateRows = await db
    .selectDistinct({ date: expenses.date })
    .from(expenses)
    .where(buildCondition(filter))
    .orderBy(desc(expenses.date))
    .limit(dayLimit + 1);
  const toDate = dateRows.at(0)?.date;
  const fromDate = dateRows.slice(0, dayLimit).at(-1)?.date;
  if (!fromDate || !toDate) {
    return { days: [], hasMore: false };
  }

  const rows = await db
    .select({ expense: expenses, balanceStatus: balances.status })
    .from(expenses)
    .leftJoin(balances, eq(balances.id, expenses.balanceId))
    .where(buildCondition({ ...filter, dateRange: { fromDate, toDate } }))
    .orderBy(desc(expenses.date), desc(expenses.id));
  const days = [...groupItems(rows, (row) => row.expense.date)].map(
    ([date, dayRows]) => {
      const dayExpenses = dayRows.map((row) => row.expense);
      return {
        date,
        isClosed: dayRows.some((row) => row.balanceStatus === 'closed'),
        total: calculateTotal(dayExpenses),
        expenses: dayExpenses,
      };
    },
  );
  return { days, hasMore: dateRows.length > dayLimit };
}

/** Sums the matching expenses by category, largest first. */
export function listExpenseCategoryTotals(
  { db }: QueryContext,
  filter: ExpenseFilter & { dateRange: DateRange },
): Promise<ExpenseCategoryTotal[]> {
  const amount = sql<number>`sum(${expenses.amount})`;
  return db
    .select({ category: expenses.category, amount })
    .from(expenses)
    .where(buildCondition(filter))
    .groupBy(expenses.category)
    .orderBy(desc(amount));
}
