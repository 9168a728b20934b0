import type { Account, Session, User } from '@forecount/api-client';
import { createId, nameSchema, sortByKey } from '@forecount/domain';
import { z } from 'zod';

import { assertRequest, HttpError } from '../httpError';
import { describeInvite, listOpenInvites } from '../invites';
import { changeMembership } from '../members';
import type { ServerState } from '../ServerState';
import type { Routes } from './route';

const identitySchema = z.object({
  subject: z.string().min(1),
  name: z.string().optional(),
  email: z.string().nullish(),
});

const credentialsSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().min(1),
  name: z.string().nullish(),
});

function getAccount(state: ServerState, user: User): Account {
  const memberships = state
    .listAccess(user.id)
    .filter(({ member }) => member.status === 'active')
    .map(({ organisation, member }) => organisation.describeMembership(member));
  const joinedIds = memberships.map(({ organisationId }) => organisationId);
  const pendingInvites = listOpenInvites(state)
    .filter(({ email }) => email !== null && email === user.email)
    .filter(({ organisationId }) => !joinedIds.includes(organisationId))
    .map((invite) => describeInvite(state, invite));
  return {
    user,
    pendingInvites,
    memberships: sortByKey(memberships, (member) => member.organisationName),
  };
}

function deleteAccount(state: ServerState, userId: string): void {
  const accessList = state.listAccess(userId);
  const organisations = accessList
    .filter(({ organisation }) => organisation.isLastOwner(userId))
    .map(({ organisation }) => ({
      id: organisation.id,
      name: organisation.getOrganisation().name,
    }));
  if (organisations.length > 0) {
    throw new HttpError(409, 'sole_owner', { organisations });
  }
  for (const { organisation, member } of accessList) {
    changeMembership(state, { ...member, status: 'removed' }, userId);
    organisation.writeProfile(userId, null, state.getTime().toISOString());
  }
  for (const [subject, user] of state.usersBySubject) {
    if (user.id === userId) {
      state.usersBySubject.delete(subject);
    }
  }
}

export const accountRoutes: Routes = {
  'POST /dev/identity-token': ({ state, body }) => {
    const identityToken = createId();
    state.identitiesByToken.set(identityToken, identitySchema.parse(body));
    return { identityToken };
  },

  'POST /auth/session': ({ state, body }): Session => {
    const { identityToken, name } = credentialsSchema.parse(body);
    const identity = state.identitiesByToken.get(identityToken);
    assertRequest(identity, 401, 'invalid_identity_token');
    state.identitiesByToken.delete(identityToken);
    const user = state.createUser({ ...identity, name: identity.name ?? name });
    return { ...getAccount(state, user), token: state.createSession(user.id) };
  },

  'DELETE /auth/session': ({ state, token, requireUser }) => {
    requireUser();
    state.userIdsByToken.delete(token);
  },

  'GET /me': ({ state, requireUser }) => getAccount(state, requireUser()),

  'PATCH /me': ({ state, body, requireUser }) => {
    const user = requireUser();
    user.name = z.object({ name: nameSchema }).parse(body).name;
    for (const { organisation } of state.listAccess(user.id)) {
      organisation.writeProfile(user.id, user.name);
    }
    return getAccount(state, user);
  },

  'DELETE /me': ({ state, requireUser }) =>
    deleteAccount(state, requireUser().id),
};
