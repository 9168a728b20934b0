import {
  buildDraft,
  buildProduct,
  buildSale,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '../renderApp';
import { fillField, pressButton, pressOption, pressTab } from '../userActions';

async function addStation(name: string, currency: string) {
  await pressButton('Add station');
  await fillField('Station name', name);
  await pressButton('Currency');
  await fillField('Search', currency);
  await pressOption(new RegExp(`^${currency}`));
  await pressButton('Save');
  await screen.findByRole('button', { name: `Open ${name}` });
}

it('check 2: shows Home amounts in each station’s own currency', async () => {
  await renderApp({ route: '/stations' });
  await addStation('A', 'MAD');
  await addStation('B', 'EUR');

  await pressTab('Home');
  expect(await screen.findAllByText('0.00 MAD')).toHaveLength(3);

  await pressButton('A, switch station');
  await pressOption('B EUR');
  expect(await screen.findAllByText('0.00 EUR')).toHaveLength(3);
  expect(screen.queryByText('0.00 MAD')).toBeNull();
});

it('check 3: refuses a currency change after a sale, and explains why', async () => {
  await renderApp({
    route: '/stations',
    edits: [
      buildStation({ name: 'A' }),
      buildProduct(),
      buildDraft(TODAY),
      buildSale(TODAY),
    ],
  });

  await pressButton('Edit A');
  await pressButton('Currency');

  expect(screen.queryByTestId('option-picker')).toBeNull();
  expect(
    screen.getByText(/This station already has amounts recorded in MAD/),
  ).toBeOnTheScreen();
});
