import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { getStepHref } from '../balanceRoutes';
import { useWizard } from '../hooks/useWizard';
import { getStepName } from '../models/stepNames';
import { isShiftOpen } from '../shifts/shiftRules';

/** Resumes at the balance's currentStep. A shift that is still to be worked resumes at Sales. */
export function ResumeScreen(): ReactNode {
  const { detail, shift, needsShiftChoice } = useWizard();
  const { station, businessDate, balance } = detail;
  const isShiftPending =
    needsShiftChoice || (shift !== null && isShiftOpen(shift));
  const stepName =
    balance && !isShiftPending ? getStepName(balance.currentStep) : undefined;
  return (
    <Redirect
      href={getStepHref(station.id, businessDate, stepName ?? 'sales')}
    />
  );
}
