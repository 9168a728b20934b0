import { Banner, Button, useTheme } from '@forecount/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useOpenPrivacyPolicy } from '@/features/account/hooks/useOpenPrivacyPolicy';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { CredentialRequest } from '@/services/credentials';
import { useServices } from '@/services/ServicesContext';
import { useSessionManager, useSessionState } from '@/session/useSession';

import { AuthLayout } from '../components/AuthLayout';
import { LanguageToggle } from '../components/LanguageToggle';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'account']);
  const { colors, sizes } = useTheme();
  const { SignInButtons } = useServices();
  const sessionManager = useSessionManager();
  const endCode = useSessionState((state) => state.stored.endCode);
  const getErrorMessage = useErrorMessage();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const {
    mutate: signIn,
    isPending,
    error,
  } = useMutation({
    async mutationFn(requestCredential: CredentialRequest) {
      const credential = await requestCredential();
      if (credential) {
        await sessionManager.signIn(credential);
      }
    },
  });

  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {endCode === 'unauthorized' && !error && (
        <Banner
          tone="warning"
          title={t('signIn.expiredTitle')}
          message={t('signIn.expiredMessage')}
        />
      )}
      {endCode === 'account_deleted' && !error && (
        <Banner
          title={t('signIn.deletedTitle')}
          message={t('signIn.deletedMessage')}
        />
      )}
      {error && (
        <Banner
          tone="negative"
          title={t('signIn.failed')}
          message={getErrorMessage(error, t('signIn.providerFailed'))}
        />
      )}
      <SignInButtons disabled={isPending} onSignIn={signIn} />
      {isPending ? (
        <ActivityIndicator
          aria-label={t('signIn.inProgress')}
          color={colors.accent}
          style={{ height: sizes.touchTarget }}
        />
      ) : (
        <LanguageToggle />
      )}
      {openPrivacyPolicy && (
        <Button
          variant="link"
          label={t('account:privacyPolicy.title')}
          onPress={openPrivacyPolicy}
        />
      )}
    </AuthLayout>
  );
}
