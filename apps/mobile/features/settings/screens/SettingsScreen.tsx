import { Text } from '@forecount/ui';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { AccountSection } from '@/features/account/components/AccountSection';
import { SyncSettingsSection } from '@/features/sync/components/SyncSettingsSection';

import { PreferencesSection } from '../components/PreferencesSection';

const MAX_WIDTH = 720;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <ScreenFrame title={t('title')} maxWidth={MAX_WIDTH}>
      <SyncSettingsSection />
      <PreferencesSection />
      <AccountSection />
      <Text variant="caption" tone="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScreenFrame>
  );
}
