import type { ApiClient } from '@forecount/api-client';
import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSession, useSessionManager } from './useSession';

interface ServerQueryOptions<Data> {
  /** A name, then every value that request depends on. */
  queryKey: QueryKey;
  request: (apiClient: ApiClient) => Promise<Data>;
  enabled?: boolean;
}

/** Reads from the server whenever the screen is shown. The last result stays readable offline. */
export function useServerQuery<Data>({
  queryKey,
  request,
  enabled = true,
}: ServerQueryOptions<Data>): UseQueryResult<Data> {
  const sessionManager = useSessionManager();
  const { user } = useSession();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: [user.id, ...queryKey],
    queryFn: () => sessionManager.sendRequest(request),
    enabled: enabled && isFocused,
  });
}
