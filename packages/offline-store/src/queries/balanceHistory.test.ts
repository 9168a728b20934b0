import { addDays, buildApprovalEdit, listDates } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildSale,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, test } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import {
  getAdjacentDates,
  getHistoryPage,
  type HistoryCriteria,
  type HistoryPage,
} from './balanceHistory';

const CRITERIA: HistoryCriteria = {
  stationId: STATION_ID,
  status: 'all',
  dateRange: null,
  isParticipantOnly: false,
};

function listPageDates({ rows }: HistoryPage) {
  return rows.map(({ balance }) => balance.businessDate);
}

/** Monday is closed, Tuesday approved and Wednesday a draft with a sale. */
async function openHistoryStore() {
  const { store } = await openStationStore(
    ...buildClosedDay(MONDAY),
    ...buildClosedDay(TUESDAY),
  );
  const { balance, totals } = (await store.read(getHistoryPage, CRITERIA, 1))
    .rows[0]!;
  await store.saveEdits([
    buildApprovalEdit(balance, totals),
    buildDraft(WEDNESDAY),
    buildSale(WEDNESDAY),
  ]);
  return store;
}

test.each([
  ['all', [WEDNESDAY, TUESDAY, MONDAY]],
  ['draft', [WEDNESDAY]],
  ['reopened', []],
  ['closed', [TUESDAY, MONDAY]],
  ['awaiting_approval', [MONDAY]],
  ['approved', [TUESDAY]],
] as const)('status %s lists %j', async (status, expectedDates) => {
  const store = await openHistoryStore();
  const page = await store.read(getHistoryPage, { ...CRITERIA, status }, 10);
  expect(listPageDates(page)).toEqual(expectedDates);
});

test('a date range includes both of its ends', async () => {
  const store = await openHistoryStore();
  const dateRange = { fromDate: TUESDAY, toDate: WEDNESDAY };
  const page = await store.read(getHistoryPage, { ...CRITERIA, dateRange }, 10);
  expect(listPageDates(page)).toEqual([WEDNESDAY, TUESDAY]);
  expect(page.firstDate).toBe(MONDAY);
});

test('hasMore is true only when limit leaves a balance out', async () => {
  const store = await openHistoryStore();
  expect((await store.read(getHistoryPage, CRITERIA, 2)).hasMore).toBe(true);
  expect((await store.read(getHistoryPage, CRITERIA, 3)).hasMore).toBe(false);
});

test('a draft has live totals', async () => {
  const store = await openHistoryStore();
  const { rows } = await store.read(getHistoryPage, CRITERIA, 1);
  expect(rows[0]?.totals.totalSales).toBe(40_000);
});

test('adjacent dates skip a discarded draft', async () => {
  const draft = buildDraft(TUESDAY);
  const { store } = await openStationStore(
    buildDraft(MONDAY),
    draft,
    buildDraft(WEDNESDAY),
    buildDeletion(draft),
  );
  expect(await store.read(getAdjacentDates, CRITERIA, MONDAY)).toEqual({
    previousDate: null,
    nextDate: WEDNESDAY,
  });
});

test('adjacent dates follow the status filter', async () => {
  const store = await openHistoryStore();
  const criteria = { ...CRITERIA, status: 'awaiting_approval' as const };
  expect(await store.read(getAdjacentDates, criteria, WEDNESDAY)).toEqual({
    previousDate: MONDAY,
    nextDate: null,
  });
});

test('a page of a long history is read in index order, without a scan or a sort', async () => {
  const dates = listDates({ fromDate: addDays(MONDAY, -50), toDate: MONDAY });
  const { store, connection } = await openStationStore(
    ...dates.flatMap((date) => buildClosedDay(date)),
  );
  const planSteps = await connection.explainStatements(() =>
    store.read(getHistoryPage, CRITERIA, 10),
  );
  expect(planSteps).toEqual([
    expect.stringContaining('USING INDEX balances_station_date'),
    expect.stringContaining('USING COVERING INDEX balances_station_date'),
  ]);
});
