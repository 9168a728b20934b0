import type { IconName, Tone } from '@forecount/ui';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useCurrentStation } from '@/workspace/useStations';
import { useSyncStatus } from '@/workspace/useSyncStatus';

interface SyncSummary {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Describes the sync status in one line. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const station = useCurrentStation();
  const { isOnline, pendingCount, lastSyncAt, lastFailureCode } =
    useSyncStatus();
  const pendingSuffix =
    pendingCount > 0
      ? ` · ${t('syncStatus.pending', { count: pendingCount })}`
      : '';

  if (!isOnline) {
    return {
      label: t('syncStatus.offline') + pendingSuffix,
      icon: 'cloud-off-outline',
      tone: 'warning',
    };
  }
  if (lastFailureCode !== null) {
    return {
      label: t('syncStatus.failed') + pendingSuffix,
      icon: 'cloud-alert-outline',
      tone: 'warning',
    };
  }
  if (pendingCount > 0 || lastSyncAt === null) {
    return {
      label: t('syncStatus.syncing'),
      icon: 'cloud-sync-outline',
      tone: 'accent',
    };
  }
  const time = station
    ? formatTime(lastSyncAt, station.timezone)
    : dayjs(lastSyncAt).format('HH:mm');
  return {
    label: t('syncStatus.syncedAt', { time }),
    icon: 'cloud-check-outline',
    tone: 'positive',
  };
}
