import type { PullResponse } from '@forecount/api-client';
import {
  applySyncOps,
  filterPulledChanges,
  loadSyncState,
  retainRemovedMemberOps,
  type Member,
  type OpResult,
  type ResetReason,
  type SyncOp,
} from '@forecount/domain';

import { assertRequest, HttpError } from './httpError';
import type { MemberAccess, ServerState } from './ServerState';

interface Cursor {
  changeNumber: number;
  commitId: string;
  accessKey: string;
}

function getAccessKey({ role, stationIds }: Member): string {
  return [role, ...[...stationIds].sort()].join('_');
}

function parseCursor(text: string): Cursor {
  const [, changeNumber, commitId, accessKey] =
    /^(\d+)\.(.+)\.(.+)$/.exec(text) ?? [];
  assertRequest(changeNumber && commitId && accessKey, 400, 'invalid_cursor');
  return { changeNumber: Number(changeNumber), commitId, accessKey };
}

function findResetReason(
  cursor: Cursor,
  { organisation, member }: MemberAccess,
): ResetReason | undefined {
  if (!organisation.commitIds.includes(cursor.commitId)) {
    return 'server_restored';
  }
  return cursor.accessKey === getAccessKey(member)
    ? undefined
    : 'access_changed';
}

export function pullChanges(
  state: ServerState,
  access: MemberAccess,
  since: string | undefined,
): PullResponse {
  const { organisation, member } = access;
  assertRequest(member.status === 'active', 403, 'membership_removed');
  const cursor = since === undefined ? undefined : parseCursor(since);
  const resetReason = cursor && findResetReason(cursor, access);
  const fromChangeNumber = cursor && !resetReason ? cursor.changeNumber : 0;
  const { lastChangeNumber, commitIds } = organisation;
  const toChangeNumber = Math.min(
    fromChangeNumber + state.pageChangeCount,
    lastChangeNumber,
  );
  const balancesById = new Map(
    organisation.listRecords('balance').map((balance) => [balance.id, balance]),
  );
  const { changes, revokedIds } = filterPulledChanges(
    organisation.listChanges(fromChangeNumber, toChangeNumber),
    { member, balancesById },
  );

  const hasMore = toChangeNumber < lastChangeNumber;
  const serverTime = state.getTime().toISOString();
  if (!hasMore) {
    organisation.lastSyncTimesByUserId.set(member.userId, serverTime);
  }
  return {
    changes,
    revokedIds: Object.keys(revokedIds).length > 0 ? revokedIds : undefined,
    cursor: [toChangeNumber, commitIds.at(-1), getAccessKey(member)].join('.'),
    hasMore,
    progress: hasMore ? toChangeNumber / lastChangeNumber : undefined,
    resetReason,
    serverTime,
  };
}

/** Applies the ops that have no stored result, and returns one result per op. */
export async function pushOps(
  state: ServerState,
  { organisation, member }: MemberAccess,
  ops: readonly SyncOp[],
  sentAt: Date,
): Promise<OpResult[]> {
  const { resultsByOpId } = organisation;
  const opIds = ops.map(({ id }) => id);
  const newOps = ops.filter(
    ({ id }, index) => !resultsByOpId.has(id) && opIds.indexOf(id) === index,
  );
  const records = await loadSyncState(organisation, newOps);
  const pushContext = { member, sentAt, serverTime: state.getTime() };
  if (member.status !== 'active') {
    organisation.storeRecords(
      retainRemovedMemberOps(records, newOps, pushContext),
    );
    throw new HttpError(403, 'membership_removed');
  }

  const { results, changes } = applySyncOps(records, newOps, pushContext);
  organisation.storeRecords(changes);
  const rejectionsByOpId = new Map<string, OpResult>();
  for (const result of results) {
    const target =
      result.outcome === 'rejected' ? rejectionsByOpId : resultsByOpId;
    target.set(result.opId, result);
  }
  return opIds.flatMap(
    (id) => resultsByOpId.get(id) ?? rejectionsByOpId.get(id) ?? [],
  );
}
