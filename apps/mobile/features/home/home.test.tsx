import {
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  buildStation,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { createDownloadInterrupter } from '@/test/interruptDownload';
import { renderApp, TODAY } from '@/test/renderApp';
import { pressButton, pressOption } from '@/test/userActions';

const LAST_SATURDAY = '2027-01-02';
const SETUP_EDITS = [buildStation(), buildProduct()];
const SALES_EDITS = [
  ...SETUP_EDITS,
  ...buildClosedDay(LAST_SATURDAY, buildSale(LAST_SATURDAY)),
  buildDraft(TODAY, 1),
  buildSale(TODAY, { quantity: '50' }),
  buildExpense(TODAY),
];

it('shows today’s totals, with sales against the same weekday last week', async () => {
  await renderApp({ edits: SALES_EDITS });

  expect(await screen.findByTestId('today-sales')).toHaveTextContent(
    /500.00 MAD\+25%vs last Saturday/,
  );
  expect(screen.getByTestId('today-expenses')).toHaveTextContent(
    /30.00 MAD1 expense/,
  );
  expect(screen.getByTestId('today-net-result')).toHaveTextContent(
    /470.00 MAD/,
  );
});

it('marks the totals as partial while a download is unfinished', async () => {
  const { beforeLaunch, interruptDownload } = createDownloadInterrupter();
  const app = await renderApp({ edits: SALES_EDITS, beforeLaunch });
  await app.pushEdits([buildExpense(TODAY)]);

  interruptDownload();
  await app.waitForSync();

  expect(screen.getAllByText('Partial')).toHaveLength(3);
});

it('continues today’s balance at its current step on a phone', async () => {
  const app = await renderApp({ window: 'phone', edits: SALES_EDITS });
  expect(await screen.findByText('Step 2 of 4 · Stock')).toBeOnTheScreen();

  await pressButton('Continue today’s balance');
  await app.waitUntilIdle();

  expect(app.getPathname()).toBe(`/balance/${STATION_ID}/${TODAY}/stock`);
});

it('shows the value of a tapped bar and leads to its day', async () => {
  const app = await renderApp({ edits: SALES_EDITS });

  await pressOption(/^Saturday 2 January/);
  expect(screen.getByTestId('selected-day')).toHaveTextContent(/400.00 MAD/);
  await pressButton('View day');

  expect(app.getPathname()).toBe(`/history/${STATION_ID}/${LAST_SATURDAY}`);
});

it('offers the oldest earlier day that is still open', async () => {
  const app = await renderApp({
    edits: [...SETUP_EDITS, buildDraft('2027-01-08'), buildDraft('2027-01-07')],
  });

  await pressButton('Finish Thursday 7 January');
  await app.waitUntilIdle();

  expect(app.getPathname()).toBe(`/balance/${STATION_ID}/2027-01-07/sales`);
});

it('offers a new balance after midnight', async () => {
  const app = await renderApp({
    edits: SALES_EDITS,
    now: `${TODAY}T23:59:30Z`,
  });

  await app.advanceTime(60_000);

  expect(
    await screen.findByRole('button', { name: 'Start today’s balance' }),
  ).toBeOnTheScreen();
});

it('leads a new owner to Products', async () => {
  const app = await renderApp({ edits: [buildStation()] });

  await pressButton('Add products');

  expect(app.getPathname()).toBe('/products');
});

it('shows a manager what needs attention', async () => {
  await renderApp({ login: 'manager', edits: SALES_EDITS });

  expect(await screen.findByText('6 days without a balance')).toBeOnTheScreen();
});

it('shows a clerk no chart, no Reports and no balance of others', async () => {
  await renderApp({ login: 'clerk', edits: SALES_EDITS });

  expect(await screen.findByText('No earlier balances yet')).toBeOnTheScreen();
  expect(screen.queryByText(/last 14 days|Reports|Needs attention/)).toBeNull();
});
