import { ListGroup, ListRow } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutRow } from '@/features/sync/components/SignOutRow';

import { useOpenPrivacyPolicy } from '../hooks/useOpenPrivacyPolicy';
import { OrganisationSection } from './OrganisationSection';
import { ProfileRow } from './ProfileRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation('account');
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <>
      <OrganisationSection />
      <ListGroup title={t('title')}>
        <ProfileRow />
        {openPrivacyPolicy && (
          <ListRow
            icon="shield-lock-outline"
            title={t('privacyPolicy.title')}
            chevron
            onPress={openPrivacyPolicy}
          />
        )}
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
