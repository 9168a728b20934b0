import type { InvitePreview } from '@forecount/api-client';
import { Banner, Button, ListGroup, ListRow } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileRow } from '@/features/account/components/ProfileRow';
import { RoleRow } from '@/features/teams/components/RoleRow';
import { useServerRequest } from '@/session/useServerRequest';
import { useSession, useSessionManager } from '@/session/useSession';

export function InviteAcceptance({
  preview,
}: {
  preview: InvitePreview;
}): ReactNode {
  const { t } = useTranslation(['auth', 'teams']);
  const { user } = useSession();
  const sessionManager = useSessionManager();
  const { sendRequest, errorMessage } = useServerRequest();
  const { code, organisation, role, stations } = preview;

  function acceptInvite(): Promise<boolean> {
    return sendRequest(async (apiClient) => {
      const { membership } = await apiClient.acceptInvite(code);
      await sessionManager.addMembership(membership);
      router.dismissTo('/');
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="domain"
          title={organisation.name}
          subtitle={
            role === 'owner'
              ? t('teams:allStations')
              : stations.map(({ name }) => name).join(', ')
          }
        />
        <RoleRow role={role} />
        {user.name === null && <ProfileRow />}
      </ListGroup>
      {errorMessage && <Banner tone="negative" title={errorMessage} />}
      <Button label={t('invite.accept')} onPress={acceptInvite} />
    </>
  );
}
