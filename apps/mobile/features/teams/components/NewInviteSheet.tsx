import type { Invite } from '@forecount/api-client';
import {
  FormSheet,
  getErrorMessage,
  submitForm,
  useAppForm,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OfflineNotice } from '@/features/auth/components/OfflineNotice';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useCurrentStation } from '@/workspace/useStations';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { useAssignmentSchema } from '../hooks/useAssignmentSchema';
import { useSyncedRequest } from '../hooks/useSyncedRequest';
import type { Assignment } from '../models/members';
import { AssignmentInput } from './AssignmentInput';

interface NewInviteSheetProps {
  onCreated: (invite: Invite) => void;
  onClose: () => void;
}

export function NewInviteSheet({
  onCreated,
  onClose,
}: NewInviteSheetProps): ReactNode {
  const { t } = useTranslation('teams');
  const { organisationId } = useWorkspace();
  const station = useCurrentStation();
  const fields = useFieldSchemas();
  const assignmentSchema = useAssignmentSchema();
  const { sendRequest, errorMessage } = useSyncedRequest();
  const [initialAssignment] = useState<Assignment>({
    role: 'clerk',
    stationIds: station ? [station.id] : [],
  });
  const schema = z.object({
    assignment: assignmentSchema,
    email: fields.optional(z.email(t('invites.invalidEmail'))),
  });
  const form = useAppForm({
    defaultValues: { assignment: initialAssignment, email: '' },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) =>
      sendRequest(async (apiClient) => {
        const { assignment, email } = schema.parse(value);
        onCreated(
          await apiClient.createInvite({
            organisationId,
            email,
            ...assignment,
          }),
        );
      }),
  });

  return (
    <FormSheet
      form={form}
      title={t('invites.add')}
      subtitle={t('invites.addHint')}
      submitLabel={t('invites.create')}
      error={errorMessage}
      onClose={onClose}
    >
      <OfflineNotice />
      <form.AppField name="assignment">
        {(field) => (
          <AssignmentInput
            value={field.state.value}
            error={getErrorMessage(field.state.meta.errors)}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            label={t('invites.email')}
            hint={t('invites.emailHint')}
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
