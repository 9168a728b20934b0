import { router, type Href } from 'expo-router';

import type { StepName } from './models/stepNames';

/** The route that resumes a balance at its currentStep. */
export function getWizardHref(stationId: string, date: string): Href {
  return `/balance/${stationId}/${date}`;
}

export function getStepHref(
  stationId: string,
  date: string,
  stepName: StepName,
): Href {
  return `/balance/${stationId}/${date}/${stepName}`;
}

export function openBalanceWizard(stationId: string, date: string): void {
  router.push(getWizardHref(stationId, date));
}
