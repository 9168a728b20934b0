import type { Balance } from '@forecount/domain';
import {
  Button,
  Card,
  Column,
  ProgressBar,
  Row,
  StepIndicator,
  Text,
  useWidthClass,
  type Action,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BalanceStatusBadge } from '@/components/BalanceStatusBadge';
import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { useBalanceSteps } from '@/features/balance/hooks/useBalanceSteps';
import { openBalanceDetail } from '@/features/history/historyRoutes';

interface TodayBalanceCardProps {
  stationId: string;
  today: string;
  balance: Balance | null;
  isReadable: boolean;
}

export function TodayBalanceCard({
  stationId,
  today,
  balance,
  isReadable,
}: TodayBalanceCardProps): ReactNode {
  const { t } = useTranslation('home');
  const widthClass = useWidthClass();
  const isCompact = widthClass === 'compact';
  const steps = useBalanceSteps(balance);
  const viewAction: Action = {
    label: t('today.view'),
    onPress: () => openBalanceDetail(stationId, today),
  };
  const editAction: Action = {
    label: balance ? t('today.continue') : t('today.start'),
    onPress: () => openBalanceWizard(stationId, today),
  };
  const action = balance?.status === 'closed' ? viewAction : editAction;
  const heading = (
    <Row gap="sm" justify={isCompact ? 'space-between' : 'flex-start'} wrap>
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} heading>
        {t('today.title')}
      </Text>
      <BalanceStatusBadge balance={balance} />
    </Row>
  );

  if (!isReadable) {
    return (
      <Card gap="sm">
        {heading}
        <Text variant="small" tone="secondary">
          {t('today.restricted')}
        </Text>
      </Card>
    );
  }
  if (widthClass === 'medium') {
    return (
      <Card gap="xs">
        <Row gap="md" justify="space-between" wrap>
          {heading}
          <Button {...action} trailingIcon="arrow-right" />
        </Row>
        <Column style={styles.steps}>
          <StepIndicator steps={steps} />
        </Column>
      </Card>
    );
  }
  if (widthClass === 'expanded') {
    return (
      <Card>
        <Row gap="lg" justify="space-between" wrap>
          <Column style={styles.steps}>
            {heading}
            <StepIndicator steps={steps} />
          </Column>
          <Button {...action} trailingIcon="arrow-right" />
        </Row>
      </Card>
    );
  }

  const currentIndex = steps.findIndex(({ status }) => status === 'current');
  const currentStep = steps[currentIndex];
  const doneCount = steps.filter(({ status }) => status === 'done').length;
  return (
    <Card>
      <Column>
        {heading}
        <Text variant="small" tone="secondary">
          {currentStep
            ? t('today.step', {
                number: currentIndex + 1,
                total: steps.length,
                name: currentStep.label,
              })
            : t('today.complete')}
        </Text>
      </Column>
      <ProgressBar
        label={t('today.progress')}
        ratio={doneCount / steps.length}
      />
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the touch target height of the steps.
  steps: { marginBottom: -10, maxWidth: '100%' },
});
