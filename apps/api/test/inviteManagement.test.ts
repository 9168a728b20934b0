import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import * as inviteCodes from '../src/features/invites/inviteCodes';
import { advanceDays } from './support/clock';
import {
  acceptInvite,
  createOrganisationFixture,
  type OrganisationFixture,
} from './support/organisationFixture';
import { getOutcome } from './support/responses';
import { startTestServer, type TestUser } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);

let organisation: OrganisationFixture;
beforeEach(async () => {
  organisation = await createOrganisationFixture(server);
});

async function listInvites(user: TestUser) {
  const { body } = await user.api
    .get('/invites')
    .query({ organisationId: organisation.organisationId });
  return body.invites;
}

function revokeInvite(user: TestUser, id: string) {
  return user.api
    .delete(`/invites/${id}`)
    .query({ organisationId: organisation.organisationId });
}

it('creates a six-character code without look-alike characters', async () => {
  const { code } = await organisation.createInvite();

  expect(code).toMatch(/^[AC-HJKMNP-RT-Y2-9]{6}$/);
});

it('generates another code when the first is taken', async () => {
  const first = await organisation.createInvite();
  const generateCode = vi
    .spyOn(inviteCodes, 'generateInviteCode')
    .mockReturnValueOnce(first.code);

  const second = await organisation.createInvite();

  expect(generateCode).toHaveBeenCalledTimes(2);
  expect(second.code).not.toBe(first.code);
});

it.each([
  ['no station', { stationIds: [] }, '400 invalid_request'],
  [
    'an unknown station',
    { stationIds: [randomUUID()] },
    '404 station_not_found',
  ],
  ['a malformed email', { email: 'amina' }, '400 invalid_request'],
  ['a blank email', { email: ' ' }, '200'],
])('responds to an invite with %s', async (_label, fields, expected) => {
  expect(getOutcome(await organisation.requestInvite(fields))).toBe(expected);
});

it("refuses another organisation's station", async () => {
  const { stationId } = await createOrganisationFixture(server);

  const response = await organisation.requestInvite({
    stationIds: [stationId],
  });

  expect(getOutcome(response)).toBe('404 station_not_found');
});

it.each(['owner', 'manager'])(
  'does not let a manager invite the role %s',
  async (role) => {
    const manager = await organisation.addMember('manager');

    const response = await organisation.requestInvite({ role }, manager);

    expect(getOutcome(response)).toBe('403 forbidden');
  },
);

it('lists only open invites', async () => {
  await organisation.createInvite();
  advanceDays(server, 7);
  await organisation.addMember('clerk');
  await revokeInvite(
    organisation.owner,
    (await organisation.createInvite()).id,
  );
  const openInvite = await organisation.createInvite();

  expect(await listInvites(organisation.owner)).toEqual([openInvite]);
});

it('lists for a manager only the invites that they could issue', async () => {
  const manager = await organisation.addMember('manager');
  await organisation.createInvite({ role: 'manager' });
  await organisation.createInvite({
    stationIds: [organisation.otherStationId],
  });
  const { id } = await organisation.createInvite();

  expect(await listInvites(manager)).toMatchObject([{ id }]);
});

it("hides the code of another author's invite", async () => {
  const otherOwner = await organisation.addMember('owner');
  await organisation.createInvite();

  expect(await listInvites(otherOwner)).toMatchObject([{ code: null }]);
});

it('refuses a revoked code', async () => {
  const { id, code } = await organisation.createInvite();
  await revokeInvite(organisation.owner, id).expect(204);

  const response = await acceptInvite(await server.signIn(), code);

  expect(getOutcome(response)).toBe('410 invite_revoked');
});

it('reports that an invite was used before it could be revoked', async () => {
  const { id, code } = await organisation.createInvite();
  await acceptInvite(await server.signIn(), code).expect(200);

  expect(getOutcome(await revokeInvite(organisation.owner, id))).toBe(
    '410 invite_used',
  );
});

it('revokes the invites of a removed author', async () => {
  const manager = await organisation.addMember('manager');
  const { code } = await organisation.createInvite({}, manager);

  await organisation.removeMember(manager);

  expect(getOutcome(await acceptInvite(manager, code))).toBe(
    '410 invite_revoked',
  );
});

it('revokes only the invites that a demoted author can no longer issue', async () => {
  const author = await organisation.addMember('owner');
  await organisation.createInvite({ role: 'owner' }, author);
  await organisation.createInvite(
    { stationIds: [organisation.otherStationId] },
    author,
  );
  const { id } = await organisation.createInvite({}, author);

  await organisation.owner.api
    .patch(`/memberships/${author.membershipId}`)
    .send({ role: 'manager', stationIds: [organisation.stationId] })
    .expect(200);

  expect(await listInvites(organisation.owner)).toMatchObject([{ id }]);
});

it('revokes the invites addressed to a removed member', async () => {
  const clerk = await organisation.addMember('clerk');
  const { code } = await organisation.createInvite({ email: clerk.email });

  await organisation.removeMember(clerk);

  expect(getOutcome(await acceptInvite(clerk, code))).toBe(
    '410 invite_revoked',
  );
});
