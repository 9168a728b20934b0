import type { Station } from '@forecount/domain';
import {
  type CustomerAccount,
  listCustomerAccounts,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useStoreQuery } from '@/workspace/useStoreQuery';

/** A station's customers with their ageing as of today. */
export function useCustomerAccounts(
  station: Station,
): UseQueryResult<CustomerAccount[]> {
  const today = useBusinessDate(station);
  return useStoreQuery({
    queryKey: ['customerAccounts', station.id, today],
    topics: ['customer', 'saleLine', 'fuelPayment'],
    read: (context) => listCustomerAccounts(context, station.id, today),
    keepsPreviousData: true,
  });
}
