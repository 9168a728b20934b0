import type { OpenInvite } from '@forecount/api-client';
import {
  Banner,
  Button,
  ConfirmDialog,
  DividedRows,
  KeyValueRow,
  Sheet,
  showToast,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerRequest } from '@/session/useServerRequest';
import { useUserName } from '@/workspace/useUserName';

import { useInstantFormatter } from '../hooks/useInstantFormatter';
import { useStationNames } from '../hooks/useStationNames';
import { InviteCode } from './InviteCode';

interface InviteSheetProps {
  organisationId: string;
  invite: OpenInvite;
  onClose: () => void;
}

export function InviteSheet({
  organisationId,
  invite,
  onClose,
}: InviteSheetProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const getStationNames = useStationNames();
  const getUserName = useUserName();
  const formatInstant = useInstantFormatter();
  const { sendRequest, errorMessage, clearError } = useServerRequest();
  const [isRevoking, setIsRevoking] = useState(false);

  async function revokeInvite(): Promise<void> {
    if (
      await sendRequest((apiClient) =>
        apiClient.revokeInvite({ organisationId, id: invite.id }),
      )
    ) {
      onClose();
      showToast(t('revoke.done'));
    }
  }

  function cancelRevocation(): void {
    setIsRevoking(false);
    clearError();
  }

  return (
    <Sheet
      title={t('invites.codeTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('revoke.action')}
            onPress={() => setIsRevoking(true)}
          />
          <Button
            variant="secondary"
            label={t('common:actions.done')}
            onPress={onClose}
          />
        </>
      }
    >
      {invite.code === null ? (
        <Banner
          tone="secondary"
          icon="eye-off-outline"
          title={t('invites.hiddenCode', {
            name: getUserName(invite.createdBy),
          })}
        />
      ) : (
        <InviteCode code={invite.code} role={invite.role} />
      )}
      <DividedRows>
        <KeyValueRow
          padded
          label={t('fields.role')}
          value={t(`common:roles.${invite.role}`)}
        />
        <KeyValueRow
          padded
          label={t('fields.stations')}
          value={getStationNames(invite)}
        />
        {invite.email !== null && (
          <KeyValueRow padded label={t('fields.email')} value={invite.email} />
        )}
        <KeyValueRow
          padded
          label={t('invites.validUntil')}
          value={formatInstant(invite.expiresAt)}
        />
      </DividedRows>
      {isRevoking && (
        <ConfirmDialog
          destructive
          title={t('revoke.title')}
          message={t('revoke.message')}
          confirmLabel={t('revoke.confirm')}
          error={errorMessage}
          onConfirm={revokeInvite}
          onCancel={cancelRevocation}
        />
      )}
    </Sheet>
  );
}
