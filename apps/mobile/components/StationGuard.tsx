import type { Station } from '@forecount/domain';
import { StateMessage } from '@forecount/ui';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncState } from '@/features/sync/components/FirstSyncState';
import { usePermission } from '@/workspace/useMember';
import { useCurrentStation, useStation } from '@/workspace/useStations';
import { useIsFirstSyncComplete } from '@/workspace/useSyncStatus';

import { NoPermissionScreen } from './PermissionGuard';
import { ScreenFrame } from './ScreenFrame';

interface StationGuardProps {
  /** The screen's title while there is no station to show. */
  title?: string;
  /** A station named by the route. Defaults to the current station. */
  stationId?: string;
  children: (station: Station) => ReactNode;
}

/** Wraps a whole screen that needs a station. Switching station resets the screen's state. */
export function StationGuard({
  title,
  stationId,
  children,
}: StationGuardProps): ReactNode {
  const { t } = useTranslation();
  const currentStation = useCurrentStation();
  const station = useStation(stationId ?? currentStation?.id);
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const canAddStation = usePermission('manage_stations');

  if (!isFirstSyncComplete) {
    return (
      <ScreenFrame title={title}>
        <FirstSyncState />
      </ScreenFrame>
    );
  }
  if (station) {
    return <Fragment key={station.id}>{children(station)}</Fragment>;
  }
  if (stationId) {
    return <NoPermissionScreen />;
  }

  const guidance = canAddStation
    ? {
        message: t('states.noStation.ownerMessage'),
        action: {
          label: t('states.noStation.action'),
          onPress: () => router.navigate('/stations'),
        },
      }
    : { message: t('states.noStation.staffMessage') };
  return (
    <ScreenFrame title={title}>
      <StateMessage
        icon="gas-station-outline"
        title={t('states.noStation.title')}
        {...guidance}
      />
    </ScreenFrame>
  );
}
