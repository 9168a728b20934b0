import type { PushResponse } from '@forecount/api-client';
import {
  instantSchema,
  MAX_PUSH_OP_COUNT,
  syncOpSchema,
} from '@forecount/domain';
import { z } from 'zod';

import { assertRequest } from '../httpError';
import { pullChanges, pushOps } from '../sync';
import { organisationQuerySchema, type Routes } from './route';

const pushQuerySchema = organisationQuerySchema.extend({
  sentAt: instantSchema,
});

export const syncRoutes: Routes = {
  'POST /sync/push': async ({
    state,
    query,
    body,
    requireUser,
  }): Promise<PushResponse> => {
    const userId = requireUser().id;
    const { organisationId, sentAt } = pushQuerySchema.parse(query);
    assertRequest(
      !Array.isArray(body) || body.length <= MAX_PUSH_OP_COUNT,
      413,
      'payload_too_large',
    );
    const ops = z.array(syncOpSchema).parse(body);
    const access = state.requireAnyAccess(organisationId, userId);
    return {
      results: await pushOps(state, access, ops, new Date(sentAt)),
      cursorSuffix: `.${access.organisation.commitIds.at(-1)}`,
      serverTime: state.getTime().toISOString(),
    };
  },

  'GET /sync/pull': ({ state, query, requireUser }) => {
    const userId = requireUser().id;
    const { organisationId } = organisationQuerySchema.parse(query);
    const access = state.requireAnyAccess(organisationId, userId);
    return pullChanges(state, access, query.since);
  },
};
