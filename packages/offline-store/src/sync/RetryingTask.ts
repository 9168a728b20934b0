const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

export interface Timers {
  /** Calls callback after delayMs, and returns the function that cancels the call. */
  scheduleCall(callback: () => void, delayMs: number): () => void;
}

export const systemTimers: Timers = {
  scheduleCall(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

interface RetryingTaskOptions {
  /** Returns true on success, and never rejects. */
  runAttempt(): Promise<boolean>;
  /** Returns false while no timer may be set. */
  canSchedule(): boolean;
  /** Returns the delay between a success and the next attempt, or null for none. */
  getRepeatDelayMs(): number | null;
  timers: Timers;
}

/** Runs one attempt at a time, and retries a failure after each of RETRY_DELAYS_MS. */
export class RetryingTask {
  private readonly options: RetryingTaskOptions;
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;
  private cancelScheduledCall: (() => void) | null = null;

  constructor(options: RetryingTaskOptions) {
    this.options = options;
  }

  /** Restarts the backoff. Resolves after an attempt that began after this call. */
  requestRun(): Promise<void> {
    this.failureCount = 0;
    return this.startRun();
  }

  /** Resolves when no attempt is running. */
  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  cancelTimer(): void {
    this.cancelScheduledCall?.();
    this.cancelScheduledCall = null;
  }

  private startRun(): Promise<void> {
    this.cancelTimer();
    this.isRunRequested = true;
    // Deferred, so that a listener which requests a run during an attempt finds activeRun set.
    this.activeRun ??= Promise.resolve().then(() =>
      this.runRequestedAttempts(),
    );
    return this.activeRun;
  }

  private async runRequestedAttempts(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      const hasSucceeded = await this.options.runAttempt();
      this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    }
    this.activeRun = null;
    this.scheduleNextAttempt();
  }

  private scheduleNextAttempt(): void {
    const delayMs =
      this.failureCount === 0
        ? this.options.getRepeatDelayMs()
        : (RETRY_DELAYS_MS[this.failureCount - 1] ?? null);
    if (delayMs !== null && this.options.canSchedule()) {
      this.cancelScheduledCall = this.options.timers.scheduleCall(
        () => void this.startRun(),
        delayMs,
      );
    }
  }
}
