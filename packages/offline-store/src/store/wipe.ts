import { ENTITIES } from '@forecount/domain';
import { and, eq, gt, is, ne, or } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '../database/schema';
import type { QueryContext } from '../queries/queryContext';
import { INITIAL_SYNC_STATE } from './syncState';
import type { Transaction } from './transaction';

/** Lists the ops after afterSequence whose content a wipe would lose, oldest first. */
export async function listUnappliedOps(
  { db }: QueryContext,
  afterSequence: number,
): Promise<schema.QueuedOp[]> {
  const { syncOps } = schema;
  const isFailedEntry = and(
    eq(syncOps.state, 'failed'),
    ne(syncOps.entity, 'balanceEvent'),
  );
  return db
    .select()
    .from(syncOps)
    .where(
      and(
        gt(syncOps.sequence, afterSequence),
        or(eq(syncOps.state, 'pending'), isFailedEntry),
      ),
    )
    .orderBy(syncOps.sequence);
}

/** Empties every table, unless an op was saved after lastSentSequence. Returns true when it did. */
export async function wipeDatabase(
  tx: Transaction,
  lastSentSequence: number,
): Promise<boolean> {
  if ((await listUnappliedOps(tx, lastSentSequence)).length > 0) {
    return false;
  }
  for (const table of Object.values(schema)) {
    if (is(table, SQLiteTable)) {
      await tx.db.delete(table);
    }
  }
  tx.changedTopics = new Set([
    ...ENTITIES,
    'syncOp',
    'photoUpload',
    'localValue',
  ]);
  tx.syncState = INITIAL_SYNC_STATE;
  tx.isWiped = true;
  return true;
}
