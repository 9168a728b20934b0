import { calculateTotal, isBalanceStub } from '@forecount/domain';
import { IsNull } from 'typeorm';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { seedDemoData } from '../../dev/demoData/seedDemoData';
import { CASABLANCA } from '../../dev/demoData/stations/casablanca';
import { LYON } from '../../dev/demoData/stations/lyon';
import { RABAT } from '../../dev/demoData/stations/rabat';
import { recordEntities } from '../../src/features/sync/entities';
import type { PullResponse } from '../../src/features/sync/sync.schemas';
import { startTestServer } from '../support/testServer';

// It is 9 January in Casablanca and already 10 January in Lyon.
const server = await startTestServer({
  getCurrentTime: () => new Date('2027-01-09T23:30:00Z'),
});
const { manager } = server.dataSource;
beforeAll(() => seedDemoData(server.dependencies));
afterAll(server.stop);

async function pullAllChanges(subject: string) {
  const user = await server.signIn({ sub: subject });
  const { organisationId } = await manager.findOneByOrFail(
    recordEntities.membership,
    { userId: user.id },
  );
  const pages: PullResponse[] = [];
  do {
    const { body } = await user.api
      .get('/sync/pull')
      .query({ organisationId, since: pages.at(-1)?.cursor })
      .expect(200);
    pages.push(body);
  } while (pages.at(-1)!.hasMore);
  return pages.map(({ changes }) => changes);
}

it.each([
  ['demo-owner', ['Casablanca Nord', 'Lyon Est', 'Rabat Sud']],
  ['demo-manager', ['Casablanca Nord', 'Rabat Sud']],
  ['demo-clerk', ['Casablanca Nord']],
])('gives %s access to %j', async (subject, expectedNames) => {
  const stations = (await pullAllChanges(subject)).flatMap(
    ({ station = [] }) => station,
  );

  expect(stations.map(({ name }) => name).sort()).toEqual(expectedNames);
});

it('has the clerk take part in some days only', async () => {
  const balances = (await pullAllChanges('demo-clerk')).flatMap(
    ({ balance = [] }) => balance,
  );

  expect(balances).toHaveLength(90);
  expect(balances.filter(isBalanceStub)).toHaveLength(30);
});

it.each([
  { station: CASABLANCA, expectedDates: ['2027-01-07', '2027-01-08'] },
  { station: RABAT, expectedDates: ['2027-01-07', '2027-01-08'] },
  { station: LYON, expectedDates: ['2027-01-08', '2027-01-09'] },
])(
  'leaves the last two days of $station.name awaiting approval',
  async ({ station, expectedDates }) => {
    const balances = await manager.findBy(recordEntities.balance, {
      stationId: station.id,
      status: 'closed',
      approvedBy: IsNull(),
    });

    expect(balances.map(({ businessDate }) => businessDate).sort()).toEqual(
      expectedDates,
    );
  },
);

it('has one draft, at the Stock step, with sales and three expenses', async () => {
  const day = { stationId: CASABLANCA.id, date: '2027-01-09' };

  expect(
    await manager.findBy(recordEntities.balance, { status: 'draft' }),
  ).toMatchObject([
    { stationId: day.stationId, businessDate: day.date, currentStep: 2 },
  ]);
  expect(
    calculateTotal(await manager.findBy(recordEntities.saleLine, day)),
  ).toBe(4_484_280);
  expect(await manager.countBy(recordEntities.expense, day)).toBe(3);
});

it('changes nothing when it runs again on a later day', async () => {
  const counters = await manager.query('SELECT * FROM change_counters');

  await seedDemoData({
    ...server.dependencies,
    getCurrentTime: () => new Date('2027-02-01T12:00:00Z'),
  });

  expect(await manager.query('SELECT * FROM change_counters')).toEqual(
    counters,
  );
});

it('replaces an interrupted run with the same figures', async () => {
  const selectSummaries = () =>
    manager.query('SELECT id, summary FROM balances ORDER BY id');
  const summaries = await selectSummaries();
  const lastEntries = { stationId: CASABLANCA.id, date: '2027-01-09' };
  await manager.delete(recordEntities.expense, lastEntries);

  await seedDemoData(server.dependencies);

  expect(await manager.countBy(recordEntities.expense, lastEntries)).toBe(3);
  expect(await selectSummaries()).toEqual(summaries);
});
