import { calculateCashShortage } from '../cash/expectedCash';
import { listDates } from '../dates/calendar';
import { calculateTotal } from '../money/amounts';
import { hasPermission, type Member } from '../permissions/roles';
import type {
  Balance,
  BalanceSummary,
  BalanceTotals,
} from '../records/balance';
import { getAttentionRange, type AttentionItem } from './attentionItems';

interface BalanceDay {
  balance: Balance;
  totals: BalanceTotals;
  summary: BalanceSummary;
}

export interface BalanceHistory {
  today: string;
  /** The date of the station's first balance; earlier days are not missing. */
  firstDate: string | null;
  /** The balances in getAttentionRange(today), newest first. */
  recentDays: readonly BalanceDay[];
  /** Every draft and reopened balance, oldest first. */
  openBalances: readonly Balance[];
}

/** Drops surpluses, so that one day's surplus never hides another's shortage. */
function sortShortages<Difference extends { amount: number }>(
  differences: readonly Difference[],
): Difference[] {
  return differences
    .filter(({ amount }) => amount > 0)
    .sort((first, second) => second.amount - first.amount);
}

function findCashShortage(days: readonly BalanceDay[]): AttentionItem | null {
  const shortages = sortShortages(
    days.map(({ balance, totals: { cashExpected } }) => ({
      date: balance.businessDate,
      amount: calculateCashShortage(
        cashExpected,
        balance.cashDeclared ?? cashExpected,
      ),
    })),
  );
  const [largestShortage] = shortages;
  if (!largestShortage) {
    return null;
  }
  return {
    type: 'cash_shortage',
    date: largestShortage.date,
    dayCount: shortages.length,
    amount: calculateTotal(shortages),
  };
}

function findShiftShortage(days: readonly BalanceDay[]): AttentionItem | null {
  const shortages = sortShortages(
    days.flatMap(({ balance, summary }) =>
      summary.shifts.map(({ userId, cashExpected, cashCounted }) => ({
        date: balance.businessDate,
        userId,
        amount: calculateCashShortage(
          cashExpected,
          cashCounted ?? cashExpected,
        ),
      })),
    ),
  );
  const [largestShortage] = shortages;
  if (!largestShortage) {
    return null;
  }
  return {
    type: 'shift_shortage',
    date: largestShortage.date,
    userId: largestShortage.userId,
    shiftCount: shortages.length,
    amount: calculateTotal(shortages),
  };
}

function listBusinessDates(days: readonly BalanceDay[]): string[] {
  return days.map(({ balance }) => balance.businessDate);
}

function listMissingDates({
  today,
  firstDate,
  recentDays,
}: BalanceHistory): string[] {
  const startedDates = new Set(listBusinessDates(recentDays));
  return listDates(getAttentionRange(today)).filter(
    (date) =>
      date > (firstDate ?? today) && date < today && !startedDates.has(date),
  );
}

/** The item leads to the first of dates. */
function summarizeDates(
  type: 'daily_variance' | 'missing_days' | 'open_days' | 'awaiting_approval',
  dates: readonly string[],
): AttentionItem | null {
  const [date] = dates;
  return date ? { type, date, dayCount: dates.length } : null;
}

/** Lists what member should look at in a station's balances. An approval settles its day. */
export function listBalanceAttentionItems(
  history: BalanceHistory,
  member: Pick<Member, 'role'>,
): AttentionItem[] {
  const unapprovedDays = history.recentDays.filter(
    ({ balance }) => balance.approvedAt === null,
  );
  const closedDays = unapprovedDays.filter(
    ({ balance }) => balance.status === 'closed',
  );
  const flaggedDays = closedDays.filter(
    ({ totals }) => totals.flaggedLineCount > 0,
  );
  const overdueDates = history.openBalances
    .map((balance) => balance.businessDate)
    .filter((date) => date < history.today);
  const approvableDates = hasPermission(member, 'approve_balances')
    ? listBusinessDates(closedDays).reverse()
    : [];

  return [
    findCashShortage(closedDays),
    findShiftShortage(unapprovedDays),
    summarizeDates('daily_variance', listBusinessDates(flaggedDays)),
    summarizeDates('missing_days', listMissingDates(history)),
    summarizeDates('open_days', overdueDates),
    summarizeDates('awaiting_approval', approvableDates),
  ].filter((item) => item !== null);
}
