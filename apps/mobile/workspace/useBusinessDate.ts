import { getBusinessDate, type Station } from '@forecount/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from './WorkspaceContext';

const POLL_INTERVAL_MS = 10_000;

/** Returns today's date at the station, by the clock that the server corrects. */
export function useBusinessDate({
  timezone,
}: Pick<Station, 'timezone'>): string {
  const { store, engine } = useWorkspace();

  const subscribe = useCallback(
    (checkDate: () => void) => {
      const interval = setInterval(checkDate, POLL_INTERVAL_MS);
      const appStateSubscription = AppState.addEventListener(
        'change',
        checkDate,
      );
      const unsubscribeFromEngine = engine.subscribe(checkDate);
      return () => {
        clearInterval(interval);
        appStateSubscription.remove();
        unsubscribeFromEngine();
      };
    },
    [engine],
  );

  return useSyncExternalStore(subscribe, () =>
    getBusinessDate(store.clock.getTime(), timezone),
  );
}
