import {
  Button,
  IconButton,
  List,
  ScrollArea,
  Skeleton,
  StateMessage,
  useGutters,
  useWidthClass,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { FirstSyncState } from '@/features/sync/components/FirstSyncState';
import { useStation } from '@/workspace/useStations';
import {
  useIsDataComplete,
  useIsFirstSyncComplete,
  useSyncNow,
} from '@/workspace/useSyncStatus';

import { ArchivedStations } from '../components/ArchivedStations';
import { EditStationSheet } from '../components/EditStationSheet';
import { StationCard } from '../components/StationCard';
import { StationSheet } from '../components/StationSheet';
import { useStationOverviews } from '../hooks/useStationOverviews';

export function StationsScreen(): ReactNode {
  const { t } = useTranslation();
  const isFirstSyncComplete = useIsFirstSyncComplete();
  return (
    <PermissionGuard permission="manage_stations">
      {isFirstSyncComplete ? (
        <StationList />
      ) : (
        <ScreenFrame title={t('navigation.stations')}>
          <FirstSyncState />
        </ScreenFrame>
      )}
    </PermissionGuard>
  );
}

function StationList(): ReactNode {
  const { t } = useTranslation(['stations', 'common']);
  const AddButton = useWidthClass() === 'compact' ? IconButton : Button;
  const gutters = useGutters();
  const syncNow = useSyncNow();
  const isDataComplete = useIsDataComplete();
  const query = useStationOverviews();
  const [isAdding, setIsAdding] = useState(false);
  const [editedStationId, setEditedStationId] = useState<string>();
  const editedStation = useStation(editedStationId);

  const overviews = query.data ?? [];
  const attentionCount = overviews.filter(
    ({ attentionItems }) => attentionItems.length > 0,
  ).length;
  const summary =
    isDataComplete && attentionCount > 0
      ? t('summary.attention', { count: attentionCount })
      : t('summary.total', { count: overviews.length });
  const addAction = {
    icon: 'plus',
    label: t('add'),
    onPress: () => setIsAdding(true),
  } as const;

  return (
    <ScreenFrame
      scroll={false}
      eyebrow={overviews.length > 0 ? summary : undefined}
      title={t('common:navigation.stations')}
      actions={
        overviews.length > 0 && <AddButton variant="primary" {...addAction} />
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton variant="cards" />}>
        {(data) =>
          data.length === 0 ? (
            <ScrollArea
              contentStyle={{ paddingBottom: gutters.page }}
              onRefresh={syncNow}
            >
              <StateMessage
                icon="gas-station-outline"
                title={t('empty.title')}
                message={t('empty.message')}
                action={addAction}
              />
              <ArchivedStations />
            </ScrollArea>
          ) : (
            <List
              appearance="spaced"
              data={data}
              keyExtractor={({ station }) => station.id}
              onRefresh={syncNow}
              renderItem={({ item }) => (
                <StationCard
                  overview={item}
                  onEdit={() => setEditedStationId(item.station.id)}
                />
              )}

              ListFooterComponent={<ArchivedStations />}
            />
          )
        }
      </QueryBoundary>
      {isAdding && <StationSheet onClose={() => setIsAdding(false)} />}
      {editedStation && (
        <EditStationSheet
          station={editedStation}
          onClose={() => setEditedStationId(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
