import { buildReopenEdit } from '@forecount/domain';
import {
  buildClose,
  buildCount,
  buildDraft,
  buildOpeningFloat,
  buildExpense,
  buildNozzle,
  buildProduct,
  buildReading,
  buildSale,
  buildStation,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type SeededTestApp } from '@/test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  selectOption,
} from '@/test/userActions';

const STATION_EDITS = [buildStation(), buildProduct()];

/** Diesel opens at 100 L. Monday sells 40 and counts 55; Tuesday sells 10 and counts 50. */
function renderHistory(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    route: '/history',
    edits: [
      ...STATION_EDITS,
      ...buildClosedDay(
        MONDAY,
        buildSale(MONDAY),
        buildExpense(MONDAY),
        buildCount(MONDAY, '55'),
      ),
      ...buildClosedDay(
        TUESDAY,
        buildSale(TUESDAY, { quantity: '10' }),
        buildCount(TUESDAY, '50'),
      ),
    ],
    ...options,
  });
}

function getServerBalance(app: SeededTestApp, date: string) {
  return app
    .listServerRecords('balance')
    .find(({ businessDate }) => businessDate === date)!;
}

test('a station without balances shows the empty state', async () => {
  await renderHistory({ edits: STATION_EDITS });
  expect(await screen.findByText('No balances yet')).toBeOnTheScreen();
});

test('a row has the date, net result, status and variance flag', async () => {
  await renderHistory();
  expect(
    await screen.findByRole('radio', {
      name: 'Mon 4 Jan, 370.00 MAD, Closed, Stock variance above tolerance',
    }),
  ).toBeOnTheScreen();
});

test('a filter without a match can be cleared', async () => {
  await renderHistory();
  await selectOption('Status: All statuses', 'Approved');
  await pressButton('Clear filters');
  expect(await screen.findByText('Mon 4 Jan')).toBeOnTheScreen();
});

test('re-closing an old day recalculates the next one and leaves current stock alone', async () => {
  const app = await renderHistory({ login: 'manager' });
  expect(await screen.findByText('5 L over')).toBeOnTheScreen();
  await pressOption(/^Mon 4 Jan/);
  await screen.findByText('5 L short');

  await pressButton('Reopen');
  await fillField('Reason', 'Dip misread');
  await pressButton('Reopen balance');
  await app.waitUntilIdle();
  await pressButton(/^Stock, done/);
  await fillField('Counted, Diesel', '60');
  await pressButton(/^Save/);
  await app.waitUntilIdle();
  await pressButton(/^Save/);
  await app.waitUntilIdle();
  await fillField('Cash declared', '370');
  await pressButton('Close balance');
  await app.waitUntilIdle();
  await app.navigate('/history');
  await pressOption(/^Tue 5 Jan/);

  expect(await screen.findByText('Recalculated')).toBeOnTheScreen();
  expect(screen.getByText('Flagged variances: 1 → 0')).toBeOnTheScreen();
  expect(screen.queryByText('5 L over')).toBeNull();
  expect(app.listServerRecords('product')).toMatchObject([
    { currentStock: '50', stockDate: TUESDAY },
  ]);
});

test('reopening requires a reason', async () => {
  const app = await renderHistory();
  await pressButton('Reopen');
  await pressButton('Reopen balance');
  expect(
    await screen.findByText('Say why you are reopening this balance'),
  ).toBeOnTheScreen();
  expect(getServerBalance(app, TUESDAY).status).toBe('closed');
});

test('the timeline shows who reopened, why, and how the totals changed', async () => {
  const app = await renderHistory();
  await app.advanceTime(1000);
  await app.pushEdits(
    [
      buildReopenEdit(getServerBalance(app, TUESDAY), 'Forgot an invoice'),
      buildExpense(TUESDAY),
      buildClose(TUESDAY),
    ],
    'manager',
  );
  await app.waitForSync();

  expect(screen.getByText('Reopened by Youssef Idrissi')).toBeOnTheScreen();
  expect(screen.getByText('“Forgot an invoice”')).toBeOnTheScreen();
  expect(
    screen.getByText('Net result: 100.00 MAD → 70.00 MAD'),
  ).toBeOnTheScreen();
});

test('the owner approves the selected balance only', async () => {
  const app = await renderHistory();
  await pressButton('Approve');
  await app.waitUntilIdle();
  expect(getServerBalance(app, TUESDAY).approvedBy).toBe(app.users.owner.id);
  expect(getServerBalance(app, MONDAY).approvedBy).toBeNull();
});

test('the owner approves several balances at once', async () => {
  const app = await renderHistory();
  await pressButton('2 to approve');
  await app.waitUntilIdle();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
  await pressButton('Approve 2 balances');
  await app.waitUntilIdle();
  expect(
    app.listServerRecords('balance').map(({ approvedBy }) => approvedBy),
  ).toEqual([app.users.owner.id, app.users.owner.id]);
});

test('an offline approval of totals that were since recalculated is not accepted', async () => {
  const app = await renderHistory();
  await app.setOnline(false);
  await pressButton('Approve');
  await app.pushEdits(
    [
      buildReopenEdit(getServerBalance(app, MONDAY), 'Recount'),
      buildCount(MONDAY, '60'),
      buildClose(MONDAY),
    ],
    'manager',
  );
  await app.setOnline(true);

  expect(await screen.findByText('1 entry was not accepted')).toBeOnTheScreen();
  expect(getServerBalance(app, TUESDAY).approvedBy).toBeNull();
});

test('a manager cannot approve', async () => {
  await renderHistory({ login: 'manager' });
  await screen.findByRole('button', { name: 'Reopen' });
  expect(screen.queryByRole('button', { name: /approve/i })).toBeNull();
});

test('a skipped day can be started', async () => {
  const app = await renderHistory({
    edits: [
      ...STATION_EDITS,
      ...buildClosedDay(MONDAY),
      ...buildClosedDay(WEDNESDAY),
    ],
  });
  await pressOption(/^Tue 5 Jan, No balance/);
  await pressButton('Start balance');
  await app.waitUntilIdle();
  expect(app.getPathname()).toContain(`/balance/${STATION_ID}/${TUESDAY}`);
});

test('an unused draft can be discarded', async () => {
  const app = await renderHistory({
    edits: [...STATION_EDITS, buildDraft(MONDAY)],
  });
  await pressButton('Discard');
  await pressButton('Discard draft');
  await app.waitUntilIdle();
  expect(getServerBalance(app, MONDAY).deletedAt).not.toBeNull();
});

test('a draft with only a float and uncounted products can be discarded', async () => {
  const app = await renderHistory({
    edits: [
      ...STATION_EDITS,
      buildDraft(MONDAY),
      buildOpeningFloat(MONDAY, 500),
      buildCount(MONDAY, null),
    ],
  });
  await pressButton('Discard');
  await pressButton('Discard draft');
  await app.waitUntilIdle();
  expect(getServerBalance(app, MONDAY).deletedAt).not.toBeNull();
});

test('a draft with entries cannot be discarded', async () => {
  await renderHistory({
    edits: [...STATION_EDITS, buildDraft(MONDAY), buildSale(MONDAY)],
  });
  await pressButton('Discard');
  expect(screen.getByText('This draft has entries')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
});

test('meter readings are shown on demand', async () => {
  await renderHistory({
    edits: [
      ...STATION_EDITS,
      buildNozzle('1000'),
      ...buildClosedDay(MONDAY, buildReading(MONDAY, '1040')),
    ],
  });
  await pressButton('Show lines');
  expect(
    await screen.findByText('1,000 → 1,040 · 40 L × 10.00'),
  ).toBeOnTheScreen();
});

test('Share sends the daily sheet of the selected day', async () => {
  const app = await renderHistory();
  await pressButton('Share');
  await app.waitUntilIdle();
  expect(app.device.sharedFiles).toMatchObject([
    { fileName: expect.stringContaining(TUESDAY) },
  ]);
});

test('a clerk sees only the balances that they took part in', async () => {
  await renderHistory({
    login: 'clerk',
    beforeLaunch: (app) =>
      app.pushEdits([buildDraft(WEDNESDAY), buildSale(WEDNESDAY)], 'clerk'),
  });
  await screen.findByText('Wednesday 6 January');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  expect(
    screen.getByRole('button', { name: 'Previous balance' }),
  ).toBeDisabled();
});

test("a clerk's deep link to another balance is refused", async () => {
  await renderHistory({
    login: 'clerk',
    route: `/history/${STATION_ID}/${MONDAY}`,
  });
  expect(
    await screen.findByText('You don’t have access to this'),
  ).toBeOnTheScreen();
});

test('a deep link with an invalid date shows the not-found page', async () => {
  await renderHistory({ route: `/history/${STATION_ID}/2027-02-31` });
  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});
