import type { SyncStatus } from '@forecount/offline-store';
import { useSyncExternalStore } from 'react';

import { useWorkspace } from './WorkspaceContext';

/** Renders again on every sync round, so call it in small components. */
export function useSyncStatus(): SyncStatus {
  const { engine } = useWorkspace();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

export function useIsFirstSyncComplete(): boolean {
  const { engine } = useWorkspace();
  return useSyncExternalStore(
    engine.subscribe,
    () => engine.getStatus().lastSyncAt !== null,
  );
}

/** False while a download is unfinished, when totals may be partial. */
export function useIsDataComplete(): boolean {
  const { engine } = useWorkspace();
  return useSyncExternalStore(
    engine.subscribe,
    () => engine.getStatus().isDataComplete,
  );
}

export function useSyncNow(): () => Promise<void> {
  const { engine } = useWorkspace();
  return () => engine.syncNow();
}
