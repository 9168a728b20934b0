import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

import { getPreviousStepName, type StepName } from '../models/stepNames';
import { useWizard } from './useWizard';

/** Makes Android's back button open the step before stepName. From the first step it leaves the wizard. */
export function useSystemBack(stepName: StepName): void {
  const { backButton } = useServices();
  const isFocused = useIsFocused();
  const openStep = useEffectEvent(useWizard().openStep);
  const previousStep = getPreviousStepName(stepName);

  useEffect(
    () =>
      isFocused && previousStep
        ? backButton.interceptPresses(() => openStep(previousStep))
        : undefined,
    [backButton, isFocused, previousStep],
  );
}
