import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

export interface ServerQueryCache {
  queryClient: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  clear(): Promise<void>;
}

/** Creates the persisted cache that keeps server reads available offline. */
export function createServerQueryCache(): ServerQueryCache {
  // An offline request fails at once instead of pausing, so screens can say so.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'serverQueries',
  });

  return {
    queryClient,
    persistOptions: {
      persister,
      maxAge: Infinity,
      buster: Constants.expoConfig?.version,
      // The default drops a query's data as soon as one refetch fails.
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state }) => state.data !== undefined,
      },
    },
    async clear() {
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
