import { BALANCE_STEPS, type Balance } from '@forecount/domain';
import type { Step } from '@forecount/ui';
import { useTranslation } from 'react-i18next';

import { STEP_NAMES, type StepName } from '../models/stepNames';

interface BalanceStepOptions {
  /** Defaults to the step at which balance resumes. */
  currentStep?: number;
  onStepPress?: (stepName: StepName) => void;
}

/** Returns the steps of a StepIndicator. balance is null for a day that is not started. */
export function useBalanceSteps(
  balance: Pick<Balance, 'status' | 'currentStep' | 'stepsDone'> | null,
  options: BalanceStepOptions = {},
): Step[] {
  const { t } = useTranslation();
  const { onStepPress } = options;
  const currentStep =
    options.currentStep ?? balance?.currentStep ?? BALANCE_STEPS.sales;

  function getStatus(stepNumber: number): Step['status'] {
    if (balance?.status === 'closed') {
      return 'done';
    }
    if (stepNumber === currentStep) {
      return 'current';
    }
    return balance?.stepsDone.includes(stepNumber) ? 'done' : 'pending';
  }

  return STEP_NAMES.map((stepName) => {
    const status = getStatus(BALANCE_STEPS[stepName]);
    return {
      label: t(`balanceSteps.${stepName}`),
      status,
      onPress:
        onStepPress && status !== 'current'
          ? () => onStepPress(stepName)
          : undefined,
    };
  });
}
