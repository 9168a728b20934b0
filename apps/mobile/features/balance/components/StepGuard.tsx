import { getLocalValue } from '@forecount/offline-store';
import { SetChangedSheetCountContext } from '@forecount/ui';
import { useState, type ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { getDraftKey, hasInput } from '../draft/draftEntries';
import { DraftProvider } from '../draft/DraftProvider';
import { useDraftSelector } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import type { StepName } from '../models/stepNames';
import { LockedDay } from './LockedDay';
import { WizardTopBar } from './WizardTopBar';

interface StepGuardProps {
  stepName: StepName;
  children: ReactNode;
}

/** Restores a step's unsaved input, and replaces the step when the day cannot be edited. */
export function StepGuard({ stepName, children }: StepGuardProps): ReactNode {
  const { detail, shiftId } = useWizard();
  const draftKey = getDraftKey(detail.balanceId, stepName, shiftId);
  const query = useStoreQuery({
    queryKey: ['draft', draftKey],
    // Read once: from then on the form is the only writer.
    topics: [],
    read: (context) => getLocalValue(context, draftKey),
  });

  if (query.data === undefined) {
    return (
      <ScreenFrame topBar={<WizardTopBar stepName={stepName} />}>
        <QueryBoundary query={query} skeleton={null}>
          {() => null}
        </QueryBoundary>
      </ScreenFrame>
    );
  }
  return (
    <DraftProvider key={draftKey} draftKey={draftKey} storedValue={query.data}>
      <LockBoundary>{children}</LockBoundary>
    </DraftProvider>
  );
}

/** A step with unsaved input, in its rows or in a sheet, stays visible, and StepFrame explains the lock. */
function LockBoundary({ children }: { children: ReactNode }): ReactNode {
  const { lock } = useWizard();
  const hasRowInput = useDraftSelector(hasInput);
  const [changedSheetCount, setChangedSheetCount] = useState(0);

  if (lock && !hasRowInput && changedSheetCount === 0) {
    return <LockedDay lock={lock} />;
  }
  return (
    <SetChangedSheetCountContext value={setChangedSheetCount}>
      {children}
    </SetChangedSheetCountContext>
  );
}
