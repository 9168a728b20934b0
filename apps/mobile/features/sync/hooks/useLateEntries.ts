import { PUSH_ENTITIES } from '@forecount/domain';
import {
  type LateEntry,
  type LateEntryFilter,
  listLateEntries,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

export function useLateEntries(
  filter: LateEntryFilter,
): UseQueryResult<LateEntry[]> {
  return useStoreQuery({
    queryKey: ['lateEntries', filter],
    topics: PUSH_ENTITIES,
    read: (context) => listLateEntries(context, filter),
  });
}
