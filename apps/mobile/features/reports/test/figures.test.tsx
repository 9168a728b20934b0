import {
  buildCount,
  buildDraft,
  buildSale,
  MONDAY,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { pressButton, pressOption } from '@/test/userActions';

import { buildSalesDay, findTextIn, renderReports } from './reportsFixture';

it('compares a month to date with the same days of the previous month', async () => {
  await renderReports([
    ...buildSalesDay('2026-12-05', '40'),
    ...buildSalesDay('2026-12-20', '99'),
    ...buildSalesDay(MONDAY, '50'),
  ]);

  expect(await findTextIn('report-total-MAD', '+25%')).toBeOnTheScreen();
});

it('shows the value of a bar and leads to its balance', async () => {
  const app = await renderReports([
    ...buildSalesDay(MONDAY, '40'),
    ...buildSalesDay(TUESDAY, '10'),
  ]);

  await pressOption(/^Monday 4 January/);
  expect(await findTextIn('report-trend', '400.00 MAD')).toBeOnTheScreen();
  await pressButton('See the day');
  await pressButton(/^Mon 4 Jan/);

  expect(app.getPathname()).toBe(`/history/${STATION_ID}/${MONDAY}`);
  expect(
    screen.queryByTestId('sheet', { includeHiddenElements: true }),
  ).toBeNull();
});

it('lists the days behind a product', async () => {
  await renderReports([
    ...buildSalesDay(MONDAY, '40'),
    ...buildSalesDay(TUESDAY, '10'),
  ]);

  await pressButton(/^Diesel · 50/);

  expect(
    await screen.findByRole('button', { name: /^Tue 5 Jan 100.00/ }),
  ).toBeOnTheScreen();
});

it('opens the cumulative variances from a link', async () => {
  await renderReports(
    buildClosedDay(
      MONDAY,
      buildSale(MONDAY, { quantity: '100' }),
      buildCount(MONDAY, '3890'),
    ),
    {
      route: `/reports?stationId=${STATION_ID}&section=stock`,
    },
  );

  expect(await findTextIn('sheet', '10 L short')).toBeOnTheScreen();
  expect(
    await findTextIn('sheet', '100.00 MAD · 10% of 100 L sold'),
  ).toBeOnTheScreen();
});

it('shows the variance of the attention item that opened it', async () => {
  await renderReports(
    [
      ...buildClosedDay(MONDAY, buildSale(MONDAY), buildCount(MONDAY, '3950')),
      buildDraft(TODAY),
      buildCount(TODAY, '3000'),
    ],
    { route: '/stations' },
  );

  await pressButton(/Diesel: 10 L short in 30 days/);

  expect(await findTextIn('sheet', '10 L short')).toBeOnTheScreen();
});
