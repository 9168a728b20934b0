import {
  applySyncOps,
  listFinalResults,
  loadSyncState,
  retainRemovedMemberOps,
  type Membership,
  type OpResult,
  type PushContext,
  type SyncOp,
} from '@forecount/domain';
import type { EntityManager } from 'typeorm';

import { requireRetainedMembership } from '../memberships/access';
import { recordPhotoAttachments } from '../receipts/photoAttachments';
import { encodeCursorSuffix } from './cursor';
import { recordEntities } from './entities';
import { queuePush } from './pushQueue';
import { findOpResults, storeOpResults } from './storage/opResults';
import {
  getLastCommitId,
  runOrganisationTransaction,
  type OrganisationTransaction,
} from './storage/organisationTransaction';
import type { PushResponse } from './sync.schemas';
import { createAccessError, type SyncContext } from './syncAccess';

export interface PushRequest {
  organisationId: string;
  /** The device's clock when it sent the request. */
  sentAt: Date;
  ops: readonly SyncOp[];
}

/** Returns the first occurrence of each op that has no stored result. */
function selectNewOps(
  ops: readonly SyncOp[],
  storedResults: readonly OpResult[],
): SyncOp[] {
  const knownOpIds = new Set(storedResults.map(({ opId }) => opId));
  const newOps: SyncOp[] = [];
  for (const op of ops) {
    if (!knownOpIds.has(op.id)) {
      knownOpIds.add(op.id);
      newOps.push(op);
    }
  }
  return newOps;
}

/** Returns one result per op, in the order of ops. */
function orderResults(
  ops: readonly SyncOp[],
  results: readonly OpResult[],
): OpResult[] {
  const resultsByOpId = new Map(results.map((result) => [result.opId, result]));
  return ops.flatMap((op) => resultsByOpId.get(op.id) ?? []);
}

/** A line names only its balance, so its station is searched for among these. */
async function listStationIds(
  manager: EntityManager,
  { organisationId, role, stationIds }: Membership,
): Promise<string[]> {
  if (role !== 'owner') {
    return stationIds;
  }
  const stations = await manager.findBy(recordEntities.station, {
    organisationId,
  });
  return stations.map(({ id }) => id);
}

/** Applies ops, or keeps them as late entries when their author has been removed. */
async function processNewOps(
  { manager, reader, writeRecords, ensureCommit }: OrganisationTransaction,
  ops: readonly SyncOp[],
  pushContext: PushContext & { member: Membership },
): Promise<OpResult[]> {
  if (ops.length === 0) {
    return [];
  }
  const { member } = pushContext;
  await recordPhotoAttachments(manager, member, ops);
  const state = await loadSyncState(reader, ops);
  const outcome =
    member.status === 'active'
      ? applySyncOps(state, ops, pushContext)
      : {
          results: [],
          changes: retainRemovedMemberOps(state, ops, {
            ...pushContext,
            member: {
              userId: member.userId,
              role: member.role,
              stationIds: await listStationIds(manager, member),
            },
          }),
        };
  await writeRecords(outcome.changes);
  const finalResults = listFinalResults(state, ops, outcome);
  if (finalResults.length > 0) {
    await storeOpResults(manager, member.organisationId, finalResults);
    await ensureCommit();
  }
  return outcome.results;
}

async function commitPush(
  { dataSource, getCurrentTime, userId }: SyncContext,
  { organisationId, sentAt, ops }: PushRequest,
  serverTime: Date,
): Promise<PushResponse> {
  const { status, results, commitId } = await runOrganisationTransaction(
    dataSource.manager,
    organisationId,
    async (transaction) => {
      const { manager } = transaction;
      const member = await requireRetainedMembership(
        manager,
        organisationId,
        userId,
        serverTime,
      );
      const storedResults = await findOpResults(
        manager,
        organisationId,
        ops.map(({ id }) => id),
      );
      const newResults = await processNewOps(
        transaction,
        selectNewOps(ops, storedResults),
        { member, serverTime, sentAt },
      );
      return {
        status: member.status,
        results: [...storedResults, ...newResults],
        commitId: await getLastCommitId(manager, organisationId),
      };
    },
  );

  // Thrown after the commit, so that the late entries are not rolled back.
  if (status !== 'active') {
    throw await createAccessError(dataSource.manager, organisationId, status);
  }
  return {
    results: orderResults(ops, results),
    cursorSuffix: encodeCursorSuffix(commitId),
    serverTime: getCurrentTime().toISOString(),
  };
}

export function pushOps(
  context: SyncContext,
  request: PushRequest,
): Promise<PushResponse> {
  // Read before the queue and the lock, or the wait would count as a clock difference.
  const serverTime = context.getCurrentTime();
  return queuePush(context.dataSource, () =>
    commitPush(context, request, serverTime),
  );
}
