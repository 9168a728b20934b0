import { ListGroup, ListRow } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutRow } from '@/features/sync/components/SignOutRow';

import { OrganisationSection } from './OrganisationSection';
import { ProfileRow } from './ProfileRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <>
      <OrganisationSection />
      <ListGroup title={t('title')}>
        <ProfileRow />
        <SignOutRow />
        <ListRow
          icon="account-remove-outline"
          title={t('deleteAccount.title')}
          destructive
          chevron
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
    </>
  );
}
