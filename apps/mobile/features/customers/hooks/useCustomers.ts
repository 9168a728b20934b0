import type { Customer } from '@forecount/domain';
import { listCustomers } from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

/** A station's customers by name, archived ones included. */
export function useCustomers(stationId: string): UseQueryResult<Customer[]> {
  return useStoreQuery({
    queryKey: ['customers', stationId],
    topics: ['customer'],
    read: (context) => listCustomers(context, stationId),
  });
}
