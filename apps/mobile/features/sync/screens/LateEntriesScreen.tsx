import type { LateEntry } from '@forecount/offline-store';
import { Card, StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { goBack } from '@/navigation/goBack';
import { openDestination } from '@/navigation/openDestination';
import { useStations } from '@/workspace/useStations';
import { useIsFirstSyncComplete } from '@/workspace/useSyncStatus';

import { FirstSyncState } from '../components/FirstSyncState';
import { LateEntryRows } from '../components/LateEntryList';
import { useLateEntries } from '../hooks/useLateEntries';

const MAX_WIDTH = 840;

export function LateEntriesScreen(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const stations = useStations({ includeArchived: true });
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const query = useLateEntries({});

  function renderEntries(lateEntries: LateEntry[]): ReactNode {
    if (lateEntries.length === 0) {
      return (
        <StateMessage
          icon="check-circle-outline"
          tone="positive"
          title={t('late.empty')}
          message={t('late.emptyMessage')}
          action={{
            label: t('common:actions.goHome'),
            onPress: () => openDestination('/'),
          }}
        />
      );
    }
    return stations.map((station) => {
      const stationEntries = lateEntries.filter(
        ({ event }) => event.stationId === station.id,
      );
      return (
        stationEntries.length > 0 && (
          <Card key={station.id} title={station.name}>
            <LateEntryRows
              station={station}
              lateEntries={stationEntries}
              showsScope
            />
          </Card>
        )
      );
    });
  }

  return (
    <PermissionGuard permission="manage_balances">
      <ScreenFrame
        title={t('late.title')}
        subtitle={t('late.subtitle')}
        onBack={goBack}
        maxWidth={MAX_WIDTH}
      >
        {isFirstSyncComplete ? (
          <QueryBoundary query={query}>{renderEntries}</QueryBoundary>
        ) : (
          <FirstSyncState />
        )}
      </ScreenFrame>
    </PermissionGuard>
  );
}
