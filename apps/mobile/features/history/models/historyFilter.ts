import type { DateRange } from '@forecount/domain';

export const HISTORY_STATUSES = [
  'all',
  'draft',
  'reopened',
  'closed',
  'awaiting_approval',
  'approved',
] as const;
export type HistoryStatus = (typeof HISTORY_STATUSES)[number];

export interface HistoryFilter {
  status: HistoryStatus;
  /** Null means all dates. */
  dateRange: DateRange | null;
}

export const DEFAULT_HISTORY_FILTER: HistoryFilter = {
  status: 'all',
  dateRange: null,
};
