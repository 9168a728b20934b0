import type { BALANCE_STEPS } from '@forecount/domain';

export type StepName = keyof typeof BALANCE_STEPS;

export const STEP_NAMES = [
  'sales',
  'stock',
  'expenses',
  'review',
] as const satisfies StepName[];

/** Returns undefined when stepNumber is outside 1 to 4. */
export function getStepName(stepNumber: number): StepName | undefined {
  return STEP_NAMES[stepNumber - 1];
}

/** Returns undefined for the first step. */
export function getPreviousStepName(stepName: StepName): StepName | undefined {
  return STEP_NAMES[STEP_NAMES.indexOf(stepName) - 1];
}
