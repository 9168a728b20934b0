import { afterAll, beforeEach, expect, it } from 'vitest';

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

async function dumpDatabase() {
  const { entityMetadatas, manager } = server.dataSource;
  const tables = await Promise.all(
    entityMetadatas.map(({ target }) => manager.find(target)),
  );
  return JSON.stringify(tables);
}

it('syncs a new display name to other members', async () => {
  const clerk = await organisation.addMember('clerk');
  const { cursor } = (await organisation.pullChanges(organisation.owner)).body;

  await clerk.api.patch('/me').send({ name: 'Karim' }).expect(200);

  const { body } = await organisation.pullChanges(organisation.owner, cursor);
  expect(body.changes.userProfile).toMatchObject([
    { id: clerk.id, name: 'Karim' },
  ]);
});

it("keeps a chosen name over the provider's", async () => {
  const { owner } = organisation;
  await owner.api.patch('/me').send({ name: 'Chosen' }).expect(200);

  await server.signIn({ sub: owner.subject, name: 'Provided' });

  expect((await owner.api.get('/me')).body.user.name).toBe('Chosen');
});

it("reports the deletion to the account's other sessions", async () => {
  const tablet = await organisation.addMember('clerk');
  const phone = await server.signIn({ sub: tablet.subject });

  await tablet.api.delete('/me').expect(204);

  expect(getOutcome(await phone.api.get('/me'))).toBe('401 account_deleted');
});

it('keeps reporting the deletion after the same identity signs up again', async () => {
  const deletedUser = await server.signIn();
  await deletedUser.api.delete('/me').expect(204);

  await server.signIn({ sub: deletedUser.subject });

  expect(getOutcome(await deletedUser.api.get('/me'))).toBe(
    '401 account_deleted',
  );
});

it('gives a recreated user a new id and the same identityKey', async () => {
  const first = await server.signIn();
  const { identityKey } = (await first.api.get('/me')).body.user;
  await first.api.delete('/me').expect(204);

  const second = await server.signIn({ sub: first.subject });

  expect(second.id).not.toBe(first.id);
  expect((await second.api.get('/me')).body.user.identityKey).toBe(identityKey);
});

it('gives two identities different identityKeys', async () => {
  const otherUser = await server.signIn();

  const { user } = (await organisation.owner.api.get('/me')).body;

  expect((await otherUser.api.get('/me')).body.user.identityKey).not.toBe(
    user.identityKey,
  );
});

it('leaves no subject, name or email of a deleted account', async () => {
  const user = await server.signIn({
    sub: 'erased-subject',
    name: 'erased name',
    email: 'erased@example.com',
  });
  const { code } = await organisation.createInvite({ email: user.email });
  await acceptInvite(user, code).expect(200);

  await user.api.delete('/me').expect(204);

  expect(await dumpDatabase()).not.toContain('erased');
});

it('erases the name from an organisation that the user was removed from', async () => {
  const clerk = await organisation.addMember('clerk');
  await clerk.api.patch('/me').send({ name: 'former name' }).expect(200);
  await organisation.removeMember(clerk);

  await clerk.api.delete('/me').expect(204);

  expect(await dumpDatabase()).not.toContain('former name');
});

it('syncs a deleted account as a removed member with a nameless tombstone', async () => {
  const clerk = await organisation.addMember('clerk');
  const { cursor } = (await organisation.pullChanges(organisation.owner)).body;

  await clerk.api.delete('/me').expect(204);

  const { body } = await organisation.pullChanges(organisation.owner, cursor);
  expect(body.changes).toMatchObject({
    membership: [{ userId: clerk.id, status: 'removed' }],
    userProfile: [{ id: clerk.id, name: null, deletedAt: expect.any(String) }],
  });
});

it('keeps the business records of a deleted account', async () => {
  const successor = await organisation.addMember('owner');

  await organisation.owner.api.delete('/me').expect(204);

  const { body } = await organisation.pullChanges(successor);
  const station = { createdBy: organisation.owner.id, deletedAt: null };
  expect(body.changes.station).toMatchObject([station, station]);
});

it('names the organisations that prevent a sole owner from deleting their account', async () => {
  const response = await organisation.owner.api.delete('/me');

  expect(getOutcome(response)).toBe('409 sole_owner');
  expect(response.body.error.organisations).toEqual([
    { id: organisation.organisationId, name: 'Atlas Fuels' },
  ]);
});

it('changes nothing when the deletion is refused', async () => {
  const clerk = await organisation.addMember('clerk');
  await clerk.api.post('/organisations').send({ name: 'Rif' }).expect(200);
  const { body: expected } = await clerk.api.get('/me');

  await clerk.api.delete('/me').expect(409);

  expect((await clerk.api.get('/me')).body).toEqual(expected);
});

it('keeps one of two owners who delete their accounts at once', async () => {
  const owners = [organisation.owner, await organisation.addMember('owner')];

  const responses = await Promise.all(
    owners.map(({ api }) => api.delete('/me')),
  );

  expect(responses.map(getOutcome).sort()).toEqual(['204', '409 sole_owner']);
});
