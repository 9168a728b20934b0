import {
  REPORT_TOPICS,
  type QueryContext,
  type ReportFilter,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

export function useReportQuery<Args extends unknown[], Data>(
  name: string,
  query: (
    context: QueryContext,
    filter: ReportFilter,
    ...args: Args
  ) => Promise<Data>,
  filter: ReportFilter,
  ...args: Args
): UseQueryResult<Data> {
  return useStoreQuery({
    queryKey: [name, filter, ...args],
    topics: REPORT_TOPICS,
    read: (context) => query(context, filter, ...args),
  });
}
