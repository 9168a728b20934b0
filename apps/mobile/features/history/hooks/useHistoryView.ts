import { create } from 'zustand';

import { useWorkspace } from '@/workspace/WorkspaceContext';

import {
  DEFAULT_HISTORY_FILTER,
  type HistoryFilter,
} from '../models/historyFilter';

interface HistoryView {
  filter: HistoryFilter;
  selectedDate: string | null;
}

const DEFAULT_VIEW: HistoryView = {
  filter: DEFAULT_HISTORY_FILTER,
  selectedDate: null,
};

// The list and the pushed detail are separate routes, so their state lives outside both.
const useViewStore = create<Record<string, HistoryView>>(() => ({}));

function getViewKey(workspaceId: string, stationId: string): string {
  return `${workspaceId}/${stationId}`;
}

export function useHistoryView(stationId: string): HistoryView {
  const { workspaceId } = useWorkspace();
  return useViewStore(
    (views) => views[getViewKey(workspaceId, stationId)] ?? DEFAULT_VIEW,
  );
}

function updateView(viewKey: string, changes: Partial<HistoryView>): void {
  useViewStore.setState((views) => ({
    [viewKey]: { ...DEFAULT_VIEW, ...views[viewKey], ...changes },
  }));
}

export function useUpdateHistoryView(): (
  stationId: string,
  changes: Partial<HistoryView>,
) => void {
  const { workspaceId } = useWorkspace();
  return (stationId, changes) =>
    updateView(getViewKey(workspaceId, stationId), changes);
}
