import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { createDataSource } from '../../src/database/dataSource';
import { createImage } from '../support/images';
import { createTestDatabase } from '../support/testDatabase';
import {
  startInstance,
  startTestServer,
  type TestUser,
} from '../support/testServer';
import {
  buildClose,
  buildDraft,
  buildExpense,
  createSyncFixture,
  STATION_ID,
  TODAY,
  type SyncFixture,
} from './syncFixture';

const server = await startTestServer();
afterAll(server.stop);

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
});

/** Serves a copy of the current database. The result directs a user's requests to it. */
async function startBackupInstance() {
  // PostgreSQL copies only a database without connections.
  await server.dataSource.destroy();
  const backup = await createTestDatabase(server.database.name);
  await server.dataSource.initialize();
  const dataSource = await createDataSource(backup.url).initialize();
  const instance = await startInstance({ ...server.dependencies, dataSource });
  onTestFinished(async () => {
    await instance.stop();
    await dataSource.destroy();
    await backup.drop();
  });
  return (user: TestUser) => ({
    ...user,
    api: supertest.agent(instance.url).auth(user.token, { type: 'bearer' }),
  });
}

it.each([0, 1, 5])(
  'resets the cursor of a lost commit after %i writes to the restored server',
  async (writeCount) => {
    const restoredOwner = (await startBackupInstance())(fixture.owner);
    await fixture.saveEdits([buildExpense(TODAY)]);
    const { cursor } = await fixture.pullPage();
    await fixture.saveEdits(
      Array.from({ length: writeCount }, () => buildExpense(TODAY)),
      restoredOwner,
    );

    expect(await fixture.pullPage(restoredOwner, cursor)).toMatchObject({
      resetReason: 'server_restored',
      changes: { organisation: [{ id: fixture.organisationId }] },
    });
  },
);

it('keeps a cursor that the backup contains', async () => {
  const { cursor } = await fixture.pullPage();
  const restoredOwner = (await startBackupInstance())(fixture.owner);

  expect(await fixture.pullPage(restoredOwner, cursor)).not.toHaveProperty(
    'resetReason',
  );
});

it('reports the restore when it also undid an access change', async () => {
  const clerk = await fixture.addMember('clerk');
  const restoredClerk = (await startBackupInstance())(clerk);
  await fixture.owner.api
    .patch(`/memberships/${clerk.membershipId}`)
    .send({ role: 'manager' })
    .expect(200);
  const { cursor } = await fixture.pullPage(clerk);

  expect(await fixture.pullPage(restoredClerk, cursor)).toMatchObject({
    resetReason: 'server_restored',
  });
});

it('applies only the resent ops that the backup lacks', async () => {
  const ops = [
    fixture.buildOp(buildExpense(TODAY)),
    fixture.buildOp(buildExpense(TODAY)),
  ];
  await fixture.pushOps(ops.slice(0, 1));
  const restoredOwner = (await startBackupInstance())(fixture.owner);
  await fixture.pushOps(ops.slice(1));

  await fixture.pushOps(ops, restoredOwner);

  expect(await fixture.pullRecords('expense', restoredOwner)).toMatchObject([
    { version: 1 },
    { version: 1 },
  ]);
});

it('does not report a removal to a member who joined after the backup', async () => {
  const user = await server.signIn();
  const restoredUser = (await startBackupInstance())(user);
  const { code } = await fixture.createInvite();
  await user.api.post('/invites/accept').send({ code }).expect(200);

  const { body } = await fixture.pullChanges(restoredUser).expect(403);

  expect(body.error.code).toBe('not_a_member');
});

it('reports the loss of a push that changed no record', async () => {
  const steps = [1, 2, 3].map((step) => buildDraft(TODAY, step));
  await fixture.saveEdits([...steps, buildClose(TODAY)]);
  const restoredOwner = (await startBackupInstance())(fixture.owner);
  await fixture.saveEdits(steps);
  const { cursor } = await fixture.pullPage();

  expect(await fixture.pullPage(restoredOwner, cursor)).toMatchObject({
    resetReason: 'server_restored',
  });
});

it('reports the loss of a photo upload', async () => {
  const { owner, organisationId } = fixture;
  const restoredOwner = (await startBackupInstance())(owner);
  await owner.api
    .post('/receipts')
    .query({ organisationId, stationId: STATION_ID, id: randomUUID() })
    .attach('file', await createImage().jpeg().toBuffer(), 'photo.jpg')
    .expect(200);
  const { cursor } = await fixture.pullPage();

  expect(await fixture.pullPage(restoredOwner, cursor)).toMatchObject({
    resetReason: 'server_restored',
  });
});
