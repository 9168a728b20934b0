import { getSessionEndCode, type SessionEndCode } from '@forecount/api-client';

import { Emitter } from '../store/Emitter';
import type { OfflineStore } from '../store/OfflineStore';
import { updateSyncState } from '../store/syncState';
import { describeFailure, hasErrorCode, isConnectionFailure } from './failures';
import { downloadPhoto, uploadPendingPhotos } from './photoTransfers';
import { pullChanges } from './pull';
import { pushOps } from './push';
import { completeRemoval } from './removal';
import { RetryingTask, systemTimers, type Timers } from './RetryingTask';
import type { SyncApiClient, SyncContext, SyncFailure } from './syncContext';
import { buildSyncStatus, isSameStatus, type SyncStatus } from './syncStatus';

const FOREGROUND_PULL_INTERVAL_MS = 30_000;

export interface SyncEngineOptions {
  store: OfflineStore;
  apiClient: SyncApiClient;
  /** The session has ended. The engine has stopped, and unsent work is kept. */
  onUnauthorized?: (code: SessionEndCode) => void;
  /** The engine has sent the unsent work, wiped the rows and photos, and stopped. */
  onMembershipRemoved?: () => void;
  onSyncFailure?: (failure: SyncFailure) => void;
  timers?: Timers;
}

/** Decides when to sync. Before start, only syncNow runs a round and no timer is set. */
export class SyncEngine {
  private readonly options: SyncEngineOptions;
  private readonly context: SyncContext;
  private readonly rounds: RetryingTask;
  /** Separate from rounds, so that a slow upload never delays an op. */
  private readonly uploads: RetryingTask;
  private readonly statusEmitter = new Emitter();
  private status: SyncStatus;
  private lifecycle: 'created' | 'started' | 'stopped' = 'created';
  private isDeviceOnline = true;
  private isForeground = true;
  private isServerReachable = true;
  private isSyncing = false;
  private lastFailureCode: string | null = null;

  readonly getStatus = (): SyncStatus => this.status;
  readonly subscribe = this.statusEmitter.subscribe;

  constructor(options: SyncEngineOptions) {
    const { store, timers = systemTimers } = options;
    this.options = options;
    this.context = {
      store,
      getApiClient: () => this.getApiClient(),
      reportFailure: (failure) => options.onSyncFailure?.(failure),
    };
    this.rounds = new RetryingTask({
      timers,
      runAttempt: () => this.runRound(),
      canSchedule: () => this.canSyncAutomatically(),
      getRepeatDelayMs: () =>
        this.isForeground ? FOREGROUND_PULL_INTERVAL_MS : null,
    });
    this.uploads = new RetryingTask({
      timers,
      runAttempt: () => this.runUploads(),
      canSchedule: () => this.canSyncAutomatically(),
      getRepeatDelayMs: () => null,
    });
    this.status = this.buildStatus();
    store.subscribeToCommits(() => this.publishStatus());
    store.subscribeToSaves(() => this.requestAutomaticRound());
  }

  start(): void {
    this.lifecycle = 'started';
    this.requestAutomaticRound();
  }

  /** Starts no further request. It does not wait for one in flight, which is safe to repeat. */
  stop(): void {
    this.lifecycle = 'stopped';
    this.cancelTimers();
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isDeviceOnline) {
      return;
    }
    this.isDeviceOnline = isOnline;
    this.cancelTimers();
    this.publishStatus();
    this.requestAutomaticRound();
  }

  setForeground(isForeground: boolean): void {
    const wasForeground = this.isForeground;
    this.isForeground = isForeground;
    if (isForeground && !wasForeground) {
      // The user can have set the clock in the meantime.
      this.publishStatus();
      this.requestAutomaticRound();
    } else if (!isForeground && this.lastFailureCode === null) {
      this.rounds.cancelTimer();
    }
  }

  /** Runs a round and its uploads, even when the device reports no network. It never rejects. */
  async syncNow(): Promise<void> {
    await this.rounds.requestRun();
    await this.uploads.waitUntilIdle();
  }

  /** Resolves when the running round and its uploads have ended. */
  async waitUntilIdle(): Promise<void> {
    await this.rounds.waitUntilIdle();
    await this.uploads.waitUntilIdle();
  }

  /** Stores the photo's file on this device, unless it is already present. */
  downloadPhoto(photoId: string): Promise<void> {
    return downloadPhoto(this.context, photoId);
  }

  dismissRestoreNotice(): Promise<void> {
    return this.options.store.write((tx) =>
      updateSyncState(tx, { wasServerRestored: false }),
    );
  }

  private getApiClient(): SyncApiClient {
    if (this.lifecycle === 'stopped') {
      throw new Error('the sync engine has stopped');
    }
    return this.options.apiClient;
  }

  private canSyncAutomatically(): boolean {
    return this.lifecycle === 'started' && this.isDeviceOnline;
  }

  private requestAutomaticRound(): void {
    if (this.canSyncAutomatically()) {
      void this.rounds.requestRun();
    }
  }

  private cancelTimers(): void {
    this.rounds.cancelTimer();
    this.uploads.cancelTimer();
  }

  private async runRound(): Promise<boolean> {
    this.isSyncing = true;
    this.publishStatus();
    let cursorSuffix = '';
    const hasPushed = await this.runStage('push', async () => {
      cursorSuffix = await pushOps(this.context);
    });
    const hasSucceeded =
      hasPushed &&
      (await this.runStage('pull', () => this.runPull(cursorSuffix)));
    if (hasSucceeded) {
      this.isServerReachable = true;
      this.lastFailureCode = null;
      void this.uploads.requestRun();
    }
    this.isSyncing = false;
    this.publishStatus();
    return hasSucceeded;
  }

  private async runPull(cursorSuffix: string): Promise<void> {
    const { hasRequeuedOps } = await pullChanges(this.context, cursorSuffix);
    if (hasRequeuedOps) {
      void this.rounds.requestRun();
    }
  }

  /** Returns true when task succeeded. */
  private async runStage(
    stage: SyncFailure['stage'],
    task: () => Promise<void>,
  ): Promise<boolean> {
    try {
      await task();
      return true;
    } catch (error) {
      if (stage !== 'photo' && hasErrorCode(error, 'membership_removed')) {
        await this.runStage('push', () => this.handleRemoval());
      } else if (this.lifecycle !== 'stopped') {
        this.handleFailure(stage, error);
      }
      return false;
    }
  }

  private async runUploads(): Promise<boolean> {
    const { pendingCount } = this.options.store.getSnapshot().entryCounts;
    return (
      pendingCount === 0 ||
      this.runStage('photo', () => uploadPendingPhotos(this.context))
    );
  }

  private async handleRemoval(): Promise<void> {
    await completeRemoval(this.context);
    this.stop();
    this.options.onMembershipRemoved?.();
  }

  private handleFailure(stage: SyncFailure['stage'], error: unknown): void {
    const failure = describeFailure(stage, error);
    if (stage !== 'photo') {
      this.isServerReachable = !isConnectionFailure(error);
      this.lastFailureCode = failure.code;
    }
    const sessionEndCode = getSessionEndCode(error);
    if (sessionEndCode) {
      this.stop();
      this.options.onUnauthorized?.(sessionEndCode);
    } else {
      this.context.reportFailure(failure);
    }
  }

  private buildStatus(): SyncStatus {
    return buildSyncStatus(this.options.store, {
      isOnline: this.isDeviceOnline && this.isServerReachable,
      isSyncing: this.isSyncing,
      lastFailureCode: this.lastFailureCode,
    });
  }

  private publishStatus(): void {
    const status = this.buildStatus();
    if (!isSameStatus(status, this.status)) {
      this.status = status;
      this.statusEmitter.emit();
    }
  }
}
