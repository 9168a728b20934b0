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
  /**
   * Keeps the screens as they are until task settles. Use it around a system picker
   * that a sheet presents: when a sync unmounts that sheet, iOS dismisses only the
   * picker, and the sheet's empty modal then blocks every touch.
   */
  runWithPausedQueries: <Result>(
    task: () => Promise<Result>,
  ) => Promise<Result>;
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
  let pauseCount = 0;
  let pausedTopics: ChangeTopic[] = [];

  function invalidateTopics(changedTopics: ReadonlySet<ChangeTopic>): void {
    if (pauseCount > 0) {
      pausedTopics.push(...changedTopics);
      return;
    }
    latestRefetch = queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        meta?.topics.some((topic) => changedTopics.has(topic)) ?? false,
    });
  }

  async function runWithPausedQueries<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    pauseCount += 1;
    try {
      return await task();
    } finally {
      const changedTopics = new Set(pausedTopics);
      pauseCount -= 1;
      pausedTopics = [];
      invalidateTopics(changedTopics);
    }
  }

  store.subscribe(invalidateTopics);

  return {
    queryClient,
    waitForQueries: () => latestRefetch,
    runWithPausedQueries,
  };
}
