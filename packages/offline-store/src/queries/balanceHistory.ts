import {
  getStoredTotals,
  type Balance,
  type BalanceTotals,
  type DateRange,
} from '@forecount/domain';
import {
  and,
  asc,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  isNull,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';

import { balances, isOpenBalance } from '../database/schema';
import { listBalanceOverviews } from './listBalanceOverviews';
import type { QueryContext } from './queryContext';

export const HISTORY_STATUSES = [
  'all',
  'draft',
  'reopened',
  'closed',
  'awaiting_approval',
  'approved',
] as const;
export type HistoryStatus = (typeof HISTORY_STATUSES)[number];

export interface HistoryCriteria {
  stationId: string;
  status: HistoryStatus;
  /** Null means all dates. */
  dateRange: DateRange | null;
  /** Keeps only the balances that the user took part in. */
  isParticipantOnly: boolean;
}

export interface HistoryRow {
  balance: Omit<Balance, 'summary'>;
  /** Stored when the balance is closed, else live. */
  totals: BalanceTotals;
}

export interface HistoryPage {
  criteria: HistoryCriteria;
  /** Newest first. */
  rows: HistoryRow[];
  hasMore: boolean;
  /** The date of the station's first balance, whatever the criteria. */
  firstDate: string | null;
}

export interface AdjacentDates {
  previousDate: string | null;
  nextDate: string | null;
}

const isClosed = eq(balances.status, 'closed');

const STATUS_CONDITIONS: Record<HistoryStatus, SQL | undefined> = {
  all: undefined,
  draft: and(isOpenBalance, eq(balances.status, 'draft')),
  reopened: and(isOpenBalance, eq(balances.status, 'reopened')),
  closed: isClosed,
  awaiting_approval: and(isClosed, isNull(balances.approvedAt)),
  approved: isNotNull(balances.approvedAt),
};

// A summary holds a row per product, and the list shows none of it.
const { summary: _summary, ...rowColumns } = getTableColumns(balances);

function buildCondition(
  { userId }: QueryContext,
  { stationId, status, dateRange, isParticipantOnly }: HistoryCriteria,
): SQL | undefined {
  return and(
    eq(balances.stationId, stationId),
    isNull(balances.deletedAt),
    STATUS_CONDITIONS[status],
    dateRange
      ? between(balances.businessDate, dateRange.fromDate, dateRange.toDate)
      : undefined,
    isParticipantOnly
      ? sql`${userId} in (select value from json_each(${balances.participantIds}))`
      : undefined,
  );
}

async function findDate(
  { db }: QueryContext,
  condition: SQL | undefined,
  order: typeof asc,
): Promise<string | null> {
  const [row] = await db
    .select({ date: balances.businessDate })
    .from(balances)
    .where(condition)
    .orderBy(order(balances.businessDate))
    .limit(1);
  return row?.date ?? null;
}

async function loadLiveTotals(
  context: QueryContext,
  pageBalances: readonly HistoryRow['balance'][],
): Promise<Map<string, BalanceTotals>> {
  const openBalances = pageBalances.filter(({ status }) => status !== 'closed');
  const [newestBalance] = openBalances;
  if (!newestBalance) {
    return new Map();
  }
  const overviews = await listBalanceOverviews(context, {
    stationId: newestBalance.stationId,
    statuses: ['draft', 'reopened'],
    fromDate: openBalances.at(-1)?.businessDate,
    toDate: newestBalance.businessDate,
  });
  return new Map(overviews.map(({ balance, totals }) => [balance.id, totals]));
}

/** Returns the newest limit balances that match criteria. */
export async function getHistoryPage(
  context: QueryContext,
  criteria: HistoryCriteria,
  limit: number,
): Promise<HistoryPage> {
  const matchingBalances = await context.db
    .select(rowColumns)
    .from(balances)
    .where(buildCondition(context, criteria))
    .orderBy(desc(balances.businessDate))
    .limit(limit + 1);
  const pageBalances = matchingBalances.slice(0, limit);
  const liveTotals = await loadLiveTotals(context, pageBalances);
  const unfilteredCondition = buildCondition(context, {
    ...criteria,
    status: 'all',
    dateRange: null,
  });
  return {
    criteria,
    rows: pageBalances.flatMap((balance) => {
      const totals = liveTotals.get(balance.id) ?? getStoredTotals(balance);
      return totals ? [{ balance, totals }] : [];
    }),
    hasMore: matchingBalances.length > limit,
    firstDate: await findDate(context, unfilteredCondition, asc),
  };
}

/** Returns the nearest dates on each side of date whose balances match criteria. */
export async function getAdjacentDates(
  context: QueryContext,
  criteria: HistoryCriteria,
  date: string,
): Promise<AdjacentDates> {
  const condition = buildCondition(context, criteria);
  const isEarlier = and(condition, lt(balances.businessDate, date));
  const isLater = and(condition, gt(balances.businessDate, date));
  return {
    previousDate: await findDate(context, isEarlier, desc),
    nextDate: await findDate(context, isLater, asc),
  };
}
