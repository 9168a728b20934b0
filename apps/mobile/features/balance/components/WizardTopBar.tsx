import { BALANCE_STEPS } from '@forecount/domain';
import { Column, StepIndicator, TopBar, useWidthClass } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayStatus } from '@/components/BalanceStatusBadge';
import { useFormatters } from '@/formatting/useFormatters';
import { goBack } from '@/navigation/goBack';

import { useBalanceSteps } from '../hooks/useBalanceSteps';
import { useStepLayout } from '../hooks/useStepLayout';
import { useSystemBack } from '../hooks/useSystemBack';
import { useWizard } from '../hooks/useWizard';
import type { StepName } from '../models/stepNames';

/** Without stepName, the bar has no step indicator. */
export function WizardTopBar({ stepName }: { stepName?: StepName }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTitle } = useFormatters();
  const { station, businessDate, balance } = useWizard().detail;
  const status = stepName && !balance ? 'draft' : getDisplayStatus(balance);

  return (
    <TopBar
      title={formatDateTitle(businessDate)}
      subtitle={`${station.name} · ${t(`balanceStatuses.${status}`)}`}
      onClose={goBack}
    >
      {stepName && <WizardSteps stepName={stepName} />}
    </TopBar>
  );
}

function WizardSteps({ stepName }: { stepName: StepName }): ReactNode {
  const { detail, openStep } = useWizard();
  const { hasTable } = useStepLayout();
  const isCompact = useWidthClass() === 'compact';
  const steps = useBalanceSteps(detail.balance, {
    currentStep: BALANCE_STEPS[stepName],
    onStepPress: openStep,
  });
  // Unlike the footer, the indicator is also mounted while a step loads.
  useSystemBack(stepName);

  if (hasTable) {
    return <StepIndicator steps={steps} />;
  }
  return (
    <Column flex={isCompact ? undefined : 1}>
      <StepIndicator steps={steps} layout="stacked" />
    </Column>
  );
}
