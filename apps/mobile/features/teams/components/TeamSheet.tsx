import type { Member } from '@forecount/api-client';
import {
  canAccessStation,
  canManageMember,
  createId,
  findByName,
  type Team,
} from '@forecount/domain';
import { FormSheet, type Option, useAppForm } from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteEntryDialog } from '@/components/DeleteEntryDialog';
import { joinLabels } from '@/formatting/joinLabels';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useIsOnline } from '@/session/useIsOnline';
import { useMember } from '@/workspace/useMember';
import { useSaveEdits } from '@/workspace/useSaveEdits';
import { useStation, useStations } from '@/workspace/useStations';

import { useMemberName } from '../hooks/useMemberName';
import { useSyncedRequest } from '../hooks/useSyncedRequest';
import { listTeamAssignments } from '../models/members';

interface TeamSheetProps {
  /** As it was when the sheet opened. Undefined for a new team. */
  team: Team | undefined;
  initialStationId: string;
  teams: Team[];
  members: Member[];
  onClose: () => void;
}

export function TeamSheet({
  team,
  initialStationId,
  teams,
  members,
  onClose,
}: TeamSheetProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const ownMembership = useMember();
  const stations = useStations();
  const isOnline = useIsOnline();
  const fields = useFieldSchemas();
  const getMemberName = useMemberName();
  const { saveEdits, errorMessage: saveError } = useSaveEdits();
  const { sendRequest, errorMessage: assignmentError } = useSyncedRequest();
  const [isDeleting, setIsDeleting] = useState(false);
  const [recordId] = useState(() => team?.id ?? createId());
  const [defaultValues] = useState({
    name: team?.name ?? '',
    stationId: initialStationId,
    memberIds: members
      .filter(({ teamId }) => teamId === recordId)
      .map(({ id }) => id),
  });
  // Also set for a new team that was saved before assigning its members failed.
  const savedTeam = teams.find(({ id }) => id === recordId) ?? team;

  function isNameAvailable({
    name,
    stationId,
  }: Pick<Team, 'name' | 'stationId'>): boolean {
    const otherTeams = teams.filter(
      (other) => other.stationId === stationId && other.id !== recordId,
    );
    return name === team?.name || !findByName(otherTeams, name);
  }

  async function saveTeam(
    payload: Pick<Team, 'name' | 'stationId'>,
  ): Promise<boolean> {
    return (
      payload.name === savedTeam?.name ||
      saveEdits([{ entity: 'team', op: 'upsert', recordId, payload }])
    );
  }

  async function assignMembers(memberIds: string[]): Promise<boolean> {
    const assignments = listTeamAssignments(
      recordId,
      defaultValues.memberIds,
      memberIds,
    );
    return (
      assignments.length === 0 ||
      sendRequest(async (apiClient) => {
        for (const { id, teamId } of assignments) {
          await apiClient.updateMembership(id, { teamId });
        }
      })
    );
  }

  function createMemberOption(member: Member): Option {
    const currentTeam = teams.find(({ id }) => id === member.teamId);
    return {
      value: member.id,
      label: getMemberName(member),
      description: joinLabels(
        t(`common:roles.${member.role}`),
        currentTeam?.name,
      ),
      disabled: !canManageMember(ownMembership, member),
    };
  }

  const schema = z
    .object({
      name: fields.name(),
      stationId: z.string(),
      memberIds: z.array(z.string()),
    })
    .refine(isNameAvailable, {
      path: ['name'],
      error: t('teams.duplicateName'),
    });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    async onSubmit({ value, formApi }) {
      const { memberIds, ...payload } = schema.parse(value);
      // Saving an untouched name would undo a rename on another device.
      const isTeamSaved =
        formApi.getFieldMeta('name')?.isPristine || (await saveTeam(payload));
      if (isTeamSaved && (await assignMembers(memberIds))) {
        onClose();
      }
    },
  });
  const stationId = useSelector(form.store, (state) => state.values.stationId);
  const station = useStation(stationId);
  const canChooseStation = !savedTeam && stations.length > 1;

  return (
    <FormSheet
      form={form}
      title={t(team ? 'teams.edit' : 'teams.add')}
      subtitle={canChooseStation ? undefined : station?.name}
      submitLabel={t('common:actions.save')}
      error={
        saveError ??
        (assignmentError &&
          t('teams.assignmentFailed', { reason: assignmentError }))
      }
      destructiveAction={
        team && { label: t('teams.delete'), onPress: () => setIsDeleting(true) }
      }
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('teams.name')}
            placeholder={t('teams.namePlaceholder')}
            autoFocus={!team}
            returnKeyType="done"
          />
        )}
      </form.AppField>
      {canChooseStation && (
        <form.AppField
          name="stationId"
          listeners={{ onChange: () => form.setFieldValue('memberIds', []) }}
        >
          {(field) => (
            <field.SelectField
              label={t('fields.station')}
              options={stations.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="memberIds">
        {(field) => (
          <field.MultiSelectField
            label={t('sections.members')}
            hint={t(isOnline ? 'teams.membersHint' : 'teams.membersOffline')}
            disabled={!isOnline}
            options={members
              .filter((member) => canAccessStation(member, stationId))
              .map(createMemberOption)}
          />
        )}
      </form.AppField>
      {team && isDeleting && (
        <DeleteEntryDialog
          entity="team"
          record={team}
          title={t('teams.deleteTitle', { name: team.name })}
          message={t('teams.deleteMessage')}
          onDeleted={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
