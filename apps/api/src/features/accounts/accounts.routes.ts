import { nameSchema } from '@forecount/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute';
import { accountSchema } from './accounts.schemas';
import { deleteAccount, getAccount, renameUser } from './accounts.service';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Get the user, their memberships and their pending invites',
    input: z.object({}),
    output: accountSchema,
    handle: (_input, context) => getAccount(context),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: "Change the user's display name",
    input: z.object({ body: z.object({ name: nameSchema }) }),
    output: accountSchema,
    async handle({ body }, context) {
      await renameUser(context, body.name);
      return getAccount(context);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the user's identity and sessions",
    input: z.object({}),
    handle: (_input, context) => deleteAccount(context),
  }),
];
