import { Button, ListGroup, ListRow, IconTile } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow, useSyncStatus } from '@/workspace/useSyncStatus';

import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncSettingsSection(): ReactNode {
  const { t } = useTranslation('sync');
  const { pendingCount } = useSyncStatus();
  const { label, icon, tone } = useSyncSummary();
  const syncNow = useSyncNow();

  return (
    <ListGroup title={t('settings.title')}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        accessory={
          <Button
            variant="tinted"
            label={t('settings.syncNow')}
            onPress={syncNow}
          />
        }
      />
      <ListRow title={t('settings.pending')} trailing={String(pendingCount)} />
    </ListGroup>
  );
}
