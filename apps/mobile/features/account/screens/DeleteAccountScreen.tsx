import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  Skeleton,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { OfflineNotice } from '@/features/auth/components/OfflineNotice';
import { goBack } from '@/navigation/goBack';
import { useSession, useSessionManager } from '@/session/useSession';

import { DeleteOrganisationRow } from '../components/DeleteOrganisationRow';
import { TransferOwnershipRow } from '../components/TransferOwnershipRow';
import { TypedConfirmationSheet } from '../components/TypedConfirmationSheet';
import {
  type SolelyOwnedOrganisation,
  useSolelyOwnedOrganisations,
} from '../hooks/useSolelyOwnedOrganisations';
import { useUnsentCount } from '../hooks/useUnsentCount';

const MAX_WIDTH = 720;
const EFFECTS = [
  { key: 'identity', icon: 'account-off-outline' },
  { key: 'device', icon: 'cellphone-remove' },
  { key: 'records', icon: 'book-open-outline' },
] as const;

/** Outside the workspace, so it stays open when the user deletes their current organisation. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const sessionManager = useSessionManager();
  const solelyOwnedQuery = useSolelyOwnedOrganisations();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('deleteAccount.title')}
      subtitle={user.email ?? undefined}
      maxWidth={MAX_WIDTH}
      onBack={goBack}
    >
      <OfflineNotice />
      <UnsentEntryWarnings />
      <ListGroup title={t('deleteAccount.effects.title')}>
        {EFFECTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`deleteAccount.effects.${key}.title`)}
            subtitle={t(`deleteAccount.effects.${key}.message`)}
          />
        ))}
      </ListGroup>
      <QueryBoundary query={solelyOwnedQuery} skeleton={<Skeleton count={2} />}>
        {(organisations) => (
          <>
            {organisations.length > 0 && (
              <SoleOwnerActions organisations={organisations} />
            )}
            <Button
              variant="destructive"
              label={t('deleteAccount.action')}
              disabled={organisations.length > 0}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </QueryBoundary>
      {isConfirming && (
        <TypedConfirmationSheet
          title={t('deleteAccount.confirmTitle')}
          message={t('deleteAccount.confirmMessage')}
          expectedText={t('deleteAccount.confirmWord')}
          confirmLabel={t('deleteAccount.confirm')}
          onConfirm={() => sessionManager.deleteAccount()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function UnsentEntryWarnings(): ReactNode {
  const { t } = useTranslation('account');
  const { memberships } = useSession();
  const getUnsentCount = useUnsentCount();

  return memberships
    .filter(({ organisationId }) => getUnsentCount(organisationId) > 0)
    .map(({ organisationId, organisationName }) => (
      <Banner
        key={organisationId}
        tone="negative"
        title={t('deleteAccount.unsentTitle', {
          count: getUnsentCount(organisationId),
        })}
        message={t('deleteAccount.unsentMessage', { name: organisationName })}
      />
    ));
}

function SoleOwnerActions({
  organisations,
}: {
  organisations: SolelyOwnedOrganisation[];
}): ReactNode {
  const { t } = useTranslation('account');
  return (
    <>
      <Banner
        tone="warning"
        title={t('deleteAccount.soleOwnerTitle')}
        message={t('deleteAccount.soleOwnerMessage', {
          count: organisations.length,
        })}
      />
      {organisations.map(({ id, name, otherMembers }) => (
        <ListGroup key={id} title={name}>
          {otherMembers.length > 0 ? (
            <TransferOwnershipRow candidates={otherMembers} />
          ) : (
            <ListRow
              icon="account-arrow-right-outline"
              title={t('transfer.noCandidateTitle')}
              subtitle={t('transfer.noCandidateMessage')}
            />
          )}
          <DeleteOrganisationRow organisationId={id} name={name} />
        </ListGroup>
      ))}
    </>
  );
}
