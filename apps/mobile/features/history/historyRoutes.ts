import type { DateRange } from '@forecount/domain';
import type { HistoryStatus } from '@forecount/offline-store';
import { router } from 'expo-router';

import { openDestination } from '@/navigation/openDestination';
import { useSelectStation } from '@/workspace/useStations';

import { useUpdateHistoryView } from './hooks/useHistoryView';

/** Opens the read-only detail of a day over the current screen. */
export function openBalanceDetail(stationId: string, date: string): void {
  router.push(`/history/${stationId}/${date}`);
}

interface HistoryTarget {
  stationId: string;
  status?: HistoryStatus;
  dateRange?: DateRange | null;
}

/** Returns a function that switches to a station and opens its history with a filter. */
export function useOpenHistory(): (target: HistoryTarget) => void {
  const selectStation = useSelectStation();
  const updateView = useUpdateHistoryView();

  return ({ stationId, status = 'all', dateRange = null }) => {
    selectStation(stationId);
    updateView(stationId, {
      filter: { status, dateRange },
      selectedDate: null,
    });
    openDestination('/history');
  };
}

/** Opens a detail whose arrows follow the history list's filter and move its selection. */
export function openListedBalance(stationId: string, date: string): void {
  router.navigate(`/history/${stationId}/${date}?source=list`);
}
