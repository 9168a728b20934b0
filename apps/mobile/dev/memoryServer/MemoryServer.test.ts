import { createApiClient } from '@forecount/api-client';
import { createId } from '@forecount/domain';
import {
  buildStation,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';

import openApiDocument from '../../../api/openapi.json';
import { MemoryServer, SLOW_RESPONSE_DELAY_MS } from './MemoryServer';
import { routes } from './router';

async function setUpServer() {
  const server = new MemoryServer();
  function connectUser(subject: string) {
    const user = server.createUser({
      subject,
      name: subject,
      email: `${subject}@example.com`,
    });
    const token = server.createSession(user.id);
    return createApiClient({
      baseUrl: 'https://api.forecount.test',
      fetch: server.fetch,
      getToken: () => token,
    });
  }
  const [owner, clerk] = [connectUser('owner'), connectUser('clerk')];
  const { membership } = await owner.createOrganisation({ name: 'Atlas' });
  const { organisationId } = membership;
  await server.pushEdits(organisationId, membership.userId, [buildStation()]);
  const invite = await owner.createInvite({
    organisationId,
    role: 'clerk',
    stationIds: [STATION_ID],
    email: 'clerk@example.com',
  });
  return {
    server,
    owner,
    clerk,
    invite,
    organisationId,
    ownerMembershipId: membership.id,
  };
}

it('has every route of the OpenAPI file', () => {
  const expectedRoutes = Object.entries(openApiDocument.paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path}`,
      ),
  );

  expect(Object.keys(routes).sort()).toEqual(
    [...expectedRoutes, 'POST /dev/identity-token'].sort(),
  );
});

it('shows an invite to the user whose email it names', async () => {
  const { clerk, invite } = await setUpServer();

  expect((await clerk.getAccount()).pendingInvites).toMatchObject([
    { code: invite.code, stations: [{ name: 'North' }] },
  ]);
});

it('adds the member who accepts an invite', async () => {
  const { owner, clerk, invite, organisationId } = await setUpServer();

  await clerk.acceptInvite(invite.code.toLowerCase());

  expect(await owner.listMembers(organisationId)).toMatchObject([
    { role: 'clerk' },
    { role: 'owner' },
  ]);
});

it('refuses a revoked invite', async () => {
  const { owner, clerk, invite, organisationId } = await setUpServer();

  await owner.revokeInvite({ organisationId, id: invite.id });

  await expect(clerk.previewInvite(invite.code)).rejects.toMatchObject({
    status: 410,
    code: 'invite_revoked',
  });
});

it('keeps the last owner', async () => {
  const { owner, ownerMembershipId } = await setUpServer();

  await expect(owner.removeMembership(ownerMembershipId)).rejects.toMatchObject(
    { code: 'last_owner' },
  );
  await expect(owner.deleteAccount()).rejects.toMatchObject({
    code: 'sole_owner',
  });
});

it('returns an uploaded photo', async () => {
  const { owner, organisationId } = await setUpServer();
  const key = { organisationId, id: createId() };
  const bytes = [0xff, 0xd8, 0xff, 0xd9];

  await owner.uploadReceipt({
    ...key,
    stationId: STATION_ID,
    file: new Blob([new Uint8Array(bytes)]),
  });

  expect([...(await owner.downloadReceipt(key))]).toEqual(bytes);
});

it.each([
  ['offline', { reason: 'unreachable' }],
  ['removed', { status: 403, code: 'membership_removed' }],
] as const)('fails a pull in mode %s', async (mode, expectedError) => {
  const { server, owner, organisationId } = await setUpServer();

  server.setMode(mode);

  await expect(owner.pullChanges({ organisationId })).rejects.toMatchObject(
    expectedError,
  );
});

it('delays a response in mode slow', async () => {
  const { server, owner } = await setUpServer();
  jest.useFakeTimers();
  server.setMode('slow');
  const onResponse = jest.fn();

  const request = owner.getAccount().then(onResponse);
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_DELAY_MS - 1);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;

  expect(onResponse).toHaveBeenCalled();
});
