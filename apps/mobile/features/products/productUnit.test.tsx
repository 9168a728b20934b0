import type { RecordEdit } from '@forecount/domain';
import {
  buildProduct,
  buildReceipt,
  buildStation,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

const PRODUCT_ROUTE = `/products/${PRODUCT_ID}`;

function renderRoute(route: string, ...edits: RecordEdit[]) {
  return renderApp({
    route,
    edits: [buildStation(), buildProduct(), ...edits],
  });
}

it('changes the unit of a product that has no recorded quantity', async () => {
  const app = await renderRoute(PRODUCT_ROUTE);

  await pressButton('Edit');
  await fillField('Unit', 'kg');
  await pressButton('Save');
  await app.waitForSync();

  expect(app.listServerRecords('product')).toMatchObject([{ unit: 'kg' }]);
});

it('locks the unit after a stock receipt, and says what to do instead', async () => {
  await renderRoute(PRODUCT_ROUTE, buildReceipt(TODAY, '500'));

  await pressButton('Edit');

  expect(await screen.findByLabelText('Unit')).toBeDisabled();
  expect(
    screen.getByText(/archive this product and add a new one/),
  ).toBeOnTheScreen();
});

it('refuses a typed unit when the lock syncs during the edit', async () => {
  const app = await renderRoute(PRODUCT_ROUTE);
  await pressButton('Edit');
  await fillField('Unit', 'kg');
  await app.pushEdits([buildReceipt(TODAY, '500')], 'clerk');
  await app.waitForSync();

  await pressButton('Save');

  expect(
    await screen.findByText(/The unit can no longer change/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit')).toBeEnabled();
});

it.each([
  [
    'sale',
    `/balance/${STATION_ID}/${TODAY}/sales`,
    'Quantity, Diesel',
    /Quantity: 40\sL/,
  ],
  [
    'count',
    `/balance/${STATION_ID}/${TODAY}/stock`,
    'Counted, Diesel',
    /Count: 40\sL/,
  ],
])(
  'lists an offline %s as failed, in its own unit, after a change of unit',
  async (_name, route, label, details) => {
    const app = await renderRoute(route);
    await app.setOnline(false);
    await fillField(label, '40');
    await pressButton('Save');
    await app.waitUntilIdle();
    await app.pushEdits([buildProduct({ unit: 'kg' })]);

    await app.setOnline(true);
    await app.waitForSync();
    await app.navigate('/settings');

    expect(
      await screen.findByText(/The product’s unit has changed/),
    ).toBeOnTheScreen();
    expect(screen.getByText(details)).toBeOnTheScreen();
  },
);
