import { afterAll, beforeEach, expect, it } from 'vitest';

import { advanceDays } from './support/clock';
import {
  acceptInvite,
  createOrganisationFixture,
  type OrganisationFixture,
} from './support/organisationFixture';
import { getOutcome } from './support/responses';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);

let organisation: OrganisationFixture;
beforeEach(async () => {
  organisation = await createOrganisationFixture(server);
});

it('previews the organisation, stations and role', async () => {
  const { code, expiresAt } = await organisation.createInvite();
  const user = await server.signIn();

  const { body } = await user.api.post('/invites/preview').send({ code });

  expect(body).toEqual({
    code,
    organisation: { id: organisation.organisationId, name: 'Atlas Fuels' },
    stations: [{ id: organisation.stationId, name: 'North' }],
    role: 'clerk',
    expiresAt,
  });
});

it("grants the invite's role and stations", async () => {
  const { code } = await organisation.createInvite({ role: 'manager' });
  const user = await server.signIn();

  const { body } = await acceptInvite(user, code);

  expect(body.membership).toMatchObject({
    organisationName: 'Atlas Fuels',
    userId: user.id,
    role: 'manager',
    stationIds: [organisation.stationId],
    status: 'active',
  });
});

it('ignores letter case, spaces, dashes and invisible marks in a code', async () => {
  const { code } = await organisation.createInvite();
  const pastedCode = `\u200e ${code.slice(0, 3).toLowerCase()}\u00a0-${code.slice(3)}\n`;

  const response = await acceptInvite(await server.signIn(), pastedCode);

  expect(response.status).toBe(200);
});

it.each(['000000', '', 'a\0b', '\ud800'])(
  'returns 404 for the code %j',
  async (code) => {
    const response = await acceptInvite(organisation.owner, code);

    expect(getOutcome(response)).toBe('404 invite_not_found');
  },
);

it.each([
  [6.9, '200'],
  [7, '410 invite_expired'],
])(
  'responds to a code that is %d days old with %s',
  async (dayCount, expected) => {
    const { code } = await organisation.createInvite();
    advanceDays(server, dayCount);

    expect(getOutcome(await acceptInvite(await server.signIn(), code))).toBe(
      expected,
    );
  },
);

it('admits exactly one of several users who accept a code at once', async () => {
  const { code } = await organisation.createInvite();
  const users = await Promise.all(
    Array.from({ length: 4 }, () => server.signIn()),
  );

  const responses = await Promise.all(
    users.map((user) => acceptInvite(user, code)),
  );

  expect(responses.map(getOutcome).sort()).toEqual([
    '200',
    ...Array(3).fill('410 invite_used'),
  ]);
});

it('returns the same membership when a user repeats the acceptance', async () => {
  const { code } = await organisation.createInvite();
  const user = await server.signIn();
  const first = await acceptInvite(user, code).expect(200);

  const second = await acceptInvite(user, code);

  expect(second.body).toEqual(first.body);
});

it('refuses a present member and leaves the code usable', async () => {
  const { code } = await organisation.createInvite();

  const response = await acceptInvite(organisation.owner, code);

  expect(getOutcome(response)).toBe('409 already_member');
  await acceptInvite(await server.signIn(), code).expect(200);
});

it('does not let a removed member reuse their code', async () => {
  const { code } = await organisation.createInvite();
  const user = await server.signIn();
  const { body } = await acceptInvite(user, code);
  await organisation.removeMember({ membershipId: body.membership.id });

  expect(getOutcome(await acceptInvite(user, code))).toBe('410 invite_used');
});

it("gives a member who rejoins only the new invite's access", async () => {
  const manager = await organisation.addMember('manager', [
    organisation.otherStationId,
  ]);
  await organisation.removeMember(manager);
  const { code } = await organisation.createInvite();

  const { body } = await acceptInvite(manager, code);

  expect(body.membership).toMatchObject({
    id: manager.membershipId,
    role: 'clerk',
    stationIds: [organisation.stationId],
    status: 'active',
  });
});

it('lists an invite as pending for its verified email, in any letter case', async () => {
  const user = await server.signIn();
  await organisation.createInvite();
  const { code } = await organisation.createInvite({
    email: ` ${user.email.toUpperCase()} `,
  });

  const { body } = await user.api.get('/me');

  expect(body.pendingInvites).toMatchObject([{ code, role: 'clerk' }]);
});

it('lists no pending invite for an unverified email', async () => {
  const email = 'unverified@example.com';
  await organisation.createInvite({ email });
  const user = await server.signIn({ email, email_verified: false });

  expect((await user.api.get('/me')).body.pendingInvites).toEqual([]);
});

it('lists no pending invite for a present member', async () => {
  const { owner } = organisation;
  await organisation.createInvite({ email: owner.email });

  expect((await owner.api.get('/me')).body.pendingInvites).toEqual([]);
});
