import { createApiClient, type NewInvite } from '@forecount/api-client';
import type { Role } from '@forecount/domain';
import { STATION_ID } from '@forecount/domain/test/stationFixture';

import type { SeededTestApp } from './renderApp';

/** Returns the API client of role on another device. */
export function createClient(app: SeededTestApp, role: Role = 'owner') {
  const token = app.server.createSession(app.users[role].id);
  return createApiClient({
    baseUrl: app.device.services.apiBaseUrl,
    fetch: app.server.fetch,
    getToken: () => token,
  });
}

export function createInvite(
  app: SeededTestApp,
  overrides: Partial<NewInvite> = {},
) {
  return createClient(app).createInvite({
    organisationId: app.organisationId,
    role: 'clerk',
    stationIds: [STATION_ID],
    ...overrides,
  });
}

export function getServerMembership(app: SeededTestApp, role: Role) {
  return app
    .listServerRecords('membership')
    .find(({ userId }) => userId === app.users[role].id)!;
}
