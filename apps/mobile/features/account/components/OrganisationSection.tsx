import type { ApiClient } from '@forecount/api-client';
import { ListGroup, ListRow } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateOrganisation } from '@/features/auth/hooks/useCreateOrganisation';
import { openInvite } from '@/features/auth/inviteRoutes';
import { useSession } from '@/session/useSession';
import {
  useMember,
  useOrganisationName,
  usePermission,
} from '@/workspace/useMember';
import { useSyncNow } from '@/workspace/useSyncStatus';

import { NameSheet } from './NameSheet';
import { OrganisationSwitcherSheet } from './OrganisationSwitcherSheet';

export function OrganisationSection(): ReactNode {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { memberships, pendingInvites } = useSession();
  const { organisationId, role } = useMember();
  const organisationName = useOrganisationName();
  const canRename = usePermission('manage_stations');
  const createOrganisation = useCreateOrganisation();
  const syncNow = useSyncNow();
  const [sheet, setSheet] = useState<'rename' | 'switch' | 'create' | null>(
    null,
  );
  const closeSheet = (): void => setSheet(null);

  async function renameOrganisation(
    apiClient: ApiClient,
    name: string,
  ): Promise<void> {
    await apiClient.renameOrganisation(organisationId, { name });
    await syncNow();
  }

  return (
    <>
      <ListGroup title={t('organisation.title')}>
        <ListRow
          icon="domain"
          title={organisationName}
          subtitle={t(`common:roles.${role}`)}
          chevron={canRename}
          onPress={canRename ? () => setSheet('rename') : undefined}
        />
        {memberships.length > 1 && (
          <ListRow
            icon="swap-horizontal"
            title={t('organisation.switch')}
            chevron
            onPress={() => setSheet('switch')}
          />
        )}
        {pendingInvites.map((invite) => (
          <ListRow
            key={invite.code}
            icon="email-outline"
            title={t('auth:invite.pending', { name: invite.organisation.name })}
            subtitle={t(`common:roles.${invite.role}`)}
            chevron
            onPress={() => openInvite(invite.code)}
          />
        ))}
        <ListRow
          icon="ticket-confirmation-outline"
          title={t('organisation.join')}
          chevron
          onPress={() => openInvite()}
        />
        <ListRow
          icon="domain-plus"
          title={t('organisation.create')}
          chevron
          onPress={() => setSheet('create')}
        />
      </ListGroup>
      {sheet === 'switch' && <OrganisationSwitcherSheet onClose={closeSheet} />}
      {sheet === 'rename' && (
        <NameSheet
          title={t('organisation.rename')}
          label={t('auth:createOrganisation.name')}
          autoComplete="organization"
          initialName={organisationName}
          saveName={renameOrganisation}
          onClose={closeSheet}
        />
      )}
      {sheet === 'create' && (
        <NameSheet
          title={t('organisation.create')}
          label={t('auth:createOrganisation.name')}
          hint={t('auth:createOrganisation.subtitle')}
          autoComplete="organization"
          submitLabel={t('auth:createOrganisation.submit')}
          saveName={createOrganisation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
