import { randomUUID } from 'node:crypto';

import type { Response } from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { createOpenApiDocument } from '../src/http/openApi';
import { apiRoutes } from '../src/routes';
import { createImage } from './support/images';
import {
  createOrganisationFixture,
  type OrganisationFixture,
} from './support/organisationFixture';
import { getOutcome } from './support/responses';
import { startTestServer, type TestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);

const jpeg = await createImage().jpeg().toBuffer();

type Api = TestServer['api'];

const callers = {
  owner: async ({ owner }) => owner,
  manager: ({ addMember }) => addMember('manager'),
  clerk: ({ addMember }) => addMember('clerk'),
  otherStationManager: ({ addMember, otherStationId }) =>
    addMember('manager', [otherStationId]),
  async otherOrganisationOwner() {
    const user = await server.signIn();
    await user.api.post('/organisations').send({ name: 'Rif' }).expect(200);
    return user;
  },
  async removedOwner({ addMember, removeMember }) {
    const member = await addMember('owner');
    await removeMember(member);
    return member;
  },
  noToken: async () => server,
} satisfies Record<
  string,
  (organisation: OrganisationFixture) => Promise<{ api: Api }>
>;

type Outcomes = Record<keyof typeof callers, string>;

const FORBIDDEN = '403 forbidden';
const NOT_FOUND = '404 not_found';

function allowUsers(outcome: string): Outcomes {
  return {
    owner: outcome,
    manager: outcome,
    clerk: outcome,
    otherStationManager: outcome,
    otherOrganisationOwner: outcome,
    removedOwner: outcome,
    noToken: '401 unauthorized',
  };
}

function allowMembers(outcome: string): Outcomes {
  return {
    ...allowUsers(outcome),
    otherOrganisationOwner: '403 not_a_member',
    removedOwner: '403 membership_removed',
  };
}

function allowStationManagers(outcome: string): Outcomes {
  return {
    ...allowMembers(outcome),
    clerk: FORBIDDEN,
    otherStationManager: FORBIDDEN,
  };
}

function allowOwners(outcome: string): Outcomes {
  return { ...allowStationManagers(outcome), manager: FORBIDDEN };
}

function uploadPhoto(
  api: Api,
  { organisationId, stationId }: OrganisationFixture,
) {
  return api
    .post('/receipts')
    .query({ organisationId, stationId, id: randomUUID() })
    .attach('file', jpeg, 'photo.jpg');
}

interface Row {
  expected: Outcomes;
  sendRequest: (
    api: Api,
    organisation: OrganisationFixture,
  ) => Promise<Response>;
}

const rows: Record<string, Row> = {
  'get /health': {
    expected: { ...allowUsers('200'), noToken: '200' },
    sendRequest: (api) => api.get('/health'),
  },
  'post /auth/session': {
    expected: { ...allowUsers('200'), noToken: '200' },
    async sendRequest(api) {
      const identityToken = await server.issuer.issueToken({ sub: 'subject' });
      return api
        .post('/auth/session')
        .send({ provider: 'google', identityToken });
    },
  },
  'delete /auth/session': {
    expected: allowUsers('204'),
    sendRequest: (api) => api.delete('/auth/session'),
  },
  'get /me': {
    expected: allowUsers('200'),
    sendRequest: (api) => api.get('/me'),
  },
  'patch /me': {
    expected: allowUsers('200'),
    sendRequest: (api) => api.patch('/me').send({ name: 'Karim' }),
  },
  'delete /me': {
    expected: {
      ...allowUsers('204'),
      owner: '409 sole_owner',
      otherOrganisationOwner: '409 sole_owner',
    },
    sendRequest: (api) => api.delete('/me'),
  },
  'post /organisations': {
    expected: allowUsers('200'),
    sendRequest: (api) => api.post('/organisations').send({ name: 'Rif' }),
  },
  'patch /organisations/{id}': {
    expected: allowOwners('200'),
    sendRequest: (api, { organisationId }) =>
      api.patch(`/organisations/${organisationId}`).send({ name: 'Rif' }),
  },
  'delete /organisations/{id}': {
    expected: allowOwners('204'),
    sendRequest: (api, { organisationId }) =>
      api.delete(`/organisations/${organisationId}`),
  },
  'get /memberships': {
    expected: allowMembers('200'),
    sendRequest: (api, { organisationId }) =>
      api.get('/memberships').query({ organisationId }),
  },
  'patch /memberships/{id}': {
    expected: {
      ...allowStationManagers('200'),
      otherOrganisationOwner: NOT_FOUND,
    },
    async sendRequest(api, { addMember }) {
      const { membershipId } = await addMember('clerk');
      return api.patch(`/memberships/${membershipId}`).send({ teamId: null });
    },
  },
  'delete /memberships/{id}': {
    expected: {
      ...allowStationManagers('204'),
      otherOrganisationOwner: NOT_FOUND,
    },
    async sendRequest(api, { addMember }) {
      const { membershipId } = await addMember('clerk');
      return api.delete(`/memberships/${membershipId}`);
    },
  },
  'post /invites': {
    expected: allowStationManagers('200'),
    sendRequest: (api, { organisationId, stationId }) =>
      api
        .post('/invites')
        .send({ organisationId, role: 'clerk', stationIds: [stationId] }),
  },
  'get /invites': {
    expected: { ...allowMembers('200'), clerk: FORBIDDEN },
    sendRequest: (api, { organisationId }) =>
      api.get('/invites').query({ organisationId }),
  },
  'delete /invites/{id}': {
    expected: allowStationManagers('204'),
    async sendRequest(api, { organisationId, createInvite }) {
      const { id } = await createInvite();
      return api.delete(`/invites/${id}`).query({ organisationId });
    },
  },
  'post /invites/preview': {
    expected: {
      ...allowUsers('409 already_member'),
      otherOrganisationOwner: '200',
      removedOwner: '200',
    },
    async sendRequest(api, { createInvite }) {
      const { code } = await createInvite();
      return api.post('/invites/preview').send({ code });
    },
  },
  'post /invites/accept': {
    expected: {
      ...allowUsers('409 already_member'),
      otherOrganisationOwner: '200',
      removedOwner: '200',
    },
    async sendRequest(api, { createInvite }) {
      const { code } = await createInvite();
      return api.post('/invites/accept').send({ code });
    },
  },
  'post /receipts': {
    expected: { ...allowMembers('200'), otherStationManager: FORBIDDEN },
    sendRequest: uploadPhoto,
  },
  'get /receipts/{id}': {
    expected: {
      ...allowMembers('200'),
      clerk: NOT_FOUND,
      otherStationManager: NOT_FOUND,
    },
    async sendRequest(api, organisation) {
      const { organisationId, stationId, owner, pushRecord } = organisation;
      const { photoId } = (await uploadPhoto(owner.api, organisation)).body;
      await pushRecord(owner, 'expense', {
        stationId,
        date: '2025-01-15',
        category: 'other',
        amount: 500,
        note: '',
        currency: 'EUR',
        receiptPhotoId: photoId,
      });
      return api.get(`/receipts/${photoId}`).query({ organisationId });
    },
  },
  'post /sync/push': {
    expected: allowMembers('200'),
    sendRequest: (api, { organisationId }) =>
      api
        .post('/sync/push')
        .query({ organisationId, sentAt: new Date().toISOString() })
        .send([]),
  },
  'get /sync/pull': {
    expected: allowMembers('200'),
    sendRequest: (api, { organisationId }) =>
      api.get('/sync/pull').query({ organisationId }),
  },
};

it('has a row for every route of the OpenAPI document', () => {
  const { paths = {} } = createOpenApiDocument(apiRoutes);
  const routeNames = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );

  expect(Object.keys(rows).sort()).toEqual(routeNames.sort());
});

describe.each(Object.entries(rows))(
  '%s',
  (routeName, { expected, sendRequest }) => {
    const route = apiRoutes.find(
      ({ method, path }) => `${method} ${path}` === routeName,
    );

    it.each(Object.entries(expected))(
      'responds to %s with %s',
      async (callerName, expectedOutcome) => {
        const organisation = await createOrganisationFixture(server);
        const { api } =
          await callers[callerName as keyof Outcomes](organisation);

        const response = await sendRequest(api, organisation);

        expect(getOutcome(response)).toBe(expectedOutcome);
        if (response.ok && route?.output) {
          // Parsing drops undocumented fields, so equality shows that none is sent.
          expect(response.body).toEqual(route.output.parse(response.body));
        }
      },
    );
  },
);
