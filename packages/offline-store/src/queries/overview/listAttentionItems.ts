import {
  getAttentionRange,
  hasPermission,
  listBalanceAttentionItems,
  sortAttentionItems,
  type AttentionItem,
  type BalanceHistory,
} from '@forecount/domain';
import { and, count, eq, isNull } from 'drizzle-orm';

import {
  balanceEvents,
  balances,
  isOpenLateEntry,
} from '../../database/schema';
import { getOwnMembership } from '../getOwnMembership';
import { listBalanceOverviews } from '../listBalanceOverviews';
import { listOpenBalances } from '../listOpenBalances';
import type { QueryContext } from '../queryContext';
import { listCumulativeVariances } from '../reports';
import { listCreditItems } from './listCreditItems';
import { listLowStockProducts } from './listLowStockProducts';

async function getBalanceHistory(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<BalanceHistory> {
  const [firstBalance] = await context.db
    .select({ date: balances.businessDate })
    .from(balances)
    .where(and(eq(balances.stationId, stationId), isNull(balances.deletedAt)))
    .orderBy(balances.businessDate)
    .limit(1);
  return {
    today,
    firstDate: firstBalance?.date ?? null,
    recentDays: await listBalanceOverviews(context, {
      stationId,
      ...getAttentionRange(today),
    }),
    openBalances: await listOpenBalances(context, stationId),
  };
}

async function listStockItems(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<AttentionItem[]> {
  const items: AttentionItem[] = [];
  // A draft's variance is provisional until all of its sales are entered.
  const variances = await listCumulativeVariances(context, {
    stationIds: [stationId],
    ...getAttentionRange(today),
    isClosedOnly: true,
  });
  const flaggedVariances = variances.filter(({ isFlagged }) => isFlagged);
  const [largestVariance] = flaggedVariances;
  if (largestVariance) {
    items.push({
      type: 'cumulative_variance',
      largestVariance,
      productCount: flaggedVariances.length,
    });
  }
  const records = await listLowStockProducts(context, stationId, today);
  if (records.length > 0) {
    items.push({ type: 'low_stock', records });
  }
  return items;
}

async function listLateEntryItems(
  { db }: QueryContext,
  stationId: string,
): Promise<AttentionItem[]> {
  const [row] = await db
    .select({ entryCount: count() })
    .from(balanceEvents)
    .where(and(isOpenLateEntry, eq(balanceEvents.stationId, stationId)));
  return row?.entryCount ? [{ type: 'late_entries', ...row }] : [];
}

/** Lists what needs attention at a station, most serious first. A clerk gets no items. */
export async function listAttentionItems(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<AttentionItem[]> {
  const member = await getOwnMembership(context);
  if (!member || !hasPermission(member, 'read_reports')) {
    return [];
  }
  const history = await getBalanceHistory(context, stationId, today);
  return sortAttentionItems([
    ...listBalanceAttentionItems(history, member),
    ...(await listStockItems(context, stationId, today)),
    ...(await listLateEntryItems(context, stationId)),
    ...(await listCreditItems(context, stationId, today)),
  ]);
}
