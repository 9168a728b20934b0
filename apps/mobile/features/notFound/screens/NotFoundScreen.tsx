import { Screen, StateMessage } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon="link-variant-off"
        title={t('states.notFound.title')}
        message={t('states.notFound.message')}
        action={{
          label: t('actions.goHome'),
          // replace would mount a second workspace above the open one.
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
