import type { SetupStep } from '@forecount/offline-store';
import { Button, Column, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { useSelectStation } from '@/workspace/useStations';

import { useOpenProductSetup } from '../hooks/useOpenProductSetup';

interface SetupPromptProps {
  stationId: string;
  today: string;
  step: SetupStep;
}

export function SetupPrompt({
  stationId,
  today,
  step,
}: SetupPromptProps): ReactNode {
  const { t } = useTranslation('stations');
  const selectStation = useSelectStation();
  const openProductSetup = useOpenProductSetup();

  function openStep(): void {
    selectStation(stationId);
    if (step === 'add_products') {
      openProductSetup();
    } else {
      openBalanceWizard(stationId, today);
    }
  }

  return (
    <Column gap="md" align="flex-start">
      <Column gap="xs">
        <Text variant="overline">{t('setup.next')}</Text>
        <Text variant="bodyStrong">{t(`setup.${step}.title`)}</Text>
        <Text variant="small" tone="secondary">
          {t(`setup.${step}.message`)}
        </Text>
      </Column>
      <Button
        label={t(`setup.${step}.action`)}
        trailingIcon="arrow-right"
        onPress={openStep}
      />
    </Column>
  );
}
