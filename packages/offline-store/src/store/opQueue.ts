import { and, eq, inArray, lt, notInArray, sql } from 'drizzle-orm';

import { isInList } from '../database/columns';
import { insertRows } from '../database/insertRows';
import {
  photos,
  syncOps,
  type OpFailureCode,
  type QueuedOp,
} from '../database/schema';
import type { QueryContext } from '../queries/queryContext';
import { clearReplacedFailures, clearResolvedFailures } from './failedOps';
import { rebaseLocalChanges } from './localChanges';
import type { Transaction } from './transaction';

/** How long acknowledged ops and photos are resent after a server restore. */
const RESEND_PERIOD_MS = 30 * 24 * 3_600_000;

export interface PushedOp {
  op: QueuedOp;
  /** Null when the op was applied or superseded. */
  code: OpFailureCode | null;
}

export function getResendCutoff({ clock }: Transaction): string {
  return new Date(clock.getTime().getTime() - RESEND_PERIOD_MS).toISOString();
}

export async function hasAcknowledgedOps({
  db,
}: QueryContext): Promise<boolean> {
  return (await db.$count(syncOps, eq(syncOps.state, 'acknowledged'))) > 0;
}

export async function incrementAttempts(
  { db }: Transaction,
  ops: readonly QueuedOp[],
): Promise<void> {
  const opIds = ops.map(({ id }) => id);
  await db
    .update(syncOps)
    .set({ attempts: sql`${syncOps.attempts} + 1` })
    .where(isInList(syncOps.id, opIds));
}

async function markOpsFailed(
  tx: Transaction,
  rejections: readonly PushedOp[],
  answeredAt: string,
): Promise<void> {
  const earlierFailures = await tx.db
    .select({ id: syncOps.id, baseOpId: syncOps.baseOpId })
    .from(syncOps)
    .where(eq(syncOps.state, 'failed'));
  const failuresById = new Map<string | null, Pick<QueuedOp, 'baseOpId'>>(
    earlierFailures.map((op) => [op.id, op]),
  );
  const failedOps: QueuedOp[] = [];
  for (const { op, code } of rejections) {
    // A retry must be based on an op that the server applied, or it reports a false conflict.
    const { baseOpId } = failuresById.get(op.baseOpId) ?? op;
    failuresById.set(op.id, { baseOpId });
    failedOps.push({ ...op, state: 'failed', code, baseOpId, answeredAt });
  }
  await insertRows(tx, syncOps, failedOps, 'replace');
}

/** Stores the results of a push, and undoes the local effects of the rejected ops. */
export async function storePushResults(
  tx: Transaction,
  pushedOps: readonly PushedOp[],
): Promise<void> {
  const answeredAt = tx.clock.getTime().toISOString();
  const acknowledgedIds = pushedOps
    .filter(({ code }) => code === null)
    .map(({ op }) => op.id);
  await tx.db
    .update(syncOps)
    .set({ state: 'acknowledged', answeredAt })
    .where(isInList(syncOps.id, acknowledgedIds));

  const rejections = pushedOps.filter(({ code }) => code !== null);
  if (rejections.length > 0) {
    await markOpsFailed(tx, rejections, answeredAt);
  }
  await clearReplacedFailures(tx);
  if (rejections.length > 0) {
    await rebaseLocalChanges(tx, () => clearResolvedFailures(tx));
  }
  tx.changedTopics.add('syncOp');
}

/** Ends the replay of acknowledged ops, and deletes the ops that are too old to resend. */
export async function settleAcknowledgedOps(tx: Transaction): Promise<void> {
  const { db } = tx;
  // The pull has just measured the clock, which can have been wrong at the push.
  await db
    .update(syncOps)
    .set({ state: 'settled', answeredAt: tx.clock.getTime().toISOString() })
    .where(eq(syncOps.state, 'acknowledged'));
  // The op of an unsent photo describes that photo in the list of failed entries.
  const unsentPhotoOpIds = db
    .select({ opId: photos.opId })
    .from(photos)
    .where(inArray(photos.state, ['pending', 'failed']));
  await db
    .delete(syncOps)
    .where(
      and(
        eq(syncOps.state, 'settled'),
        lt(syncOps.answeredAt, getResendCutoff(tx)),
        notInArray(syncOps.id, unsentPhotoOpIds),
      ),
    );
}
