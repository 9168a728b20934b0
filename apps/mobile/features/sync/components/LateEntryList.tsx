import type { Station } from '@forecount/domain';
import type { LateEntry } from '@forecount/offline-store';
import { Banner, Column } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/ExpandableRows';
import { QueryBoundary } from '@/components/QueryBoundary';
import { usePermission } from '@/workspace/useMember';
import { useStation } from '@/workspace/useStations';

import { useLateEntries } from '../hooks/useLateEntries';
import { ApplyLateEntriesDialog } from './ApplyLateEntriesDialog';
import { LateEntryRow } from './LateEntryRow';

interface LateEntryListProps {
  stationId: string;
  date?: string;
}

/** The open late entries of a station or of one day, for use in a card. Renders nothing without any. */
export function LateEntryList({
  stationId,
  date,
}: LateEntryListProps): ReactNode {
  const station = useStation(stationId);
  const query = useLateEntries({ stationId, date });
  return (
    <QueryBoundary query={query} skeleton={null}>
      {(lateEntries) =>
        station &&
        lateEntries.length > 0 && (
          <LateEntryRows
            station={station}
            lateEntries={lateEntries}
            showsScope={date === undefined}
          />
        )
      }
    </QueryBoundary>
  );
}

interface LateEntryRowsProps {
  station: Station;
  lateEntries: LateEntry[];
  showsScope: boolean;
}

export function LateEntryRows({
  station,
  lateEntries,
  showsScope,
}: LateEntryRowsProps): ReactNode {
  const { t } = useTranslation('sync');
  const canDecide = usePermission('manage_balances');
  const [entriesToApply, setEntriesToApply] = useState<LateEntry[] | null>(
    null,
  );
  const applyAllAction = {
    label: t('late.applyAll'),
    onPress: () => setEntriesToApply(lateEntries),
  };

  return (
    <Column>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('late.count', { count: lateEntries.length })}
        actions={canDecide && lateEntries.length > 1 ? [applyAllAction] : []}
      />
      <ExpandableRows>
        {lateEntries.map((lateEntry) => (
          <LateEntryRow
            key={lateEntry.event.id}
            lateEntry={lateEntry}
            station={station}
            showsScope={showsScope}
            onApply={() => setEntriesToApply([lateEntry])}
          />
        ))}
      </ExpandableRows>
      {entriesToApply && (
        <ApplyLateEntriesDialog
          stationId={station.id}
          lateEntries={entriesToApply}
          onClose={() => setEntriesToApply(null)}
        />
      )}
    </Column>
  );
}
