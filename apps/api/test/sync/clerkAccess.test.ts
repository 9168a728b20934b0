import { afterAll, beforeEach, expect, it } from 'vitest';

import { startTestServer, type TestUser } from '../support/testServer';
import { buildEntitySamples } from './entitySamples';
import {
  buildClosedDay,
  buildDeletion,
  buildDraft,
  buildExpense,
  buildSale,
  createSyncFixture,
  getBalanceId,
  STATION_ID,
  TODAY,
  YESTERDAY,
  type SyncFixture,
} from './syncFixture';

const server = await startTestServer();
afterAll(server.stop);

let fixture: SyncFixture;
let clerk: TestUser;
beforeEach(async () => {
  fixture = await createSyncFixture(server);
  clerk = await fixture.addMember('clerk');
});

it('pulls a line that another member adds to a draft it already has', async () => {
  await fixture.saveEdits([buildDraft(TODAY)]);
  const { cursor } = await fixture.pullPage(clerk);
  await fixture.saveEdits([buildSale(TODAY)]);

  const { changes } = await fixture.pullPage(clerk, cursor);

  expect(changes.saleLine).toHaveLength(1);
});

it('pulls only a stub of a closed balance that it took no part in', async () => {
  await fixture.saveEdits(
    buildClosedDay(TODAY, buildSale(TODAY), buildExpense(TODAY)),
  );

  const { changes } = await fixture.pullPage(clerk);

  expect(changes.balance).toEqual([
    {
      id: getBalanceId(TODAY),
      stationId: STATION_ID,
      businessDate: TODAY,
      status: 'closed',
      version: expect.any(Number),
    },
  ]);
  expect(Object.keys(changes)).toEqual([
    'organisation',
    'membership',
    'userProfile',
    'station',
    'product',
    'balance',
  ]);
});

it('pulls the figures of a closed balance that it took part in', async () => {
  await fixture.saveEdits([buildDraft(TODAY, 1)], clerk);
  await fixture.saveEdits(
    buildClosedDay(TODAY, buildSale(TODAY, { quantity: '2' })),
  );

  const { changes } = await fixture.pullPage(clerk);

  expect(changes).toMatchObject({
    balance: [{ totalSales: 2000 }],
    saleLine: [{ amount: 2000 }],
  });
});

it('gains no access by pushing to a closed balance', async () => {
  await fixture.saveEdits(buildClosedDay(TODAY, buildSale(TODAY)));

  await fixture.pushEdits([buildDraft(TODAY, 1), buildSale(TODAY)], clerk);

  expect(await fixture.pullRecords('saleLine', clerk)).toEqual([]);
});

it('pulls no cost, not even inside a conflict event', async () => {
  const { stockCost } = buildEntitySamples(clerk.id);
  await fixture.pushEdits([
    stockCost,
    { ...buildDeletion(stockCost), baseOpId: null },
  ]);

  expect(JSON.stringify(await fixture.pullRecords('balanceEvent'))).toContain(
    'unitCost',
  );
  expect(JSON.stringify(await fixture.pullPage(clerk))).not.toContain(
    'unitCost',
  );
});

it('is told to delete an expense that moves out of a draft', async () => {
  const expense = buildExpense(TODAY);
  await fixture.saveEdits([buildDraft(TODAY), expense]);
  const { cursor } = await fixture.pullPage(clerk);
  await fixture.saveEdits([buildExpense(YESTERDAY, {}, expense.recordId)]);

  const { changes, revokedIds } = await fixture.pullPage(clerk, cursor);

  expect({ changes, revokedIds }).toEqual({
    changes: {},
    revokedIds: { expense: [expense.recordId] },
  });
});
