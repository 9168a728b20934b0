import type { Member } from '@forecount/api-client';
import { ConfirmDialog, ListRow, OptionPicker, showToast } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName } from '@/features/teams/hooks/useMemberName';
import { joinLabels } from '@/formatting/joinLabels';
import { useServerRequest } from '@/session/useServerRequest';

export function TransferOwnershipRow({
  candidates,
}: {
  candidates: Member[];
}): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const getMemberName = useMemberName();
  const [isChoosing, setIsChoosing] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = candidates.find(({ id }) => id === selectedId);

  return (
    <>
      <ListRow
        icon="account-arrow-right-outline"
        title={t('transfer.action')}
        subtitle={t('transfer.hint')}
        chevron
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionPicker
          title={t('transfer.choose')}
          options={candidates.map((member) => ({
            value: member.id,
            label: getMemberName(member),
            description: joinLabels(
              t(`common:roles.${member.role}`),
              member.email,
            ),
          }))}
          value={null}
          onChange={setSelectedId}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {selectedMember && (
        <TransferDialog
          member={selectedMember}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

interface TransferDialogProps {
  member: Member;
  onClose: () => void;
}

function TransferDialog({ member, onClose }: TransferDialogProps): ReactNode {
  const { t } = useTranslation('account');
  const getMemberName = useMemberName();
  const { sendRequest, errorMessage } = useServerRequest();
  const name = getMemberName(member);

  function transferOwnership(): Promise<boolean> {
    return sendRequest(async (apiClient) => {
      await apiClient.updateMembership(member.id, { role: 'owner' });
      onClose();
      showToast(t('transfer.done', { name }));
    });
  }

  return (
    <ConfirmDialog
      title={t('transfer.title', { name })}
      message={t('transfer.message')}
      confirmLabel={t('transfer.confirm')}
      error={errorMessage}
      onConfirm={transferOwnership}
      onCancel={onClose}
    />
  );
}
