import type { Member } from '@forecount/api-client';
import { ConfirmDialog, showToast, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/features/auth/components/OfflineNotice';
import { useMember } from '@/workspace/useMember';

import { useMemberName } from '../hooks/useMemberName';
import { useSyncedRequest } from '../hooks/useSyncedRequest';
import { LastSyncRow } from './LastSyncRow';

interface RemoveMemberDialogProps {
  member: Member;
  onRemoved: () => void;
  onCancel: () => void;
}

export function RemoveMemberDialog({
  member,
  onRemoved,
  onCancel,
}: RemoveMemberDialogProps): ReactNode {
  const { t } = useTranslation('teams');
  const getMemberName = useMemberName();
  const isSelf = useMember().id === member.id;
  const { sendRequest, errorMessage } = useSyncedRequest();
  const name = getMemberName(member);
  const textKey = isSelf ? 'leave' : 'remove';

  async function removeMember(): Promise<void> {
    if (
      await sendRequest((apiClient) => apiClient.removeMembership(member.id))
    ) {
      onRemoved();
      showToast(t(`${textKey}.done`, { name }));
    }
  }

  return (
    <ConfirmDialog
      destructive
      title={t(`${textKey}.title`, { name })}
      message={
        <>
          <OfflineNotice />
          <Text tone="secondary">{t(`${textKey}.message`)}</Text>
          {!isSelf && (
            <>
              <LastSyncRow member={member} />
              <Text variant="small" tone="secondary">
                {t('remove.unsent')}
              </Text>
            </>
          )}
        </>
      }
      confirmLabel={t(`${textKey}.confirm`)}
      error={errorMessage}
      onConfirm={removeMember}
      onCancel={onCancel}
    />
  );
}
