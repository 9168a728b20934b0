import {
  buildDeletion,
  buildExpense,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { listExpenseCategoryTotals, listExpenseDays } from './listExpenseDays';

const NO_FILTER = { stationId: STATION_ID, category: null, dateRange: null };

function openExpenseStore() {
  const deletedExpense = buildExpense(WEDNESDAY, { amount: 9000 });
  return openStationStore(
    ...buildClosedDay(MONDAY, buildExpense(MONDAY, { amount: 100 })),
    buildExpense(TUESDAY, { amount: 200 }),
    buildExpense(TUESDAY, { amount: 400, category: 'salaries' }),
    buildExpense(WEDNESDAY, { amount: 800 }),
    deletedExpense,
    buildDeletion(deletedExpense),
  );
}

it('lists days newest first with their total and lock', async () => {
  const { store } = await openExpenseStore();

  expect(await store.read(listExpenseDays, NO_FILTER, 3)).toMatchObject({
    hasMore: false,
    days: [
      { date: WEDNESDAY, total: 800, isClosed: false },
      { date: TUESDAY, total: 600, isClosed: false },
      { date: MONDAY, total: 100, isClosed: true },
    ],
  });
});

it('ends a page after a whole day', async () => {
  const { store } = await openExpenseStore();

  expect(await store.read(listExpenseDays, NO_FILTER, 2)).toMatchObject({
    hasMore: true,
    days: [{ total: 800 }, { total: 600 }],
  });
});

it('filters by category and date', async () => {
  const { store } = await openExpenseStore();
  const dateRange = { fromDate: TUESDAY, toDate: TUESDAY };

  const { days } = await store.read(
    listExpenseDays,
    { ...NO_FILTER, category: 'supplies', dateRange },
    30,
  );

  expect(days).toMatchObject([{ date: TUESDAY, total: 200 }]);
});

it('totals a period by category, largest first', async () => {
  const { store } = await openExpenseStore();
  const dateRange = { fromDate: MONDAY, toDate: TUESDAY };

  expect(
    await store.read(listExpenseCategoryTotals, { ...NO_FILTER, dateRange }),
  ).toEqual([
    { category: 'salaries', amount: 400 },
    { category: 'supplies', amount: 300 },
  ]);
});
