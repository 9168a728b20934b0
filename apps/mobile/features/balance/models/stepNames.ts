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
