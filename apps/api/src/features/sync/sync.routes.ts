import { MAX_PUSH_BYTE_COUNT } from '@forecount/domain';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/defineRoute';
import { pullChanges } from './pull.service';
import { pushOps } from './push.service';
import {
  documentedPushBodySchema,
  pullInputSchema,
  pullResponseSchema,
  pushInputSchema,
  pushResponseSchema,
} from './sync.schemas';

export const CURSOR_HEADER = 'Sync-Cursor';

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    operationId: 'pushOps',
    summary: "Apply a device's ops in order, in one transaction",
    input: pushInputSchema,
    output: pushResponseSchema,
    maxBodyByteCount: MAX_PUSH_BYTE_COUNT,
    openApi: {
      requestBody: {
        required: true,
        content: { 'application/json': { schema: documentedPushBodySchema } },
      },
    },
    handle: ({ query, body }, context) =>
      pushOps(context, {
        organisationId: query.organisationId,
        sentAt: new Date(query.sentAt),
        ops: body,
      }),
  }),

  defineRoute({
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullChanges',
    summary: 'Read one page of the records changed since a cursor',
    input: pullInputSchema,
    output: pullResponseSchema,
    openApi: {
      responses: {
        200: {
          description: 'Success',
          headers: z.object({
            [CURSOR_HEADER]: z.string().optional().meta({
              description:
                'With `hasMore`: a copy of `cursor`, so the next request can start before this body is read.',
            }),
          }),
          content: { 'application/json': { schema: pullResponseSchema } },
        },
      },
    },
    async handle({ query }, context) {
      const page = await pullChanges(context, query);
      if (page.hasMore) {
        context.response.set(CURSOR_HEADER, page.cursor);
      }
      return page;
    },
  }),
];
