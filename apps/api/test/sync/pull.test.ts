import { MAX_PUSH_OP_COUNT } from '@forecount/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { MemberSyncEntity } from '../../src/features/sync/entities/memberSync.entity';
import { advanceDays } from '../support/clock';
import { startTestServer } from '../support/testServer';
import {
  buildDeletion,
  buildExpense,
  buildUpsert,
  captureQueries,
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

it('returns only the records changed since the cursor', async () => {
  await fixture.saveEdits([buildExpense(TODAY)]);
  const { cursor } = await fixture.pullPage();
  const expense = buildExpense(TODAY);
  await fixture.saveEdits([expense]);

  const { changes } = await fixture.pullPage(fixture.owner, cursor);

  expect(changes).toEqual({
    expense: [expect.objectContaining({ id: expense.recordId })],
  });
});

it('returns a deleted record as a tombstone', async () => {
  const expense = buildExpense(TODAY);
  await fixture.saveEdits([expense]);
  const { cursor } = await fixture.pullPage();
  await fixture.saveEdits([buildDeletion(expense)]);

  const { changes } = await fixture.pullPage(fixture.owner, cursor);

  expect(changes.expense).toMatchObject([
    { id: expense.recordId, deletedAt: expect.any(String) },
  ]);
});

it("records the time of the member's last complete pull", async () => {
  const { cursor } = await fixture.pullPage();
  advanceDays(server, 1);

  const { serverTime } = await fixture.pullPage(fixture.owner, cursor);

  expect(
    await server.dataSource.manager.findBy(MemberSyncEntity, {
      userId: fixture.owner.id,
    }),
  ).toMatchObject([{ lastSyncedAt: serverTime }]);
});

describe('with nothing new', () => {
  it('returns only the cursor and the time', async () => {
    const { cursor } = await fixture.pullPage();

    expect(await fixture.pullPage(fixture.owner, cursor)).toEqual({
      changes: {},
      cursor,
      hasMore: false,
      serverTime: expect.any(String),
    });
  });

  it('runs one query after the session lookup', async () => {
    const { cursor } = await fixture.pullPage();

    expect(
      await captureQueries(server, () =>
        fixture.pullPage(fixture.owner, cursor),
      ),
    ).toHaveLength(2);
  });
});

describe('with more records than one page holds', () => {
  const batches = Array.from({ length: 3 }, () =>
    Array.from({ length: MAX_PUSH_OP_COUNT }, () => buildExpense(TODAY)),
  );

  beforeEach(async () => {
    for (const edits of batches) {
      await fixture.saveEdits(edits);
    }
  });

  it('continues inside a commit without skipping or repeating a record', async () => {
    const firstPage = await fixture.pullPage();
    const lastPage = await fixture.pullPage(fixture.owner, firstPage.cursor);

    const ids = [
      ...firstPage.changes.expense!,
      ...lastPage.changes.expense!,
    ].map(({ id }) => id);
    expect(ids.sort()).toEqual(batches.flat().map(({ recordId }) => recordId));
    expect(lastPage.hasMore).toBe(false);
  });

  it('announces the next page with progress and a cursor header', async () => {
    const { body, headers } = await fixture.pullChanges(fixture.owner);

    expect(body).toMatchObject({
      hasMore: true,
      progress: expect.closeTo(5 / 6),
      cursor: headers['sync-cursor'],
    });
  });
});

describe('after a membership change', () => {
  async function pullAfterChange(changes: object) {
    const clerk = await fixture.addMember('clerk');
    const { cursor } = await fixture.pullPage(clerk);
    await fixture.owner.api
      .patch(`/memberships/${clerk.membershipId}`)
      .send(changes)
      .expect(200);
    return fixture.pullPage(clerk, cursor);
  }

  it('starts a full download of the new stations', async () => {
    expect(
      await pullAfterChange({ stationIds: [fixture.otherStationId] }),
    ).toMatchObject({
      resetReason: 'access_changed',
      changes: { station: [{ id: fixture.otherStationId }] },
    });
  });

  it('starts a full download for a new role', async () => {
    expect(await pullAfterChange({ role: 'manager' })).toMatchObject({
      resetReason: 'access_changed',
      changes: { station: [{ id: STATION_ID }] },
    });
  });

  it('returns only the membership for a new team', async () => {
    const team = buildUpsert('team', { stationId: STATION_ID, name: 'Night' });
    await fixture.saveEdits([team]);

    const page = await pullAfterChange({ teamId: team.recordId });

    expect(page.resetReason).toBeUndefined();
    expect(Object.keys(page.changes)).toEqual(['membership']);
  });
});
