import {
  canAccessStation,
  getStoredTotals,
  hasPermission,
  loadBalanceDetail,
  type Balance,
  type BalanceStatus,
  type BalanceSummary,
  type BalanceTotals,
  type Member,
  type RecordReader,
} from '@forecount/domain';
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNull,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { balances, isOpenBalance } from '../database/schema';
import { selectRows } from '../database/selectRows';
import { getOwnMembership } from './getOwnMembership';
import type { QueryContext } from './queryContext';

export interface BalanceOverviewFilter {
  stationId: string;
  /** Inclusive. */
  fromDate?: string;
  /** Inclusive. */
  toDate?: string;
  statuses?: readonly BalanceStatus[];
  limit?: number;
  /** Keeps only the balances that the user took part in. */
  isParticipantOnly?: boolean;
}

/** A balance with its stored figures when it is closed, else with live ones. */
export interface BalanceOverview {
  balance: Balance;
  totals: BalanceTotals;
  summary: BalanceSummary;
}

/** The SQL form of canReadBalance, so that limit counts only readable rows. */
function buildAccessCondition(
  member: Member,
  filter: BalanceOverviewFilter,
): SQL | undefined {
  const isParticipant = sql`${member.userId} in (select value from json_each(${balances.participantIds}))`;
  if (filter.isParticipantOnly) {
    return isParticipant;
  }
  return hasPermission(member, 'read_all_balances')
    ? undefined
    : or(eq(balances.status, 'draft'), isParticipant);
}

async function loadOverview(
  reader: RecordReader,
  balance: Balance,
): Promise<BalanceOverview | null> {
  const totals = getStoredTotals(balance);
  if (balance.status === 'closed' && totals && balance.summary) {
    return { balance, totals, summary: balance.summary };
  }
  const detail = await loadBalanceDetail(
    reader,
    balance.stationId,
    balance.businessDate,
  );
  return detail && { balance, totals: detail.totals, summary: detail.summary };
}

/** Lists the balances that the member may read, newest first. */
export async function listBalanceOverviews(
  context: QueryContext,
  filter: BalanceOverviewFilter,
): Promise<BalanceOverview[]> {
  const { stationId, fromDate, toDate, statuses, limit } = filter;
  const member = await getOwnMembership(context);
  if (!member || !canAccessStation(member, stationId)) {
    return [];
  }
  const rows = await selectRows(context.db, balances, {
    where: and(
      eq(balances.stationId, stationId),
      fromDate ? gte(balances.businessDate, fromDate) : undefined,
      toDate ? lte(balances.businessDate, toDate) : undefined,
      statuses ? inArray(balances.status, statuses) : undefined,
      statuses && !statuses.includes('closed')
        ? isOpenBalance
        : isNull(balances.deletedAt),
      buildAccessCondition(member, filter),
    ),
    orderBy: desc(balances.businessDate),
    limit,
  });

  const overviews: BalanceOverview[] = [];
  for (const balance of rows) {
    const overview = await loadOverview(context.reader, balance);
    if (overview) {
      overviews.push(overview);
    }
  }
  return overviews;
}
