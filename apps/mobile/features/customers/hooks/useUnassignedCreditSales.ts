import type { DateRange } from '@forecount/domain';
import {
  type CreditSale,
  listUnassignedCreditSales,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

import { TRANSACTION_TOPICS } from '../models/transactionTopics';

export function useUnassignedCreditSales(
  stationId: string,
  dateRange: DateRange,
): UseQueryResult<CreditSale[]> {
  return useStoreQuery({
    queryKey: ['unassignedCreditSales', stationId, dateRange],
    topics: TRANSACTION_TOPICS,
    read: (context) => listUnassignedCreditSales(context, stationId, dateRange),
    keepsPreviousData: true,
  });
}
