import { membershipSchema } from '@forecount/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute';
import { idParamsSchema, organisationQuerySchema } from '../../http/parameters';
import { memberSchema, membershipChangesSchema } from './memberships.schemas';
import {
  listMembers,
  removeMembership,
  updateMembership,
} from './memberships.service';

export const membershipRoutes = [
  defineRoute({
    method: 'get',
    path: '/memberships',
    operationId: 'listMembers',
    summary: 'List the active members that the user may see',
    input: z.object({ query: organisationQuerySchema }),
    output: z.object({ members: z.array(memberSchema) }),
    handle: async ({ query }, context) => ({
      members: await listMembers(context, query.organisationId),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/memberships/{id}',
    operationId: 'updateMembership',
    summary: "Change a member's role, stations or team",
    input: z.object({ params: idParamsSchema, body: membershipChangesSchema }),
    output: z.object({ membership: membershipSchema }),
    handle: async ({ params, body }, context) => ({
      membership: await updateMembership(context, params.id, body),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/memberships/{id}',
    operationId: 'removeMembership',
    summary: 'Remove a member',
    input: z.object({ params: idParamsSchema }),
    handle: ({ params }, context) => removeMembership(context, params.id),
  }),
];
