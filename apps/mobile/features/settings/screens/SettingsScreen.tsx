import { Column, Grid, Text, useGutters, useWidthClass } from '@forecount/ui';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { AccountSection } from '@/features/account/components/AccountSection';
import { SyncSettingsSection } from '@/features/sync/components/SyncSettingsSection';
import { useOrganisationName } from '@/workspace/useMember';

import { DeviceSection } from '../components/DeviceSection';

const MIN_COLUMN_WIDTH = 400;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const organisationName = useOrganisationName();
  const isCompact = useWidthClass() === 'compact';
  const gap = useGutters().section;

  return (
    <ScreenFrame
      eyebrow={isCompact ? undefined : organisationName}
      title={t('title')}
    >
      <Grid minColumnWidth={MIN_COLUMN_WIDTH}>
        <Column style={{ gap }}>
          <SyncSettingsSection />
          <DeviceSection />
        </Column>
        <Column style={{ gap }}>
          <AccountSection />
        </Column>
      </Grid>
      <Text variant="caption" tone="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScreenFrame>
  );
}
