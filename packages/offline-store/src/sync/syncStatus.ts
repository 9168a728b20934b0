import type { EntryCounts } from '../store/entryCounts';
import type { OfflineStore } from '../store/OfflineStore';

/** The part of the status that is not stored. */
export interface SyncActivity {
  /** False when the device is offline or the last round did not reach our server. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Null after a successful round. */
  lastFailureCode: string | null;
}

export interface SyncStatus extends SyncActivity, EntryCounts {
  /** Server time of the last complete pull; null before the first. */
  lastSyncAt: string | null;
  /** False until the first download ends, and while any later pull has pages left. */
  isDataComplete: boolean;
  /** From 0 to 1 while the data is incomplete, else null. */
  downloadProgress: number | null;
  isClockWrong: boolean;
  /** True from a server restore until dismissRestoreNotice. */
  wasServerRestored: boolean;
}

export function buildSyncStatus(
  store: OfflineStore,
  activity: SyncActivity,
): SyncStatus {
  const { syncState, entryCounts } = store.getSnapshot();
  return {
    ...activity,
    ...entryCounts,
    lastSyncAt: syncState.lastSyncAt,
    isDataComplete: syncState.downloadProgress === null,
    downloadProgress: syncState.downloadProgress,
    isClockWrong: store.clock.isDeviceClockWrong(),
    wasServerRestored: syncState.wasServerRestored,
  };
}

export function isSameStatus(first: SyncStatus, second: SyncStatus): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
