import { Banner } from '@forecount/ui';
import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openDestination } from '@/navigation/openDestination';
import { useSyncStatus } from '@/workspace/useSyncStatus';

import { useIsPushDelayed } from '../hooks/useIsPushDelayed';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { RestoreNotice } from './RestoreNotice';
import { SyncNotices } from './SyncNotices';

/** Renders nothing during a healthy sync, so that a save does not shift the layout. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const route = useRoute();
  const { label, icon, tone } = useSyncSummary();
  const isPushDelayed = useIsPushDelayed();
  const {
    failedCount,
    isClockWrong,
    wasServerRestored,
    downloadProgress,
    lastSyncAt,
  } = useSyncStatus();

  return (
    <>
      {(tone === 'warning' || isPushDelayed) && (
        <Banner testID="sync-banner" title={label} icon={icon} tone={tone} />
      )}
      {lastSyncAt !== null && downloadProgress !== null && (
        <Banner
          icon="cloud-download-outline"
          title={t('download.update', {
            percent: Math.floor(downloadProgress * 100),
          })}
          message={t('download.updateMessage')}
        />
      )}
      {failedCount > 0 && route.name !== 'settings' && (
        <Banner
          tone="negative"
          title={t('failed.banner', { count: failedCount })}
          actions={[
            {
              label: t('failed.review'),
              onPress: () => openDestination('/settings'),
            },
          ]}
        />
      )}
      {isClockWrong && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('clock.title')}
          message={t('clock.message')}
        />
      )}
      {wasServerRestored && <RestoreNotice />}
      <SyncNotices />
    </>
  );
}
