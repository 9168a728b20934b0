import {
  applySyncOps,
  loadSyncState,
  retainRemovedMemberOps,
  type OpResult,
  type SyncOp,
} from '@forecount/domain';

import { requireRetainedMembership } from '../memberships/access';
import { recordPhotoAttachments } from '../receipts/photoAttachments';
import { findOpResults, storeOpResults } from './storage/opResults';
import { runOrganisationTransaction } from './storage/organisationTransaction';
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

export async function pushOps(
  { dataSource, getCurrentTime, userId }: SyncContext,
  { organisationId, sentAt, ops }: PushRequest,
): Promise<PushResponse> {
  // Read before the lock, or the wait would count as a clock difference.
  const serverTime = getCurrentTime();

  const { status, results } = await runOrganisationTransaction(
    dataSource.manager,
    organisationId,
    async ({ manager, reader, writeRecords }) => {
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
      const newOps = selectNewOps(ops, storedResults);
      if (newOps.length === 0) {
        return { status: member.status, results: storedResults };
      }

      await recordPhotoAttachments(manager, member, newOps);
      const state = await loadSyncState(reader, newOps);
      const pushContext = { member, serverTime, sentAt };
      if (member.status !== 'active') {
        await writeRecords(retainRemovedMemberOps(state, newOps, pushContext));
        return { status: member.status, results: [] };
      }
      const outcome = applySyncOps(state, newOps, pushContext);
      await writeRecords(outcome.changes);
      await storeOpResults(manager, organisationId, outcome.results);
      return {
        status: member.status,
        results: [...storedResults, ...outcome.results],
      };
    },
  );

  // Thrown after the commit, so that the late entries are not rolled back.
  if (status !== 'active') {
    throw await createAccessError(dataSource.manager, organisationId, status);
  }
  return {
    results: orderResults(ops, results),
    serverTime: getCurrentTime().toISOString(),
  };
}
