import type { PullResponse } from '@forecount/api-client';
import {
  applySyncOps,
  filterPulledChanges,
  listFinalResults,
  loadSyncState,
  retainRemovedMemberOps,
  type Member,
  type OpResult,
  type ResetReason,
  type SyncOp,
} from '@forecount/domain';

import { assertRequest } from './httpError';
import type { MemberAccess, ServerState } from './ServerState';

interface Cursor {
  changeNumber: number;
  accessKey: string;
  commitIds: string[];
}

function getAccessKey({ userId, role, stationIds }: Member): string {
  return [userId, role, ...[...stationIds].sort()].join('_');
}

function parseCursor(text: string): Cursor {
  const [, changeNumber, accessKey, commitIds] =
    /^(\d+)\.([^.]+)\.(.+)$/.exec(text) ?? [];
  assertRequest(changeNumber && accessKey && commitIds, 400, 'invalid_cursor');
  return {
    changeNumber: Number(changeNumber),
    accessKey,
    commitIds: commitIds.split('.'),
  };
}

function findResetReason(
  cursor: Cursor,
  { organisation, member }: MemberAccess,
): ResetReason | undefined {
  if (cursor.commitIds.some((id) => !organisation.commitIds.includes(id))) {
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
    cursor: [toChangeNumber, getAccessKey(member), commitIds.at(-1)].join('.'),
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
  const stationIds =
    member.role === 'owner'
      ? organisation.listRecords('station').map(({ id }) => id)
      : member.stationIds;
  const outcome =
    member.status === 'active'
      ? applySyncOps(records, newOps, pushContext)
      : {
          results: [],
          changes: retainRemovedMemberOps(records, newOps, {
            ...pushContext,
            member: { ...member, stationIds },
          }),
        };
  organisation.storeRecords(outcome.changes);
  for (const result of listFinalResults(records, newOps, outcome)) {
    resultsByOpId.set(result.opId, resultsByOpId.get(result.opId) ?? result);
  }
  assertRequest(member.status === 'active', 403, 'membership_removed');

  const newResultsByOpId = new Map(
    outcome.results.map((result) => [result.opId, result]),
  );
  return opIds.flatMap(
    (id) => newResultsByOpId.get(id) ?? resultsByOpId.get(id) ?? [],
  );
}
