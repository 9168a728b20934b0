import type { OfflineStore } from '@forecount/offline-store';

import { hasInput, type DraftEntries } from './draftEntries';

const WRITE_DELAY_MS = 400;

/** Stores unsaved input as a local value, at most once per WRITE_DELAY_MS. */
export class DraftWriter {
  private pendingEntries: DraftEntries | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly store: OfflineStore;
  private readonly key: string;
  private readonly onError: (error: unknown) => void;

  constructor(
    store: OfflineStore,
    key: string,
    onError: (error: unknown) => void,
  ) {
    this.store = store;
    this.key = key;
    this.onError = onError;
  }

  scheduleWrite(entries: DraftEntries): void {
    this.pendingEntries = entries;
    this.timer ??= setTimeout(() => this.flush(), WRITE_DELAY_MS);
  }

  flush(): void {
    const entries = this.pendingEntries;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.pendingEntries = null;
    if (entries) {
      const write = hasInput(entries)
        ? this.store.setLocalValue(this.key, entries)
        : this.store.deleteLocalValue(this.key);
      write.catch(this.onError);
    }
  }
}
