import { createId } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp, type SeededTestApp, TODAY } from '@/test/renderApp';
import {
  fillField,
  pressButton,
  selectDate,
  selectOption,
} from '@/test/userActions';

const route = '/expenses';
const SHIFT_ID = createId();

function openShift(app: SeededTestApp) {
  return app.pushEdits([
    buildDraft(TODAY),
    buildUpsert(
      'shift',
      {
        balanceId: getBalanceId(TODAY),
        userId: app.users.clerk.id,
        cashCounted: null,
        currency: 'MAD',
      },
      SHIFT_ID,
    ),
  ]);
}

async function saveForm(app: SeededTestApp) {
  await pressButton('Save');
  await app.waitUntilIdle();
}

it('adds an expense', async () => {
  const app = await renderApp({
    route,
    window: 'phone',
    edits: [buildStation()],
  });

  await pressButton('Add expense');
  await fillField('Amount', '850,50');
  await selectOption('Category', 'Maintenance');
  await fillField('Note', 'Pump 2 hose');
  expect(screen.queryByText('Not paid from the drawer')).toBeNull();
  await saveForm(app);

  expect(
    screen.getByRole('button', { name: 'Pump 2 hose Maintenance 850.50' }),
  ).toBeOnTheScreen();
  expect(app.listServerRecords('expense')).toMatchObject([
    { amount: 85050, date: TODAY, paidFromDrawer: true },
  ]);
});

it('refuses an amount of 0 and a note of 201 characters', async () => {
  const app = await renderApp({ route, edits: [buildStation()] });

  await pressButton('Add expense');
  await fillField('Amount', '0');
  await fillField('Note', 'x'.repeat(201));
  await saveForm(app);

  expect(screen.getByText('Enter an amount above 0')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
  expect(app.listServerRecords('expense')).toEqual([]);
});

it('marks an expense as not paid from the drawer', async () => {
  const app = await renderApp({
    route,
    edits: [buildStation({ enabledFeatures: ['cash_movements'] })],
  });

  await pressButton('Add expense');
  await fillField('Amount', '4000');
  await fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await saveForm(app);

  expect(app.listServerRecords('expense')).toMatchObject([
    { paidFromDrawer: false },
  ]);
});

it('charges a new expense to the open shift', async () => {
  const app = await renderApp({
    route,
    login: 'clerk',
    edits: [buildStation()],
    beforeLaunch: openShift,
  });

  await pressButton('Add expense');
  await fillField('Amount', '30');
  await saveForm(app);

  expect(app.listServerRecords('expense')).toMatchObject([
    { shiftId: SHIFT_ID },
  ]);
});

it('removes the shift from an expense that moves to another date', async () => {
  const app = await renderApp({
    route,
    edits: [buildStation()],
    beforeLaunch: openShift,
  });
  await app.pushEdits([
    buildExpense(TODAY, { note: 'Rolls', shiftId: SHIFT_ID }),
  ]);
  await app.waitForSync();

  await pressButton(/^Rolls/);
  await selectDate('Date', MONDAY);
  await saveForm(app);

  expect(app.listServerRecords('expense')).toMatchObject([
    { date: MONDAY, shiftId: null },
  ]);
});

it('deletes an expense after a confirmation', async () => {
  await renderApp({
    route,
    edits: [buildStation(), buildExpense(TODAY, { note: 'Rolls' })],
  });

  await pressButton(/^Rolls/);
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

it('filters the list and its total by category', async () => {
  const app = await renderApp({
    route,
    edits: [
      buildStation(),
      buildExpense(MONDAY, { note: 'Rolls' }),
      buildExpense(MONDAY, { category: 'utilities', amount: 10000 }),
      buildExpense(TUESDAY, { category: 'utilities', amount: 20000 }),
    ],
  });

  await selectOption('Category: All categories', 'Utilities');
  await app.waitUntilIdle();

  expect(screen.queryByText('Rolls')).toBeNull();
  expect(screen.getByText('100.00 MAD')).toBeOnTheScreen();
  expect(
    within(screen.getByTestId('expense-summary')).getByText('300.00 MAD'),
  ).toBeOnTheScreen();
});

it('locks an expense of a closed balance and gives the reason', async () => {
  await renderApp({
    route,
    edits: [
      buildStation(),
      ...buildClosedDay(MONDAY, buildExpense(MONDAY, { note: 'Rolls' })),
    ],
  });

  await pressButton(/^Rolls/);

  expect(await screen.findByText(/4 January is closed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('keeps the typed values when another device closes the balance', async () => {
  const app = await renderApp({
    route,
    edits: [buildStation(), buildExpense(TODAY, { note: 'Rolls' })],
  });
  await pressButton(/^Rolls/);
  await fillField('Amount', '45');

  await app.pushEdits(buildClosedDay(TODAY));
  await app.waitForSync();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('does not let a clerk change the expense of someone else', async () => {
  await renderApp({
    route,
    login: 'clerk',
    edits: [
      buildStation(),
      buildDraft(TODAY),
      buildExpense(TODAY, { note: 'Rolls' }),
    ],
  });

  await pressButton(/^Rolls/);

  expect(
    await screen.findByText('Someone else added this expense'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('groups the digits of an amount that is not focused', async () => {
  await renderApp({
    route: '/expenses',
    edits: [buildStation({ currency: 'XOF' })],
  });
  await pressButton('Add expense');

  await fillField('Amount', '1250000');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,250,000');
});
