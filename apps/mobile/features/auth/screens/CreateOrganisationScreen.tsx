import { Banner, Button, Row, submitForm, useAppForm } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useServerRequest } from '@/session/useServerRequest';
import { useSession, useSessionManager } from '@/session/useSession';

import { AuthLayout } from '../components/AuthLayout';
import { OfflineNotice } from '../components/OfflineNotice';
import { RemovalNotice } from '../components/RemovalNotice';
import { useCreateOrganisation } from '../hooks/useCreateOrganisation';
import { openInvite } from '../inviteRoutes';

export function CreateOrganisationScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'account', 'common']);
  const fields = useFieldSchemas();
  const sessionManager = useSessionManager();
  const { pendingInvites } = useSession();
  const createOrganisation = useCreateOrganisation();
  const { sendRequest, errorMessage } = useServerRequest();
  const schema = z.object({ name: fields.name() });
  const form = useAppForm({
    defaultValues: { name: '' },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) =>
      sendRequest((apiClient) =>
        createOrganisation(apiClient, schema.parse(value).name),
      ),
  });

  return (
    <AuthLayout
      title={t('createOrganisation.title')}
      subtitle={t('createOrganisation.subtitle')}
    >
      <RemovalNotice />
      <OfflineNotice />
      {pendingInvites.map(({ code, organisation }) => (
        <Banner
          key={code}
          icon="email-outline"
          title={t('invite.pending', { name: organisation.name })}
          actions={[
            { label: t('invite.view'), onPress: () => openInvite(code) },
          ]}
        />
      ))}
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('createOrganisation.name')}
            autoCapitalize="words"
            autoComplete="organization"
            returnKeyType="done"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      {errorMessage && <Banner tone="negative" title={errorMessage} />}
      <form.AppForm>
        <form.SubmitButton label={t('createOrganisation.submit')} />
      </form.AppForm>
      <Button
        variant="secondary"
        label={t('createOrganisation.haveInvite')}
        onPress={() => openInvite()}
      />
      <Row justify="space-between" wrap>
        <Button
          variant="link"
          label={t('common:actions.signOut')}
          onPress={() => sessionManager.signOut()}
        />
        <Button
          variant="link"
          label={t('account:deleteAccount.title')}
          onPress={() => router.navigate('/delete-account')}
        />
      </Row>
    </AuthLayout>
  );
}
