import {
  buildDraft,
  buildSale,
  buildUpsert,
  getBalanceId,
  MONDAY,
  SERVER_TIME,
} from '@forecount/domain/test/stationFixture';
import { expect, test } from 'vitest';

import { openStationStore } from '../../test/stationStore';
import { dismissSyncNotices, listSyncNotices } from './syncNotices';

/** Closes a day with sales of 40,000 after the user reviewed reviewedSales. */
function closeAfterReview(reviewedSales: number) {
  return openStationStore(
    ...[1, 2, 3].map((step) => buildDraft(MONDAY, step)),
    buildSale(MONDAY),
    buildUpsert('balanceEvent', {
      type: 'closed',
      balanceId: getBalanceId(MONDAY),
      cashDeclared: 0,
      reviewedTotals: {
        flaggedLineCount: 0,
        cashExpected: reviewedSales,
        totalExpenses: 0,
        totalSales: reviewedSales,
      },
    }),
  );
}

test('a close with the reviewed totals gives no notice', async () => {
  const { store } = await closeAfterReview(40_000);
  expect(await store.read(listSyncNotices, SERVER_TIME)).toEqual([]);
});

test('a close with other totals gives a notice until it is dismissed', async () => {
  const { store } = await closeAfterReview(0);
  const notices = await store.read(listSyncNotices, SERVER_TIME);
  expect(notices).toHaveLength(1);

  await dismissSyncNotices(store, [notices[0]!.event.id]);

  expect(await store.read(listSyncNotices, SERVER_TIME)).toEqual([]);
});

test('a notice expires after 30 days', async () => {
  const { store } = await closeAfterReview(0);
  expect(
    await store.read(listSyncNotices, new Date('2027-02-09T12:00:00Z')),
  ).toEqual([]);
});

test('notices are read from a bounded index range', async () => {
  const { store, connection } = await closeAfterReview(40_000);
  const planSteps = await connection.explainStatements(() =>
    store.read(listSyncNotices, SERVER_TIME),
  );
  expect(planSteps).toContainEqual(
    expect.stringContaining(
      'balance_events_type_time (type=? AND occurred_at>?)',
    ),
  );
});
