import type { MembershipChanges } from '@forecount/api-client';
import {
  canAccessStation,
  type Membership,
  type Team,
} from '@forecount/domain';

export type Assignment = Pick<Membership, 'role' | 'stationIds'>;
type MemberRole = Pick<Membership, 'id' | 'role'>;
type EditableMembership = Pick<Membership, 'role' | 'stationIds' | 'teamId'>;

export function isLastOwner(
  member: MemberRole,
  members: readonly MemberRole[],
): boolean {
  return (
    member.role === 'owner' &&
    !members.some(({ id, role }) => role === 'owner' && id !== member.id)
  );
}

export function listAssignableTeams(
  assignment: Assignment,
  teams: readonly Team[],
): Team[] {
  return teams.filter((team) => canAccessStation(assignment, team.stationId));
}

/** Returns only the edited fields, so that another user's change to the other fields is kept. */
export function getMembershipChanges(
  initial: EditableMembership,
  edited: EditableMembership,
): MembershipChanges {
  const changes: MembershipChanges = {};
  const hasSameStations =
    edited.stationIds.length === initial.stationIds.length &&
    edited.stationIds.every((id) => initial.stationIds.includes(id));
  if (edited.role !== initial.role) {
    changes.role = edited.role;
  }
  if (!hasSameStations) {
    changes.stationIds = edited.stationIds;
  }
  if (edited.teamId !== initial.teamId) {
    changes.teamId = edited.teamId;
  }
  return changes;
}

/** Lists the membership updates that change a team's members from initialIds to editedIds. */
export function listTeamAssignments(
  teamId: string,
  initialIds: readonly string[],
  editedIds: readonly string[],
): Pick<Membership, 'id' | 'teamId'>[] {
  const addedIds = editedIds.filter((id) => !initialIds.includes(id));
  const removedIds = initialIds.filter((id) => !editedIds.includes(id));
  return [
    ...addedIds.map((id) => ({ id, teamId })),
    ...removedIds.map((id) => ({ id, teamId: null })),
  ];
}
