import type { Invite, OpenInvite } from '@forecount/api-client';
import { canManageMember, createId, idSchema } from '@forecount/domain';
import { z } from 'zod';

import { assertRequest } from '../httpError';
import {
  describeInvite,
  generateInviteCode,
  listOpenInvites,
  requireInvite,
} from '../invites';
import { assignmentSchema, validateAssignment } from '../members';
import type { ServerState, StoredInvite } from '../ServerState';
import { organisationQuerySchema, type Routes } from './route';

const INVITE_VALIDITY_MS = 7 * 24 * 3_600_000;

const newInviteSchema = assignmentSchema.extend({
  organisationId: idSchema,
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email().or(z.literal('')))
    .nullish(),
});
const codeBodySchema = z.object({ code: z.string() });

function serializeInvite({
  id,
  code,
  role,
  stationIds,
  email,
  createdBy,
  expiresAt,
}: StoredInvite): Invite {
  return { id, code, role, stationIds, email, createdBy, expiresAt };
}

function assertAcceptable(
  state: ServerState,
  invite: StoredInvite,
  userId: string,
): void {
  const membership = state
    .getOrganisation(invite.organisationId)
    .findMembership(userId);
  assertRequest(invite.usedBy === null, 410, 'invite_used');
  assertRequest(!invite.isRevoked, 410, 'invite_revoked');
  assertRequest(
    invite.expiresAt > state.getTime().toISOString(),
    410,
    'invite_expired',
  );
  assertRequest(membership?.status !== 'active', 409, 'already_member');
}

export const inviteRoutes: Routes = {
  'POST /invites': ({ state, body, requireUser }) => {
    const userId = requireUser().id;
    const { organisationId, email, ...assignment } =
      newInviteSchema.parse(body);
    const access = state.requireAccess(
      organisationId,
      userId,
      'manage_members',
    );
    const invite: StoredInvite = {
      ...validateAssignment(access, assignment),
      organisationId,
      id: createId(),
      code: generateInviteCode(),
      email: email || null,
      createdBy: userId,
      expiresAt: new Date(
        state.getTime().getTime() + INVITE_VALIDITY_MS,
      ).toISOString(),
      usedBy: null,
      isRevoked: false,
    };
    state.invites.push(invite);
    return serializeInvite(invite);
  },

  'GET /invites': ({ state, query, requireUser }) => {
    const userId = requireUser().id;
    const { organisationId } = organisationQuerySchema.parse(query);
    const { member } = state.requireAccess(
      organisationId,
      userId,
      'manage_members',
    );
    const invites = listOpenInvites(state)
      .filter((invite) => invite.organisationId === organisationId)
      .filter((invite) => canManageMember(member, invite))
      .map((invite): OpenInvite => ({
        ...serializeInvite(invite),
        code: invite.createdBy === userId ? invite.code : null,
      }));
    return { invites };
  },

  'DELETE /invites/{id}': ({ state, pathId, query, requireUser }) => {
    const userId = requireUser().id;
    const { organisationId } = organisationQuerySchema.parse(query);
    const { member } = state.requireAccess(
      organisationId,
      userId,
      'manage_members',
    );
    const invite = state.invites.find(({ id }) => id === pathId);
    assertRequest(
      invite?.organisationId === organisationId,
      404,
      'invite_not_found',
    );
    assertRequest(canManageMember(member, invite), 403, 'forbidden');
    assertRequest(invite.usedBy === null, 410, 'invite_used');
    invite.isRevoked = true;
  },

  'POST /invites/preview': ({ state, body, requireUser }) => {
    const userId = requireUser().id;
    const invite = requireInvite(
      state,
      userId,
      codeBodySchema.parse(body).code,
    );
    assertAcceptable(state, invite, userId);
    return describeInvite(state, invite);
  },

  'POST /invites/accept': ({ state, body, requireUser }) => {
    const user = requireUser();
    const invite = requireInvite(
      state,
      user.id,
      codeBodySchema.parse(body).code,
    );
    const organisation = state.getOrganisation(invite.organisationId);
    let membership = organisation.findMembership(user.id);
    if (membership?.status !== 'active' || invite.usedBy !== user.id) {
      assertAcceptable(state, invite, user.id);
      invite.usedBy = user.id;
      membership = organisation.activateMember(user, invite);
    }
    return { membership: organisation.describeMembership(membership) };
  },
};
