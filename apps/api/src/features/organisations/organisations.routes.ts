import { nameSchema, organisationSchema } from '@forecount/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/parameters';
import { accountMembershipSchema } from '../memberships/memberships.schemas';
import {
  createOrganisation,
  deleteOrganisation,
  renameOrganisation,
} from './organisations.service';

const organisationBodySchema = z.object({ name: nameSchema });

export const organisationRoutes = [
  defineRoute({
    method: 'post',
    path: '/organisations',
    operationId: 'createOrganisation',
    summary: 'Create an organisation that the user owns',
    input: z.object({ body: organisationBodySchema }),
    output: z.object({
      organisation: organisationSchema,
      membership: accountMembershipSchema,
    }),
    handle: ({ body }, context) => createOrganisation(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/organisations/{id}',
    operationId: 'renameOrganisation',
    summary: 'Rename an organisation',
    input: z.object({ params: idParamsSchema, body: organisationBodySchema }),
    output: z.object({ organisation: organisationSchema }),
    handle: async ({ params, body }, context) => ({
      organisation: await renameOrganisation(context, params.id, body.name),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/organisations/{id}',
    operationId: 'deleteOrganisation',
    summary: 'Delete an organisation with all its records, invites and photos',
    input: z.object({ params: idParamsSchema }),
    handle: ({ params }, context) => deleteOrganisation(context, params.id),
  }),
];
