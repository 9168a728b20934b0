import { Avatar, ListGroup, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionManager } from '@/session/useSession';
import { useMember, useOrganisationName } from '@/workspace/useMember';

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const sessionManager = useSessionManager();
  const { user } = useSession();
  const { role } = useMember();
  const organisationName = useOrganisationName();
  const name = user.name ?? t('common:members.unnamed');

  return (
    <ListGroup title={t('title')}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={user.email}
      />
      <ListRow
        icon="domain"
        title={organisationName}
        subtitle={t(`common:roles.${role}`)}
      />
      <ListRow
        icon="logout"
        title={t('common:actions.signOut')}
        destructive
        onPress={() => sessionManager.signOut()}
      />
    </ListGroup>
  );
}
