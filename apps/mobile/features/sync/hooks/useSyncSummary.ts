import type { IconName } from '@forecount/ui';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useSyncStatus } from '@/workspace/useSyncStatus';

import { useDisplayTimezone } from './useDisplayTimezone';
import { useIsPushDelayed } from './useIsPushDelayed';

interface SyncSummary {
  label: string;
  icon: IconName;
  tone: 'warning' | 'accent' | 'positive';
}

/** Describes the sync status in one line. It does not change for a save that is sent at once. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const timezone = useDisplayTimezone();
  const { isOnline, pendingCount, lastSyncAt, lastFailureCode } =
    useSyncStatus();
  const isPushDelayed = useIsPushDelayed();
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
  if (isPushDelayed || lastSyncAt === null) {
    return {
      label: t('syncStatus.syncing') + pendingSuffix,
      icon: 'cloud-sync-outline',
      tone: 'accent',
    };
  }
  const time = formatTime(lastSyncAt, timezone);
  return {
    label: t('syncStatus.syncedAt', { time }),
    icon: 'cloud-check-outline',
    tone: 'positive',
  };
}
