import type { Member } from '@forecount/api-client';
import {
  canAccessStation,
  canManageMember,
  canReadMembership,
  idSchema,
  sortByKey,
  type Membership,
} from '@forecount/domain';
import { z } from 'zod';

import { assertRequest } from '../httpError';
import {
  assignmentSchema,
  changeMembership,
  validateAssignment,
} from '../members';
import type { MemberAccess } from '../ServerState';
import {
  organisationQuerySchema,
  type RouteContext,
  type Routes,
} from './route';

const changesSchema = z
  .strictObject({ ...assignmentSchema.shape, teamId: idSchema.nullable() })
  .partial();

function requireManagedMembership({
  state,
  pathId,
  requireUser,
}: RouteContext): MemberAccess & { target: Membership } {
  const userId = requireUser().id;
  const [target] = state
    .listAccess(userId)
    .flatMap(
      ({ organisation }) => organisation.getRecord('membership', pathId) ?? [],
    );
  assertRequest(target, 404, 'not_found');
  const access = state.requireAccess(
    target.organisationId,
    userId,
    'manage_members',
  );
  assertRequest(target.status === 'active', 404, 'not_found');
  assertRequest(canManageMember(access.member, target), 403, 'forbidden');
  return { ...access, target };
}

export const membershipRoutes: Routes = {
  'GET /memberships': ({ state, query, requireUser }) => {
    const userId = requireUser().id;
    const { organisationId } = organisationQuerySchema.parse(query);
    const { organisation, member } = state.requireAccess(
      organisationId,
      userId,
    );
    const members = organisation
      .listActiveMemberships()
      .filter((target) => canReadMembership(member, target))
      .map((target): Member => {
        const { name, email } = state.getUser(target.userId);
        const lastSyncAt =
          organisation.lastSyncTimesByUserId.get(target.userId) ?? null;
        return { ...target, name, email, lastSyncAt };
      });
    return { members: sortByKey(members, ({ name }) => name ?? '') };
  },

  'PATCH /memberships/{id}': (context) => {
    const { organisation, member, target } = requireManagedMembership(context);
    const requested = { ...target, ...changesSchema.parse(context.body) };
    assertRequest(
      requested.role === 'owner' || !organisation.isLastOwner(target.userId),
      409,
      'last_owner',
    );
    const assignment = validateAssignment({ organisation, member }, requested);

    const team = organisation.getRecord('team', requested.teamId ?? '');
    const isTeamAssignable =
      team?.deletedAt === null && canAccessStation(assignment, team.stationId);
    const isNewTeam =
      requested.teamId !== null && requested.teamId !== target.teamId;
    assertRequest(isTeamAssignable || !isNewTeam, 404, 'team_not_found');
    const teamId = isTeamAssignable ? requested.teamId : null;
    return {
      membership: changeMembership(
        context.state,
        { ...target, ...assignment, teamId },
        member.userId,
      ),
    };
  },

  'DELETE /memberships/{id}': (context) => {
    const { organisation, member, target } = requireManagedMembership(context);
    assertRequest(!organisation.isLastOwner(target.userId), 409, 'last_owner');
    changeMembership(
      context.state,
      { ...target, status: 'removed' },
      member.userId,
    );
  },
};
