import { Screen, StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function RecoveryScreen({
  onRestart,
}: {
  onRestart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        tone="negative"
        title={t('states.crashed.title')}
        message={t('states.crashed.message')}
        action={{
          label: t('states.crashed.action'),
          icon: 'refresh',
          onPress: onRestart,
        }}
      />
    </Screen>
  );
}
