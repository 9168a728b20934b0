import { StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useStations } from '@/workspace/useStations';

export function StationsScreen(): ReactNode {
  const { t } = useTranslation(['common', 'stations']);
  const stations = useStations();
  return (
    <PermissionGuard permission="manage_stations">
      <ScreenFrame title={t('navigation.stations')}>
        {stations.length === 0 && (
          <StateMessage
            icon="gas-station-outline"
            title={t('stations:empty.title')}
          />
        )}
      </ScreenFrame>
    </PermissionGuard>
  );
}
