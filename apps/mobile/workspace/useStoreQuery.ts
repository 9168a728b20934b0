import type { ChangeTopic, QueryContext } from '@forecount/offline-store';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused, useRoute } from 'expo-router';

import { useWorkspace } from './WorkspaceContext';

interface StoreQueryOptions<Data> {
  /** A name, then every value that read depends on. */
  queryKey: QueryKey;
  /** The entities that read looks at. A change to one runs it again. */
  topics: readonly ChangeTopic[];
  read: (context: QueryContext) => Promise<Data>;
  enabled?: boolean;
  /** Shows the previous queryKey's data while the next one loads. */
  keepsPreviousData?: boolean;
}

/** Reads the local database. A covered screen catches up when it is shown again. */
export function useStoreQuery<Data>({
  queryKey,
  topics,
  read,
  enabled = true,
  keepsPreviousData = false,
}: StoreQueryOptions<Data>): UseQueryResult<Data> {
  const { store, queryClient } = useWorkspace();
  const route = useRoute();
  const isFocused = useIsFocused();

  return useQuery(
    {
      // Per screen, so a new screen never starts from a covered one's old result.
      queryKey: [route.key, ...queryKey],
      queryFn: () => store.read(read),
      meta: { topics },
      enabled: enabled && isFocused,
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    },
    queryClient,
  );
}
