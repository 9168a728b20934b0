import type { ChangeTopic, OfflineStore } from '@forecount/offline-store';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

export interface StoreQueryCache {
  /** Holds the reads of one store. It is never persisted. */
  queryClient: QueryClient;
  /** Resolves when the visible queries reflect the store's latest change. */
  waitForQueries: () => Promise<void>;
}

export function createStoreQueryCache(store: OfflineStore): StoreQueryCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A form must never take its initial values from an outdated result.
        gcTime: 0,
      },
    },
  });

  let latestRefetch = Promise.resolve();
  store.subscribe((changedTopics) => {
    latestRefetch = queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        meta?.topics.some((topic) => changedTopics.has(topic)) ?? false,
    });
  });

  return { queryClient, waitForQueries: () => latestRefetch };
}
