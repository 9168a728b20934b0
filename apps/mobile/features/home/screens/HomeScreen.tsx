import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StationGuard title={t('navigation.home')}>
      {(station) => (
        <ScreenFrame eyebrow={station.name} title={t('navigation.home')} />
      )}
    </StationGuard>
  );
}
