import type { RecordEdit } from '@forecount/domain';
import { useSelector } from '@tanstack/react-form';
import { createContext } from 'react';
import { shallow } from 'zustand/shallow';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type {
  DraftEntries,
  DraftEntry,
  DraftRow,
  RowValues,
} from './draftEntries';

interface DraftState {
  values: { entries: DraftEntries };
  submissionAttempts: number;
}

export interface DraftSubmission {
  /** Returns null to stay on the step, for an error or a confirmation. */
  buildEdits: (entries: DraftEntries) => RecordEdit[] | null;
  onSaved?: () => void;
}

export interface Draft {
  store: {
    get: () => DraftState;
    subscribe: (listener: (state: DraftState) => void) => {
      unsubscribe: () => void;
    };
  };
  /** Why the last save failed. */
  errorMessage: string | undefined;
  addRow: (rowId: string) => void;
  updateRow: (row: DraftRow, changes: RowValues) => void;
  updateRows: (rows: readonly DraftRow[], changes: RowValues) => void;
  /** Drops the row's unsaved input. */
  resetRow: (rowId: string) => void;
  discardInput: () => void;
  submit: (submission: DraftSubmission) => Promise<void>;
}

export const DraftContext = createContext<Draft | null>(null);

export function useDraft(): Draft {
  return useRequiredContext(DraftContext, 'DraftContext');
}

/** Renders the caller only when the selection changes, by shallow comparison. */
export function useDraftSelector<Selection>(
  select: (entries: DraftEntries) => Selection,
): Selection {
  return useSelector(
    useDraft().store,
    (state) => select(state.values.entries),
    {
      compare: shallow,
    },
  );
}

/** Renders the caller on every keystroke. It is for totals, never for rows. */
export function useDraftEntries(): DraftEntries {
  return useSelector(useDraft().store, (state) => state.values.entries);
}

export function useDraftEntry(rowId: string): DraftEntry | undefined {
  return useSelector(useDraft().store, (state) => state.values.entries[rowId]);
}

/** Errors are shown from the first submission on. */
export function useShowsErrors(): boolean {
  return useSelector(useDraft().store, (state) => state.submissionAttempts > 0);
}
