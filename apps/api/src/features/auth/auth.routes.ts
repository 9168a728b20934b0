import { z } from 'zod';

import { definePublicRoute, defineRoute } from '../../http/defineRoute';
import { countAttempt } from '../rateLimits/rateLimits';
import { credentialsSchema, sessionSchema } from './auth.schemas';
import { signInUser } from './auth.service';
import { deleteSession } from './sessions';

/** High, because the devices of a station share one address. */
const ADDRESS_LIMIT = { maxAttemptCount: 120, windowSeconds: 60 };

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/session',
    operationId: 'createSession',
    summary: 'Exchange an Apple or Google identity token for a session',
    input: z.object({ body: credentialsSchema }),
    output: sessionSchema,
    async handle({ body }, context) {
      await countAttempt(context.dataSource, {
        ...ADDRESS_LIMIT,
        key: `sign-in:${context.request.ip}`,
      });
      return signInUser(context, body);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out',
    input: z.object({}),
    handle: (_input, { dataSource, sessionTokenHash }) =>
      deleteSession(dataSource.manager, sessionTokenHash),
  }),
];
