import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { useSessionManager } from './useSession';

/** Refreshes the account and the server queries on app open and on reconnection. */
export function useAccountRefresh(): void {
  const { network } = useServices();
  const sessionManager = useSessionManager();

  useEffect(
    () => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  // The session manager stores the account; the query only schedules the request.
  useQuery({
    queryKey: ['accountRefresh'],
    queryFn: () => sessionManager.refreshAccount().then(() => null),
    notifyOnChangeProps: [],
  });
}
