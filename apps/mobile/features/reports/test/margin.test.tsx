import {
  buildReceipt,
  buildSale,
  MONDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/test/userActions';

import { findTextIn, renderReports } from './reportsFixture';

beforeEach(() =>
  renderReports([
    buildReceipt(MONDAY, '6000'),
    ...buildClosedDay(
      MONDAY,
      buildSale(MONDAY, { quantity: '1000', unitPrice: '1120' }),
    ),
  ]),
);

it('uses the weighted average once the missing costs are entered', async () => {
  expect(await findTextIn('report-total-MAD', 'Unknown')).toBeOnTheScreen();

  await pressButton('Enter cost of Diesel');
  await fillField('Stock on hand at the start of 4 Jan 2027', '10.00');
  await fillField(/^6,000.L received on 4 Jan 2027/, '10,50');
  await pressButton('Save');

  expect(await findTextIn('report-total-MAD', '900.00 MAD')).toBeOnTheScreen();
  expect(
    await findTextIn('report-total-MAD', 'Sales − expenses'),
  ).toBeOnTheScreen();
});

it('asks for at least one cost', async () => {
  await pressButton('Enter cost of Diesel');
  await pressButton('Save');

  expect(await screen.findByText('Enter at least one cost')).toBeOnTheScreen();
});
