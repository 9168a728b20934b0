import { createId } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildSale,
  buildStation,
  MONDAY,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { fireEvent, screen } from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { pressButton, selectOption } from '@/test/userActions';

import { buildSalesDay, findTextIn, renderReports } from './reportsFixture';

it('includes open balances until the switch leaves them out', async () => {
  await renderReports([
    ...buildSalesDay(MONDAY, '40'),
    buildExpense(TUESDAY),
    buildDraft(TODAY),
    buildSale(TODAY, { quantity: '10' }),
  ]);
  expect(await findTextIn('report-total-MAD', '470.00 MAD')).toBeOnTheScreen();
  expect(screen.getByText(/Includes 1 open balance/)).toBeOnTheScreen();

  await fireEvent(
    screen.getByLabelText('Closed balances only'),
    'valueChange',
    true,
  );

  expect(await findTextIn('report-total-MAD', '370.00 MAD')).toBeOnTheScreen();
  expect(screen.getByText('1 open balance is left out')).toBeOnTheScreen();
});

it('changes the period on a phone', async () => {
  await renderReports(buildSalesDay('2026-12-20', '25'), { window: 'phone' });
  expect(
    await screen.findByText('Nothing recorded in this period'),
  ).toBeOnTheScreen();

  await selectOption(/^Period/, 'Last month');

  expect(await findTextIn('report-total-MAD', '250.00 MAD')).toBeOnTheScreen();
});

it('leaves out a station that is unticked', async () => {
  const stationId = createId();
  await renderReports([
    ...buildSalesDay(MONDAY, '40'),
    buildStation({ name: 'South' }, stationId),
    buildExpense(MONDAY, { stationId }),
  ]);
  expect(await findTextIn('report-stations', '−30.00')).toBeOnTheScreen();

  await pressButton('Stations: 2 stations');
  await fireEvent.press(screen.getByRole('checkbox', { name: /South/ }));
  await pressButton('Done');

  expect(await findTextIn('report-total-MAD', '400.00 MAD')).toBeOnTheScreen();
});

it('is closed to a clerk', async () => {
  await renderReports([], { login: 'clerk' });

  expect(
    await screen.findByText('You don’t have access to this'),
  ).toBeOnTheScreen();
});
