import { Column, Skeleton, StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow, useSyncStatus } from '@/workspace/useSyncStatus';

/** Replaces a screen's content until the first download is complete. */
export function FirstSyncState(): ReactNode {
  const { t } = useTranslation();
  const { isOnline, lastFailureCode } = useSyncStatus();
  const syncNow = useSyncNow();

  if (isOnline && lastFailureCode === null) {
    return (
      <Column testID="first-sync">
        <Skeleton />
      </Column>
    );
  }
  return (
    <StateMessage
      icon="cloud-off-outline"
      title={t('states.firstSync.title')}
      message={t('states.firstSync.message')}
      onRetry={syncNow}
    />
  );
}
