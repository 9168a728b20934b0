import type { SyncEngine } from '@forecount/offline-store';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useWorkspace } from '@/workspace/WorkspaceContext';

const DELAY_THRESHOLD_MS = 4000;

// One timer per engine, so that a screen that opens later agrees with the others.
const delayStores = new WeakMap<SyncEngine, StoreApi<boolean>>();

function createDelayStore(engine: SyncEngine): StoreApi<boolean> {
  const store = createStore<boolean>(() => false);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTimer(): void {
    if (engine.getStatus().pendingCount > 0) {
      timer ??= setTimeout(() => store.setState(true), DELAY_THRESHOLD_MS);
    } else {
      clearTimeout(timer);
      timer = undefined;
      store.setState(false);
    }
  }

  engine.subscribe(updateTimer);
  updateTimer();
  return store;
}

function getDelayStore(engine: SyncEngine): StoreApi<boolean> {
  const store = delayStores.get(engine) ?? createDelayStore(engine);
  delayStores.set(engine, store);
  return store;
}

/** Returns true once entries have been pending for longer than a healthy push takes. */
export function useIsPushDelayed(): boolean {
  const { engine } = useWorkspace();
  return useStore(getDelayStore(engine));
}
