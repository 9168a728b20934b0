import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';

export function FuelScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionGuard permission="manage_products">
      <StationGuard title={t('navigation.fuel')}>
        {(station) => (
          <ScreenFrame eyebrow={station.name} title={t('navigation.fuel')} />
        )}
      </StationGuard>
    </PermissionGuard>
  );
}
