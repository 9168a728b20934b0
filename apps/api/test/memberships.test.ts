import { afterAll, beforeEach, expect, it } from 'vitest';

import {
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

async function listMembers(user: TestUser): Promise<{ userId: string }[]> {
  const { body } = await user.api
    .get('/memberships')
    .query({ organisationId: organisation.organisationId });
  return body.members;
}

function updateMember(
  { membershipId }: { membershipId: string },
  changes: object,
  user: TestUser = organisation.owner,
) {
  return user.api.patch(`/memberships/${membershipId}`).send(changes);
}

async function createTeam(stationId = organisation.stationId) {
  const { recordId } = await organisation.pushRecord(
    organisation.owner,
    'team',
    { stationId, name: 'Morning' },
  );
  return recordId;
}

it('lists a member with name, email, role, stations and team', async () => {
  const clerk = await organisation.addMember('clerk');
  const teamId = await createTeam();
  await updateMember(clerk, { teamId }).expect(200);

  expect(await listMembers(organisation.owner)).toMatchObject([
    { name: 'Amina', role: 'owner' },
    {
      name: 'Test User',
      email: clerk.email,
      role: 'clerk',
      stationIds: [organisation.stationId],
      teamId,
      lastSyncAt: null,
    },
  ]);
});

it("lists the time of a member's last sync", async () => {
  await organisation.pullChanges(organisation.owner).expect(200);

  expect(await listMembers(organisation.owner)).toMatchObject([
    { lastSyncAt: expect.stringMatching(/^\d{4}-.+Z$/) },
  ]);
});

it('hides the members of other stations from a manager', async () => {
  const manager = await organisation.addMember('manager');
  const clerk = await organisation.addMember('clerk');
  await organisation.addMember('clerk', [organisation.otherStationId]);

  const members = await listMembers(manager);

  expect(new Set(members.map(({ userId }) => userId))).toEqual(
    new Set([organisation.owner.id, manager.id, clerk.id]),
  );
});

it('lists for a clerk only themselves', async () => {
  const clerk = await organisation.addMember('clerk');

  expect(await listMembers(clerk)).toMatchObject([{ userId: clerk.id }]);
});

it('syncs a changed role', async () => {
  const clerk = await organisation.addMember('clerk');
  const { cursor } = (await organisation.pullChanges(organisation.owner)).body;

  await updateMember(clerk, { role: 'manager' }).expect(200);

  const { body } = await organisation.pullChanges(organisation.owner, cursor);
  expect(body.changes.membership).toMatchObject([
    { id: clerk.membershipId, role: 'manager', version: 2 },
  ]);
});

it('clears the stations of a new owner', async () => {
  const { body } = await updateMember(await organisation.addMember('clerk'), {
    role: 'owner',
  });

  expect(body.membership.stationIds).toEqual([]);
});

it.each([{ stationIds: [] }, { status: 'removed' }, { role: 'admin' }])(
  'refuses the change %j',
  async (changes) => {
    const response = await updateMember(
      await organisation.addMember('clerk'),
      changes,
    );

    expect(getOutcome(response)).toBe('400 invalid_request');
  },
);

it('refuses a team of a station that the member lacks', async () => {
  const teamId = await createTeam(organisation.otherStationId);

  const response = await updateMember(await organisation.addMember('clerk'), {
    teamId,
  });

  expect(getOutcome(response)).toBe('404 team_not_found');
});

it('refuses a deleted team', async () => {
  const teamId = await createTeam();
  const clerk = await organisation.addMember('clerk');
  await organisation.pushRecord(organisation.owner, 'team', null, teamId);

  expect(getOutcome(await updateMember(clerk, { teamId }))).toBe(
    '404 team_not_found',
  );
});

it("clears the team of a member who loses the team's station", async () => {
  const clerk = await organisation.addMember('clerk');
  await updateMember(clerk, { teamId: await createTeam() }).expect(200);

  const { body } = await updateMember(clerk, {
    stationIds: [organisation.otherStationId],
  });

  expect(body.membership.teamId).toBeNull();
});

it('does not let a manager promote a clerk', async () => {
  const manager = await organisation.addMember('manager');
  const clerk = await organisation.addMember('clerk');

  expect(
    getOutcome(await updateMember(clerk, { role: 'manager' }, manager)),
  ).toBe('403 forbidden');
});

it('does not let a manager change their own access', async () => {
  const manager = await organisation.addMember('manager');

  expect(
    getOutcome(await updateMember(manager, { role: 'owner' }, manager)),
  ).toBe('403 forbidden');
});

it('does not let a manager assign a station that they lack', async () => {
  const manager = await organisation.addMember('manager');
  const clerk = await organisation.addMember('clerk');

  const response = await updateMember(
    clerk,
    { stationIds: [organisation.otherStationId] },
    manager,
  );

  expect(getOutcome(response)).toBe('403 forbidden');
});

it('does not let a manager remove a clerk who also has another station', async () => {
  const manager = await organisation.addMember('manager');
  const clerk = await organisation.addMember('clerk', [
    organisation.stationId,
    organisation.otherStationId,
  ]);

  const response = await manager.api.delete(
    `/memberships/${clerk.membershipId}`,
  );

  expect(getOutcome(response)).toBe('403 forbidden');
});

it('keeps the former access on a removed membership', async () => {
  const clerk = await organisation.addMember('clerk');
  const { cursor } = (await organisation.pullChanges(organisation.owner)).body;

  await organisation.removeMember(clerk);

  const { body } = await organisation.pullChanges(organisation.owner, cursor);
  expect(body.changes.membership).toMatchObject([
    { status: 'removed', role: 'clerk', stationIds: [organisation.stationId] },
  ]);
});

it("omits a removed membership from the member list and the user's account", async () => {
  const clerk = await organisation.addMember('clerk');

  await organisation.removeMember(clerk);

  expect(await listMembers(organisation.owner)).toHaveLength(1);
  expect((await clerk.api.get('/me')).body.memberships).toEqual([]);
});

it('does not demote the last owner', async () => {
  const response = await updateMember(organisation.owner, {
    role: 'manager',
    stationIds: [organisation.stationId],
  });

  expect(getOutcome(response)).toBe('409 last_owner');
});

it('keeps one of two owners who leave at once', async () => {
  const owners = [organisation.owner, await organisation.addMember('owner')];

  const responses = await Promise.all(
    owners.map(({ api, membershipId }) =>
      api.delete(`/memberships/${membershipId}`),
    ),
  );

  expect(responses.map(getOutcome).sort()).toEqual(['204', '409 last_owner']);
});

it('keeps one of two owners who remove each other at once', async () => {
  const first = organisation.owner;
  const second = await organisation.addMember('owner');

  const responses = await Promise.all([
    first.api.delete(`/memberships/${second.membershipId}`),
    second.api.delete(`/memberships/${first.membershipId}`),
  ]);

  expect(responses.map(getOutcome).sort()).toEqual([
    '204',
    '403 membership_removed',
  ]);
});
