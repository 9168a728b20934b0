import {
  filterPulledChanges,
  hasPermission,
  type Member,
  type PulledChanges,
  type ResetReason,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import {
  decodeCursor,
  encodeCursor,
  getAccessVersion,
  type ReceivedCursor,
} from './cursor';
import {
  findBalanceAccess,
  findChangedRecords,
  type ChangeRange,
} from './storage/changedRecords';
import {
  findPullState,
  storeLastSyncTime,
  type MemberKey,
  type PullState,
} from './storage/pullState';
import type { PullResponse } from './sync.schemas';
import { createAccessError, type SyncContext } from './syncAccess';

/** A record has one change number, so this also bounds the records in a page. */
export const PAGE_CHANGE_COUNT = 5000;

/** Most idle pulls write nothing, because the stored sync time can be this old. */
const SYNC_TIME_RESOLUTION_MS = 60_000;

export interface PullRequest {
  organisationId: string;
  since?: string;
}

interface Page extends PulledChanges {
  state: PullState;
  toChangeNumber: number;
  resetReason?: ResetReason;
}

async function requirePullState(
  manager: EntityManager,
  memberKey: MemberKey,
  cursor: ReceivedCursor | undefined,
): Promise<PullState> {
  const commitIds = cursor ? [cursor.commitId, ...cursor.pushCommitIds] : [];
  const state = await findPullState(manager, memberKey, commitIds);
  if (state?.status !== 'active') {
    throw await createAccessError(
      manager,
      memberKey.organisationId,
      state?.status,
    );
  }
  return state;
}

/** server_restored comes first, because it also makes the device resend its ops. */
function findResetReason(
  cursor: ReceivedCursor,
  state: PullState,
): ResetReason | undefined {
  if (!state.hasCursorCommits || cursor.changeNumber > state.lastChangeNumber) {
    return 'server_restored';
  }
  return cursor.accessVersion === getAccessVersion(state)
    ? undefined
    : 'access_changed';
}

async function readChanges(
  manager: EntityManager,
  member: Member,
  range: Omit<ChangeRange, 'stationIds'>,
): Promise<PulledChanges> {
  const batch = await findChangedRecords(manager, {
    ...range,
    stationIds: member.role === 'owner' ? null : member.stationIds,
  });
  const balancesById = hasPermission(member, 'read_all_balances')
    ? new Map()
    : await findBalanceAccess(manager, range.organisationId, batch);
  return filterPulledChanges(batch, { member, balancesById });
}

/** Serves an idle pull with one query. Returns undefined when cursor is not current. */
async function readIdlePage(
  manager: EntityManager,
  memberKey: MemberKey,
  cursor: ReceivedCursor,
): Promise<Page | undefined> {
  const state = await requirePullState(manager, memberKey, cursor);
  if (
    cursor.changeNumber < state.lastChangeNumber ||
    findResetReason(cursor, state)
  ) {
    return undefined;
  }
  return {
    state,
    toChangeNumber: cursor.changeNumber,
    changes: {},
    revokedIds: {},
  };
}

/** The membership, the counter and the records come from one snapshot. */
function readPage(
  parentManager: EntityManager,
  memberKey: MemberKey,
  cursor: ReceivedCursor | undefined,
): Promise<Page> {
  return parentManager.transaction('REPEATABLE READ', async (manager) => {
    const state = await requirePullState(manager, memberKey, cursor);
    const resetReason = cursor && findResetReason(cursor, state);
    const fromChangeNumber = cursor && !resetReason ? cursor.changeNumber : 0;
    const toChangeNumber = Math.min(
      fromChangeNumber + PAGE_CHANGE_COUNT,
      state.lastChangeNumber,
    );
    const pulledChanges = await readChanges(manager, state, {
      organisationId: memberKey.organisationId,
      fromChangeNumber,
      toChangeNumber,
    });
    return { ...pulledChanges, state, toChangeNumber, resetReason };
  });
}

export async function pullChanges(
  { dataSource: { manager }, getCurrentTime, userId }: SyncContext,
  { organisationId, since }: PullRequest,
): Promise<PullResponse> {
  const memberKey = { organisationId, userId };
  const cursor = since === undefined ? undefined : decodeCursor(since);
  const idlePage = cursor && (await readIdlePage(manager, memberKey, cursor));
  const { state, toChangeNumber, changes, revokedIds, resetReason } =
    idlePage ?? (await readPage(manager, memberKey, cursor));

  const hasMore = toChangeNumber < state.lastChangeNumber;
  const serverTime = getCurrentTime();
  const syncTimeAgeMs =
    serverTime.getTime() - (state.lastSyncedAt?.getTime() ?? 0);
  if (!hasMore && syncTimeAgeMs > SYNC_TIME_RESOLUTION_MS) {
    await storeLastSyncTime(manager, memberKey, serverTime);
  }
  return {
    changes,
    revokedIds: Object.keys(revokedIds).length > 0 ? revokedIds : undefined,
    cursor: encodeCursor({
      changeNumber: toChangeNumber,
      commitId: state.lastCommitId,
      accessVersion: getAccessVersion(state),
    }),
    hasMore,
    progress: hasMore ? toChangeNumber / state.lastChangeNumber : undefined,
    resetReason,
    serverTime: serverTime.toISOString(),
  };
}
