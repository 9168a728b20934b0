import { Banner, Button, submitForm, useAppForm } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useServerRequest } from '@/session/useServerRequest';
import { useSessionManager } from '@/session/useSession';

import { AuthLayout } from '../components/AuthLayout';
import { RemovalNotice } from '../components/RemovalNotice';

export function CreateOrganisationScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const fields = useFieldSchemas();
  const sessionManager = useSessionManager();
  const { sendRequest, errorMessage } = useServerRequest();
  const schema = z.object({ name: fields.name() });
  const form = useAppForm({
    defaultValues: { name: '' },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) =>
      sendRequest(async (apiClient) => {
        const { membership } = await apiClient.createOrganisation(
          schema.parse(value),
        );
        await sessionManager.addMembership(membership);
        router.replace('/stations');
      }),
  });

  return (
    <AuthLayout
      title={t('createOrganisation.title')}
      subtitle={t('createOrganisation.subtitle')}
    >
      <RemovalNotice />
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
        onPress={() => router.push('/invite')}
      />
      <Button
        variant="link"
        label={t('common:actions.signOut')}
        onPress={() => sessionManager.signOut()}
      />
    </AuthLayout>
  );
}
