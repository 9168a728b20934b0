import { createContext, use } from 'react';

/** The translated texts that components render without a prop. */
export interface UiLabels {
  back: string;
  cancel: string;
  clear: string;
  close: string;
  discard: string;
  discardMessage: string;
  discardTitle: string;
  dismiss: string;
  done: string;
  keepEditing: string;
  loading: string;
  next: string;
  noMatch: string;
  retry: string;
  search: string;
  select: string;
  stepCurrent: string;
  stepDone: string;
  stepPending: string;
}

export const LabelsContext = createContext<UiLabels | null>(null);

export function useLabels(): UiLabels {
  const labels = use(LabelsContext);
  if (!labels) throw new Error('useLabels requires a ThemeProvider ancestor.');
  return labels;
}
