import type { ApiClient } from '@forecount/api-client';

import type { OfflineStore } from '../store/OfflineStore';

export type SyncApiClient = Pick<
  ApiClient,
  'pushOps' | 'pullChanges' | 'uploadReceipt' | 'downloadReceipt'
>;

export interface SyncContext {
  store: OfflineStore;
  /** Throws once the engine has stopped, so that a round starts no further request. */
  getApiClient(): SyncApiClient;
  reportFailure(failure: SyncFailure): void;
}

/** Holds only codes, so it can be sent to crash reporting. */
export interface SyncFailure {
  stage: 'push' | 'pull' | 'photo';
  code: string;
  /** The HTTP status, when there was a response. */
  status?: number;
}
