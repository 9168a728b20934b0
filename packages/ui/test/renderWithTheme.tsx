import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, type UiLabels } from '../src';

const labels: UiLabels = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  discard: 'Discard',
  discardMessage: 'What you entered has not been saved.',
  discardTitle: 'Discard your changes?',
  dismiss: 'Dismiss',
  done: 'Done',
  keepEditing: 'Keep editing',
  loading: 'Loading',
  next: 'Next',
  noMatch: 'No match',
  retry: 'Retry',
  search: 'Search',
  select: 'Select',
  stepCurrent: 'current',
  stepDone: 'done',
  stepPending: 'pending',
};

export const WINDOW_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

const metrics = {
  frame: { x: 0, y: 0, width: 750, height: 1334 },
  insets: WINDOW_INSETS,
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={metrics}>
      <ThemeProvider colorScheme="light" labels={labels}>
        {children}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

export function renderWithTheme(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
