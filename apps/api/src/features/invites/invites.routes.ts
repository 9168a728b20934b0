import { z } from 'zod';

import { defineRoute, type SessionContext } from '../../http/defineRoute';
import { idParamsSchema, organisationQuerySchema } from '../../http/parameters';
import { accountMembershipSchema } from '../memberships/memberships.schemas';
import { limitFailures } from '../rateLimits/rateLimits';
import { acceptInvite, previewInvite } from './inviteAcceptance';
import {
  inviteCodeBodySchema,
  invitePreviewSchema,
  inviteSchema,
  newInviteSchema,
  openInviteSchema,
} from './invites.schemas';
import { createInvite, listInvites, revokeInvite } from './invites.service';

const USER_LIMIT = { maxAttemptCount: 10, windowSeconds: 3600 };
const ADDRESS_LIMIT = { maxAttemptCount: 100, windowSeconds: 3600 };

function limitInvalidCodes<Result>(
  { dataSource, userId, request }: SessionContext,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  const userLimit = { ...USER_LIMIT, key: `invite-user:${userId}` };
  const addressLimit = {
    ...ADDRESS_LIMIT,
    key: `invite-address:${request.ip}`,
  };
  return limitFailures(dataSource, userLimit, 'invite_not_found', () =>
    limitFailures(dataSource, addressLimit, 'invite_not_found', runAttempt),
  );
}

export const inviteRoutes = [
  defineRoute({
    method: 'post',
    path: '/invites',
    operationId: 'createInvite',
    summary: 'Create a single-use invite code, valid for 7 days',
    input: z.object({ body: newInviteSchema }),
    output: inviteSchema,
    handle: ({ body }, context) => createInvite(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/invites',
    operationId: 'listInvites',
    summary: 'List the open invites that the user may revoke',
    input: z.object({ query: organisationQuerySchema }),
    output: z.object({ invites: z.array(openInviteSchema) }),
    handle: async ({ query }, context) => ({
      invites: await listInvites(context, query.organisationId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/{id}',
    operationId: 'revokeInvite',
    summary: 'Revoke an invite',
    input: z.object({ params: idParamsSchema, query: organisationQuerySchema }),
    handle: ({ params, query }, context) =>
      revokeInvite(context, query.organisationId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/preview',
    operationId: 'previewInvite',
    summary: 'Show the organisation, stations and role of an invite code',
    input: z.object({ body: inviteCodeBodySchema }),
    output: invitePreviewSchema,
    handle: ({ body }, context) =>
      limitInvalidCodes(context, () => previewInvite(context, body.code)),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    operationId: 'acceptInvite',
    summary: 'Join an organisation with an invite code',
    input: z.object({ body: inviteCodeBodySchema }),
    output: z.object({ membership: accountMembershipSchema }),
    handle: ({ body }, context) =>
      limitInvalidCodes(context, async () => ({
        membership: await acceptInvite(context, body.code),
      })),
  }),
];
