import type { ApiClient } from '@forecount/api-client';
import { FormSheet, submitForm, useAppForm } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OfflineNotice } from '@/features/auth/components/OfflineNotice';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useServerRequest } from '@/session/useServerRequest';

interface NameSheetProps {
  title: string;
  label: string;
  hint?: string;
  initialName?: string;
  submitLabel?: string;
  autoComplete: 'name' | 'organization';
  saveName: (apiClient: ApiClient, name: string) => Promise<void>;
  onClose: () => void;
}

/** Edits a name that the server stores. */
export function NameSheet({
  title,
  initialName = '',
  submitLabel,
  saveName,
  onClose,
  ...fieldProps
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const { sendRequest, errorMessage } = useServerRequest();
  const [defaultValues] = useState({ name: initialName });
  const schema = z.object({ name: fields.name() });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const { name } = schema.parse(value);
      if (await sendRequest((apiClient) => saveName(apiClient, name))) {
        onClose();
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={submitLabel ?? t('actions.save')}
      error={errorMessage}
      onClose={onClose}
    >
      <OfflineNotice />
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            {...fieldProps}
            autoCapitalize="words"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
