import { ListRow, showToast } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionManager } from '@/session/useSession';

import { TypedConfirmationSheet } from './TypedConfirmationSheet';

interface DeleteOrganisationRowProps {
  organisationId: string;
  name: string;
}

export function DeleteOrganisationRow({
  organisationId,
  name,
}: DeleteOrganisationRowProps): ReactNode {
  const { t } = useTranslation('account');
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteOrganisation(): Promise<void> {
    await sessionManager.deleteOrganisation(organisationId);
    showToast(t('deleteOrganisation.done', { name }));
  }

  return (
    <>
      <ListRow
        icon="domain-remove"
        title={t('deleteOrganisation.action')}
        subtitle={t('deleteOrganisation.hint')}
        destructive
        chevron
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TypedConfirmationSheet
          title={t('deleteOrganisation.title', { name })}
          message={t('deleteOrganisation.message')}
          expectedText={name}
          confirmLabel={t('deleteOrganisation.confirm')}
          onConfirm={deleteOrganisation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
