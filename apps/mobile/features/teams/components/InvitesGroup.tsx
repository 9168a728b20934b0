import type { OpenInvite } from '@forecount/api-client';
import { Badge, ListGroup, ListRow, Skeleton, Text } from '@forecount/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useInstantFormatter } from '../hooks/useInstantFormatter';
import { useStationNames } from '../hooks/useStationNames';

interface InvitesGroupProps {
  query: UseQueryResult<OpenInvite[]>;
  onOpen: (invite: OpenInvite) => void;
  onAdd: () => void;
}

export function InvitesGroup({
  query,
  onOpen,
  onAdd,
}: InvitesGroupProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const getErrorMessage = useErrorMessage();

  return (
    <ListGroup title={t('invites.title')}>
      {query.isPending && <Skeleton variant="plain" count={1} />}
      {query.isLoadingError && (
        <ListRow
          icon="refresh"
          title={t('common:actions.retry')}
          subtitle={getErrorMessage(query.error)}
          onPress={() => query.refetch()}
        />
      )}
      {query.data?.length === 0 && (
        <ListRow
          icon="account-plus-outline"
          title={t('invites.empty')}
          subtitle={t('invites.emptyHint')}
          chevron
          onPress={onAdd}
        />
      )}
      {query.data?.map((invite) => (
        <InviteRow
          key={invite.id}
          invite={invite}
          onPress={() => onOpen(invite)}
        />
      ))}
    </ListGroup>
  );
}

interface InviteRowProps {
  invite: OpenInvite;
  onPress: () => void;
}

function InviteRow({ invite, onPress }: InviteRowProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const getStationNames = useStationNames(1);
  const formatInstant = useInstantFormatter();
  const title = `${t(`common:roles.${invite.role}`)} · ${getStationNames(invite)}`;
  const expiryText = t('invites.expiresAt', {
    time: formatInstant(invite.expiresAt),
  });

  return (
    <ListRow
      aria-label={[title, invite.email, invite.code, expiryText]
        .filter(Boolean)
        .join(', ')}
      title={title}
      subtitle={
        <>
          {invite.email !== null && (
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {invite.email}
            </Text>
          )}
          <Text variant="caption" tone="secondary" tabular>
            {expiryText}
          </Text>
        </>
      }
      trailing={
        invite.code !== null && <Badge label={invite.code} tone="accent" />
      }
      chevron
      onPress={onPress}
    />
  );
}
