import {
  addDays,
  calculateTotal,
  deriveBalanceId,
  hasPermission,
  listDates,
  type Balance,
} from '@forecount/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { expenses } from '../../database/schema';
import { getOwnMembership } from '../getOwnMembership';
import { getRecord } from '../getRecord';
import {
  listBalanceOverviews,
  type BalanceOverview,
} from '../listBalanceOverviews';
import { listOpenBalances } from '../listOpenBalances';
import type { QueryContext } from '../queryContext';
import { getSetupStep, type SetupStep } from './getSetupStep';
import {
  listLowStockProducts,
  type LowStockProduct,
} from './listLowStockProducts';

const TREND_DAY_COUNT = 14;
const RECENT_BALANCE_COUNT = 3;

export interface DailySales {
  date: string;
  /** Null when date has no readable balance. */
  totalSales: number | null;
}

export interface TodayTotals {
  totalSales: number;
  /** Includes standalone expenses. */
  totalExpenses: number;
  expenseCount: number;
  /** Sales of the same weekday one week earlier; null without a balance. */
  previousWeekSales: number | null;
}

export interface Dashboard {
  todayBalance: Balance | null;
  /** Null when the member may not read todayBalance. */
  todayTotals: TodayTotals | null;
  /** The balances before today that the member can continue, oldest first. */
  earlierOpenBalances: Balance[];
  /** Oldest first, ending today. */
  dailySales: DailySales[];
  /** Balances before today, newest first. A clerk gets those they took part in. */
  recentBalances: BalanceOverview[];
  lowStockProducts: LowStockProduct[];
  setupStep: SetupStep | null;
}

function listExpenseAmounts(
  { db }: QueryContext,
  stationId: string,
  date: string,
): Promise<{ amount: number }[]> {
  return db
    .select({ amount: expenses.amount })
    .from(expenses)
    .where(
      and(
        eq(expenses.stationId, stationId),
        eq(expenses.date, date),
        isNull(expenses.deletedAt),
      ),
    );
}

export async function getDashboard(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<Dashboard> {
  const member = await getOwnMembership(context);
  const canReadAll =
    member !== null && hasPermission(member, 'read_all_balances');
  const trendRange = {
    fromDate: addDays(today, 1 - TREND_DAY_COUNT),
    toDate: today,
  };
  const trendDays = await listBalanceOverviews(context, {
    stationId,
    ...trendRange,
  });
  const salesByDate = new Map(
    trendDays.map((day) => [day.balance.businessDate, day.totals.totalSales]),
  );
  const balanceId = deriveBalanceId(stationId, today);
  const todayBalance = await getRecord(context, 'balance', balanceId);
  const todayExpenses = await listExpenseAmounts(context, stationId, today);
  const isTodayReadable = todayBalance === null || salesByDate.has(today);
  const todayTotals = {
    totalSales: salesByDate.get(today) ?? 0,
    totalExpenses: calculateTotal(todayExpenses),
    expenseCount: todayExpenses.length,
    previousWeekSales: salesByDate.get(addDays(today, -7)) ?? null,
  };
  const openBalances = await listOpenBalances(context, stationId);

  return {
    todayBalance,
    todayTotals: isTodayReadable ? todayTotals : null,
    earlierOpenBalances: openBalances.filter(
      ({ businessDate, status }) =>
        businessDate < today && (canReadAll || status === 'draft'),
    ),
    dailySales: listDates(trendRange).map((date) => ({
      date,
      totalSales: salesByDate.get(date) ?? null,
    })),
    recentBalances: await listBalanceOverviews(context, {
      stationId,
      toDate: addDays(today, -1),
      limit: RECENT_BALANCE_COUNT,
      isParticipantOnly: !canReadAll,
    }),
    lowStockProducts: await listLowStockProducts(context, stationId, today),
    setupStep: await getSetupStep(context, stationId),
  };
}
