import { z } from 'zod';

import { definePublicRoute } from '../../http/defineRoute';
import { HttpError } from '../../http/httpError';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    input: z.object({}),
    output: z.object({ status: z.literal('ok') }),
    async handle(_input, { dataSource }) {
      await dataSource.query('SELECT 1').catch((cause: unknown) => {
        throw new HttpError(
          'database_unavailable',
          'database does not answer',
          { cause },
        );
      });
      return { status: 'ok' as const };
    },
  }),
];
