import { listFailedEntries } from '@forecount/offline-store';
import {
  Button,
  IconTile,
  KeyValueRow,
  ListGroup,
  ListRow,
  Text,
  useWidthClass,
} from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/ExpandableRows';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/formatting/useFormatters';
import { usePermission } from '@/workspace/useMember';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useSyncNow, useSyncStatus } from '@/workspace/useSyncStatus';

import { useDisplayTimezone } from '../hooks/useDisplayTimezone';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { FailedEntryRow } from './FailedEntryRow';

export function SyncSettingsSection(): ReactNode {
  return (
    <>
      <SyncStatusCard />
      <FailedEntriesCard />
    </>
  );
}

function SyncStatusCard(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const timezone = useDisplayTimezone();
  const { isOnline, pendingCount, lastSyncAt } = useSyncStatus();
  const { label, icon, tone } = useSyncSummary();
  const syncNow = useSyncNow();
  const isCompact = useWidthClass() === 'compact';
  const syncButton = (
    <Button variant="tinted" label={t('settings.syncNow')} onPress={syncNow} />
  );

  return (
    <ListGroup title={t('settings.title')}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        accessory={!isCompact && syncButton}
      >
        {tone === 'warning' && (
          <Text variant="small" tone="secondary">
            {t(isOnline ? 'settings.failureHint' : 'settings.offlineHint')}
          </Text>
        )}
        {isCompact && syncButton}
      </ListRow>
      <KeyValueRow
        padded
        testID="pending-count"
        label={t('settings.pending')}
        value={String(pendingCount)}
      />
      <KeyValueRow
        padded
        label={t('settings.lastSync')}
        value={
          lastSyncAt === null
            ? t('settings.never')
            : formatDateTime(lastSyncAt, timezone)
        }
      />
    </ListGroup>
  );
}

function FailedEntriesCard(): ReactNode {
  const { t } = useTranslation('sync');
  const canApplyLateEntries = usePermission('manage_balances');
  const query = useStoreQuery({
    queryKey: ['failedEntries'],
    topics: ['syncOp', 'station', 'product', 'balance'],
    read: listFailedEntries,
  });
  const lateEntriesAction = {
    label: t('late.title'),
    onPress: () => router.push('/late-entries'),
  };
  const hasLateEntries = query.data?.some(
    ({ code }) => code === 'balance_closed',
  );

  return (
    <QueryBoundary query={query} skeleton={null}>
      {(failedEntries) =>
        failedEntries.length > 0 && (
          <ListGroup
            title={t('failed.title')}
            action={
              canApplyLateEntries && hasLateEntries
                ? lateEntriesAction
                : undefined
            }
          >
            <ExpandableRows>
              {failedEntries.map((failedEntry) => (
                <FailedEntryRow
                  key={failedEntry.id}
                  failedEntry={failedEntry}
                />
              ))}
            </ExpandableRows>
          </ListGroup>
        )
      }
    </QueryBoundary>
  );
}
