import {
  ENTITIES,
  type PulledRecords,
  type ResetReason,
} from '@forecount/domain';
import { sql } from 'drizzle-orm';

import { entityTables } from '../database/entityTables';
import { insertRows } from '../database/insertRows';
import { receivedRecords } from '../database/schema';
import { requeueRecentWork } from './requeue';
import { updateSyncState } from './syncState';
import type { Transaction } from './transaction';

/** Starts a full download. The stored rows stay readable until it ends. */
export async function startReset(
  tx: Transaction,
  reason: ResetReason,
): Promise<void> {
  await tx.db.delete(receivedRecords);
  await updateSyncState(tx, { isResetting: true });
  if (reason === 'server_restored') {
    await requeueRecentWork(tx);
    await updateSyncState(tx, { wasServerRestored: true });
  }
}

export async function markRecordsReceived(
  tx: Transaction,
  changes: PulledRecords,
): Promise<void> {
  const rows = ENTITIES.map((entity) => ({
    entity,
    recordIds: (changes[entity] ?? []).map(({ id }) => id),
  })).filter(({ recordIds }) => recordIds.length > 0);
  await insertRows(tx, receivedRecords, rows);
}

/** Deletes the rows that the full download did not deliver. */
export async function finishReset(tx: Transaction): Promise<void> {
  for (const entity of ENTITIES) {
    const table = entityTables[entity];
    await tx.db.delete(table).where(sql`${table.id} not in (
      select value from ${receivedRecords}, json_each(${receivedRecords.recordIds})
      where ${receivedRecords.entity} = ${entity}
    )`);
    tx.changedTopics.add(entity);
  }
  await tx.db.delete(receivedRecords);
  await updateSyncState(tx, { isResetting: false });
}
