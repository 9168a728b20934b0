import type { HistoryCriteria } from '@forecount/offline-store';

export type HistoryFilter = Pick<HistoryCriteria, 'status' | 'dateRange'>;

export const DEFAULT_HISTORY_FILTER: HistoryFilter = {
  status: 'all',
  dateRange: null,
};
