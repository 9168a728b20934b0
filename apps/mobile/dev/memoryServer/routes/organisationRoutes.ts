import { nameSchema } from '@forecount/domain';
import { z } from 'zod';

import type { Routes } from './route';

const bodySchema = z.object({ name: nameSchema });

export const organisationRoutes: Routes = {
  'POST /organisations': ({ state, body, requireUser }) =>
    state.createOrganisation(requireUser().id, bodySchema.parse(body).name),

  'PATCH /organisations/{id}': ({ state, pathId, body, requireUser }) => {
    const { organisation, member } = state.requireAccess(
      pathId,
      requireUser().id,
      'manage_stations',
    );
    const { name } = bodySchema.parse(body);
    return { organisation: organisation.setName(name, member.userId) };
  },

  'DELETE /organisations/{id}': ({ state, pathId, requireUser }) => {
    state.requireAccess(pathId, requireUser().id, 'manage_stations');
    state.organisationsById.delete(pathId);
    state.deletedOrganisationIds.add(pathId);
    state.invites = state.invites.filter(
      (invite) => invite.organisationId !== pathId,
    );
  },
};
