import { getBusinessDate, type Station } from '@forecount/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from './WorkspaceContext';

const POLL_INTERVAL_MS = 10_000;

/** Returns formatTime of the clock that the server corrects, and renders again when that text changes. */
export function useClockText(formatTime: (instant: Date) => string): string {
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
    formatTime(store.clock.getTime()),
  );
}

/** Returns today's date at the station. */
export function useBusinessDate({
  timezone,
}: Pick<Station, 'timezone'>): string {
  return useClockText((instant) => getBusinessDate(instant, timezone));
}
