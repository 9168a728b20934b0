import { randomUUID } from 'node:crypto';

import { afterAll, expect, it } from 'vitest';

import { createImage } from './support/images';
import { createOrganisationFixture } from './support/organisationFixture';
import { getOutcome } from './support/responses';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);

async function listTablesWithRows(organisationId: string) {
  const tableNames = [];
  for (const metadata of server.dataSource.entityMetadatas) {
    if (
      metadata.findColumnWithPropertyName('organisationId') &&
      (await server.dataSource.manager.existsBy(metadata.target, {
        organisationId,
      }))
    ) {
      tableNames.push(metadata.tableName);
    }
  }
  return tableNames;
}

it('lists each organisation that a user created in their next session', async () => {
  const user = await server.signIn();
  await user.api.post('/organisations').send({ name: 'Rif' }).expect(200);
  await user.api.post('/organisations').send({ name: ' Atlas ' }).expect(200);
  const identityToken = await server.issuer.issueToken({ sub: user.subject });

  const { body } = await server.api
    .post('/auth/session')
    .send({ provider: 'google', identityToken });

  expect(body.memberships).toMatchObject([
    { organisationName: 'Atlas', role: 'owner', status: 'active' },
    { organisationName: 'Rif', role: 'owner', status: 'active' },
  ]);
});

it('puts the organisation, its owner and their name in the first pull', async () => {
  const { owner, pullChanges } = await createOrganisationFixture(server);

  const { body } = await pullChanges(owner);

  expect(body.changes).toMatchObject({
    organisation: [{ name: 'Atlas Fuels' }],
    membership: [{ userId: owner.id, role: 'owner' }],
    userProfile: [{ id: owner.id, name: 'Amina' }],
  });
});

it('syncs a new organisation name', async () => {
  const { organisationId, owner, pullChanges } =
    await createOrganisationFixture(server);
  const { cursor } = (await pullChanges(owner)).body;

  await owner.api
    .patch(`/organisations/${organisationId}`)
    .send({ name: 'Rif' })
    .expect(200);

  const { body } = await pullChanges(owner, cursor);
  expect(body.changes.organisation).toMatchObject([
    { name: 'Rif', version: 2 },
  ]);
});

it('tells the members of a deleted organisation that they were removed', async () => {
  const { organisationId, owner, addMember, pullChanges } =
    await createOrganisationFixture(server);
  const clerk = await addMember('clerk');

  await owner.api.delete(`/organisations/${organisationId}`).expect(204);

  expect(getOutcome(await pullChanges(clerk))).toBe('403 membership_removed');
});

it('keeps only the id of a deleted organisation', async () => {
  const { organisationId, stationId, owner, createInvite, pullChanges } =
    await createOrganisationFixture(server);
  await createInvite();
  await pullChanges(owner);
  await owner.api
    .post('/receipts')
    .query({ organisationId, stationId, id: randomUUID() })
    .attach('file', await createImage().jpeg().toBuffer(), 'photo.jpg')
    .expect(200);

  await owner.api.delete(`/organisations/${organisationId}`).expect(204);

  expect(await listTablesWithRows(organisationId)).toEqual([
    'deleted_organisations',
  ]);
});
