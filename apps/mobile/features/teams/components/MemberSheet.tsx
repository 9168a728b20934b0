import type { Member } from '@forecount/api-client';
import type { Team } from '@forecount/domain';
import { Banner, FormSheet, getErrorMessage, useAppForm } from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OfflineNotice } from '@/features/auth/components/OfflineNotice';
import { useMember } from '@/workspace/useMember';
import { useStations } from '@/workspace/useStations';

import { useAssignmentSchema } from '../hooks/useAssignmentSchema';
import { useMemberName } from '../hooks/useMemberName';
import { useSyncedRequest } from '../hooks/useSyncedRequest';
import {
  type Assignment,
  getMembershipChanges,
  listAssignableTeams,
} from '../models/members';
import { AssignmentInput } from './AssignmentInput';
import { LastSyncRow } from './LastSyncRow';
import { RemoveMemberDialog } from './RemoveMemberDialog';

const NO_TEAM_ID = '';

interface MemberSheetProps {
  member: Member;
  teams: Team[];
  isLastOwner: boolean;
  onClose: () => void;
}

export function MemberSheet({
  member,
  teams,
  isLastOwner,
  onClose,
}: MemberSheetProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const isSelf = useMember().id === member.id;
  const stations = useStations({ includeArchived: true });
  const getMemberName = useMemberName();
  const assignmentSchema = useAssignmentSchema();
  const { sendRequest, errorMessage } = useSyncedRequest();
  const [isRemoving, setIsRemoving] = useState(false);
  const [defaultValues] = useState({
    assignment: { role: member.role, stationIds: member.stationIds },
    // member.teamId can name a deleted team.
    teamId: teams.find(({ id }) => id === member.teamId)?.id ?? NO_TEAM_ID,
  });
  const form = useAppForm({
    defaultValues,
    validators: {
      onDynamic: z.object({ assignment: assignmentSchema, teamId: z.string() }),
    },
    async onSubmit({ value }) {
      const changes = getMembershipChanges(member, {
        ...value.assignment,
        teamId: value.teamId || null,
      });
      const isSaved =
        Object.keys(changes).length === 0 ||
        (await sendRequest((apiClient) =>
          apiClient.updateMembership(member.id, changes),
        ));
      if (isSaved) {
        onClose();
      }
    },
  });
  const { assignment, teamId } = useSelector(
    form.store,
    (state) => state.values,
  );

  function changeAssignment(nextAssignment: Assignment): void {
    form.setFieldValue('assignment', nextAssignment);
    if (
      !listAssignableTeams(nextAssignment, teams).some(
        ({ id }) => id === teamId,
      )
    ) {
      form.setFieldValue('teamId', NO_TEAM_ID);
    }
  }

  const teamOptions = listAssignableTeams(assignment, teams).map((team) => ({
    value: team.id,
    label: team.name,
    description: stations.find(({ id }) => id === team.stationId)?.name,
  }));
  const removeAction = {
    label: t(isSelf ? 'leave.action' : 'remove.action'),
    onPress: () => setIsRemoving(true),
  };

  return (
    <FormSheet
      form={form}
      title={getMemberName(member)}
      subtitle={member.email ?? undefined}
      submitLabel={t('common:actions.save')}
      error={errorMessage}
      destructiveAction={isLastOwner ? undefined : removeAction}
      onClose={onClose}
    >
      <OfflineNotice />
      <form.AppField name="assignment">
        {(field) => (
          <AssignmentInput
            value={assignment}
            error={getErrorMessage(field.state.meta.errors)}
            isRoleLocked={isLastOwner}
            onChange={changeAssignment}
          />
        )}
      </form.AppField>
      {isLastOwner && (
        <Banner tone="secondary" title={t('members.lastOwner')} />
      )}
      {isSelf && assignment.role !== member.role && (
        <Banner tone="warning" title={t('members.selfDemotion')} />
      )}
      <form.AppField name="teamId">
        {(field) => (
          <field.SelectField
            label={t('fields.team')}
            options={[
              { value: NO_TEAM_ID, label: t('fields.noTeam') },
              ...teamOptions,
            ]}
          />
        )}
      </form.AppField>
      <LastSyncRow member={member} />
      {isRemoving && (
        <RemoveMemberDialog
          member={member}
          onRemoved={onClose}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
