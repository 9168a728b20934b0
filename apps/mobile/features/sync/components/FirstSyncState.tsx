import {
  Card,
  Column,
  ProgressBar,
  Row,
  Skeleton,
  StateMessage,
  Text,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow, useSyncStatus } from '@/workspace/useSyncStatus';

/** Replaces a screen's content until the first download is complete. */
export function FirstSyncState(): ReactNode {
  const { t } = useTranslation(['common', 'sync']);
  const { isOnline, lastFailureCode, downloadProgress } = useSyncStatus();
  const syncNow = useSyncNow();
  const ratio = downloadProgress ?? 0;

  if (isOnline && lastFailureCode === null) {
    return (
      <Column testID="first-sync" gap="lg">
        <Card gap="sm">
          <Row gap="md" justify="space-between">
            <Text variant="bodyStrong">{t('sync:download.first')}</Text>
            <Text variant="smallStrong" tone="secondary" tabular>
              {t('sync:download.percent', { percent: Math.floor(ratio * 100) })}
            </Text>
          </Row>
          <ProgressBar label={t('sync:download.first')} ratio={ratio} />
          <Text variant="small" tone="secondary">
            {t('sync:download.firstMessage')}
          </Text>
        </Card>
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
