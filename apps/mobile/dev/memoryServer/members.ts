import {
  canManageMember,
  idSchema,
  ROLES,
  type Membership,
} from '@forecount/domain';
import { z } from 'zod';

import { assertRequest } from './httpError';
import { listOpenInvites } from './invites';
import type { Assignment } from './MemoryOrganisation';
import type { MemberAccess, ServerState } from './ServerState';

export const assignmentSchema = z.object({
  role: z.enum(ROLES),
  stationIds: z.array(idSchema),
});

/** Checks that the member may grant the assignment, and returns it as it is stored. */
export function validateAssignment(
  { organisation, member }: MemberAccess,
  { role, stationIds }: Assignment,
): Assignment {
  assertRequest(
    canManageMember(member, { role, stationIds }),
    403,
    'forbidden',
  );
  if (role === 'owner') {
    return { role, stationIds: [] };
  }
  assertRequest(stationIds.length > 0, 400, 'invalid_request');
  const hasStations = stationIds.every((id) =>
    organisation.getRecord('station', id),
  );
  assertRequest(hasStations, 404, 'station_not_found');
  return { role, stationIds: [...new Set(stationIds)] };
}

/** Stores membership, and revokes the invites that could undo its change. */
export function changeMembership(
  state: ServerState,
  membership: Membership,
  authorId: string,
): Membership {
  const { organisationId, userId } = membership;
  const { email } = state.getUser(userId);
  const isRemoved = membership.status === 'removed';
  for (const invite of listOpenInvites(state)) {
    const isOutdated =
      invite.createdBy === userId
        ? isRemoved || !canManageMember(membership, invite)
        : isRemoved && email !== null && invite.email === email;
    invite.isRevoked = invite.organisationId === organisationId && isOutdated;
  }
  return state
    .getOrganisation(organisationId)
    .writeMembership(membership, authorId);
}
