import {
  applySyncOps,
  ENTITIES,
  groupItems,
  loadSyncState,
  type BalanceEvent,
  type Member,
  type RecordBatch,
  type SyncOp,
  type SyncOpsOutcome,
} from '@forecount/domain';
import { asc, inArray } from 'drizzle-orm';

import { insertRows } from '../database/insertRows';
import { findRecords } from '../database/recordReader';
import { serverCopies, syncOps, type QueuedOp } from '../database/schema';
import { selectRows } from '../database/selectRows';
import { getOwnMembership } from '../queries/getOwnMembership';
import type { QueryContext } from '../queries/queryContext';
import { deleteRecords, storeRecords } from './recordWrites';
import type { Transaction } from './transaction';

/**
 * Only the server knows whether an op conflicts or is late, so those events are
 * dropped. A local op can still resolve a late entry that the server sent.
 */
function omitPredictedEvents(
  changedEvents: readonly BalanceEvent[],
  storedEvents: readonly BalanceEvent[],
): BalanceEvent[] {
  const storedEventsById = new Map(
    storedEvents.map((event) => [event.id, event]),
  );
  return changedEvents.flatMap((event) => {
    if (event.type !== 'conflict' && event.type !== 'late_entry') {
      return [event];
    }
    const storedEvent = storedEventsById.get(event.id);
    return storedEvent
      ? [{ ...storedEvent, resolvedAt: event.resolvedAt }]
      : [];
  });
}

/** Returns what the server would do with ops if its records were state. */
export function predictOutcome(
  { clock }: Transaction,
  member: Member,
  state: RecordBatch,
  ops: readonly SyncOp[],
): SyncOpsOutcome {
  const { results, changes } = applySyncOps(state, ops, {
    member,
    sentAt: new Date(clock.getDeviceTime()),
    serverTime: clock.getTime(),
  });
  const balanceEvent = omitPredictedEvents(
    changes.balanceEvent ?? [],
    state.balanceEvent ?? [],
  );
  return { results, changes: { ...changes, balanceEvent } };
}

/** Stores changes, and keeps the server's copy of each row at its first local change. */
export async function storeLocalChanges(
  tx: Transaction,
  changes: RecordBatch,
): Promise<void> {
  const copies: (typeof serverCopies.$inferInsert)[] = [];
  for (const entity of ENTITIES) {
    const records = changes[entity] ?? [];
    if (records.length === 0) {
      continue;
    }
    const ids = records.map(({ id }) => id);
    const storedRows = await findRecords(tx.db, entity, { type: 'ids', ids });
    const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
    for (const recordId of ids) {
      copies.push({ entity, recordId, record: storedRowsById.get(recordId) });
    }
    await storeRecords(tx, entity, records);
  }
  await insertRows(tx, serverCopies, copies, 'ignore');
}

async function restoreServerCopies(tx: Transaction): Promise<void> {
  const copies = await selectRows(tx.db, serverCopies);
  if (copies.length === 0) {
    return;
  }
  for (const [entity, entityCopies] of groupItems(
    copies,
    (copy) => copy.entity,
  )) {
    const localOnlyIds = entityCopies
      .filter((copy) => copy.record === null)
      .map((copy) => copy.recordId);
    await deleteRecords(tx, entity, localOnlyIds);
    await storeRecords(
      tx,
      entity,
      entityCopies.flatMap((copy) => copy.record ?? []),
    );
  }
  await tx.db.delete(serverCopies);
}

/** Lists the ops whose effect no complete pull has confirmed, oldest first. */
export async function listUnsettledOps({
  db,
}: QueryContext): Promise<QueuedOp[]> {
  return selectRows(db, syncOps, {
    where: inArray(syncOps.state, ['pending', 'acknowledged']),
    orderBy: asc(syncOps.sequence),
  });
}

/** An op that the replay rejects stays queued, because only the server's result is final. */
async function replayOps(tx: Transaction): Promise<void> {
  const ops = await listUnsettledOps(tx);
  const member = ops.length > 0 ? await getOwnMembership(tx) : null;
  if (member) {
    const state = await loadSyncState(tx.reader, ops);
    await storeLocalChanges(tx, predictOutcome(tx, member, state, ops).changes);
  }
}

/** Undoes the local changes, runs updateBase on the server's rows, then replays the remaining ops. */
export async function rebaseLocalChanges(
  tx: Transaction,
  updateBase: () => Promise<void>,
): Promise<void> {
  await restoreServerCopies(tx);
  await updateBase();
  await replayOps(tx);
}
