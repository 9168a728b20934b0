import type { Member } from '@forecount/api-client';
import { ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstantFormatter } from '../hooks/useInstantFormatter';

export function LastSyncRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('teams');
  const formatInstant = useInstantFormatter();
  return (
    <ListRow
      icon="cloud-sync-outline"
      title={t('members.lastSync')}
      subtitle={
        member.lastSyncAt
          ? formatInstant(member.lastSyncAt)
          : t('members.neverSynced')
      }
    />
  );
}
