import type { DatabaseSession } from '../database/Database';
import { insertRows } from '../database/insertRows';
import { syncStates, type SyncState } from '../database/schema';
import type { Transaction } from './transaction';

export const INITIAL_SYNC_STATE: SyncState = {
  id: 1,
  cursor: null,
  lastSyncAt: null,
  downloadProgress: 0,
  isResetting: false,
  wasServerRestored: false,
  clockOffsetMs: 0,
  clockMeasuredAt: 0,
};

export async function loadStoredSyncState({
  db,
}: DatabaseSession): Promise<SyncState> {
  return (await db.select().from(syncStates).get()) ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(
  tx: Transaction,
  fields: Partial<SyncState>,
): Promise<void> {
  tx.syncState = { ...tx.syncState, ...fields };
  await insertRows(tx, syncStates, [tx.syncState], 'replace');
}
