import type { RecordEdit } from '@forecount/domain';
import {
  buildNozzle,
  buildPriceChange,
  buildProduct,
  buildReading,
  buildStation,
  MONDAY,
  PRODUCT_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  selectDate,
  selectTime,
} from '@/test/userActions';

function renderDetail(...edits: RecordEdit[]) {
  return renderApp({
    login: 'manager',
    route: `/products/${PRODUCT_ID}`,
    edits: [buildStation(), buildProduct(), ...edits],
  });
}

it.each([
  ['no price change', [], 0],
  ['a scheduled change', [buildPriceChange('1250', TODAY, '23:30')], 1],
  ['an earlier change', [buildPriceChange('1250', MONDAY)], 2],
  ['a change earlier today', [buildPriceChange('1250', TODAY, '00:30')], 1],
])(
  'applies an edited price after %s',
  async (_description, edits, expectedChangeCount) => {
    const app = await renderDetail(...edits);

    await pressButton('Edit');
    await fillField('Unit price', '13');
    await pressButton('Save');
    await app.waitUntilIdle();

    expect(screen.getByText('13.00 MAD / L')).toBeOnTheScreen();
    expect(app.listServerRecords('priceChange')).toHaveLength(
      expectedChangeCount,
    );
  },
);

it('leaves the price of earlier days when it is edited after the first close', async () => {
  const app = await renderDetail(...buildClosedDay(MONDAY));

  await pressButton('Edit');
  await fillField('Unit price', '13');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('product')).toMatchObject([
    { unitPrice: '1000' },
  ]);
  expect(app.listServerRecords('priceChange')).toMatchObject([
    { unitPrice: '1300', effectiveDate: TODAY, effectiveTime: null },
  ]);
});

it('hides the initial stock after the first close', async () => {
  await renderDetail(...buildClosedDay(MONDAY));

  await pressButton('Edit');

  expect(await screen.findByLabelText('Low-stock alert')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Initial stock')).toBeNull();
});

it('schedules a price without changing the current one', async () => {
  await renderDetail();

  await pressButton(/Price changes/);
  await fillField('New price', '12,80');
  await selectDate('Effective date', '2027-01-15');
  await selectTime('Time', '14:30');
  await pressButton('Save');

  expect(
    await screen.findByText('12.80 from 15 Jan 2027 at 14:30'),
  ).toBeOnTheScreen();
  expect(screen.getByText('10.00 MAD / L')).toBeOnTheScreen();
});

it('schedules a price for the whole day after its time is cleared', async () => {
  await renderDetail();

  await pressButton(/Price changes/);
  await fillField('New price', '12,80');
  await selectDate('Effective date', '2027-01-15');
  await selectTime('Time', '14:30');
  await pressButton('Clear');
  await pressButton('Save');

  expect(await screen.findByText('12.80 from 15 Jan 2027')).toBeOnTheScreen();
});

it('cancels only a future price change', async () => {
  const app = await renderDetail(
    buildPriceChange('1250', MONDAY),
    buildPriceChange('1250', '2027-01-15'),
  );

  await pressButton(/Price changes/);
  await pressButton('Cancel the change of 15 Jan 2027');
  await pressButton('Cancel change');
  await app.waitUntilIdle();

  expect(screen.getByText('From 4 Jan 2027')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Cancel the change/ }),
  ).toBeNull();
});

it('saves the cost of the stock on hand', async () => {
  const app = await renderDetail();

  await pressButton(/Cost of stock on hand/);
  await fillField('Unit cost', '9.5');
  await selectDate('At the start of', MONDAY);
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('stockCost')).toMatchObject([
    { unitCost: '950', valuationDate: MONDAY, stockReceiptId: null },
  ]);
});

it('deletes a saved cost of the stock on hand', async () => {
  const app = await renderDetail();
  await pressButton(/Cost of stock on hand/);
  await fillField('Unit cost', '9.5');
  await pressButton('Save');
  await app.waitUntilIdle();

  await pressButton(/Cost of stock on hand/);
  await pressButton('Delete the cost of 9 Jan 2027');
  await pressButton('Delete');
  await app.waitUntilIdle();

  expect(
    app
      .listServerRecords('stockCost')
      .filter((cost) => cost.deletedAt === null),
  ).toEqual([]);
});

it('archives a product with its nozzles', async () => {
  const app = await renderDetail(buildNozzle('0'));

  await pressButton('Archive product');
  await pressButton('Archive');
  await app.waitUntilIdle();

  expect(screen.getByText('This product is archived')).toBeOnTheScreen();
  expect(app.listServerRecords('nozzle')).toMatchObject([{ archived: true }]);
});

it('restores an archived product', async () => {
  const app = await renderDetail(buildProduct({ archived: true }));

  await pressButton('Restore');
  await app.waitUntilIdle();

  expect(app.listServerRecords('product')).toMatchObject([{ archived: false }]);
});

it('lists metered sales', async () => {
  await renderDetail(
    buildNozzle('1000'),
    ...buildClosedDay(MONDAY, buildReading(MONDAY, '1030')),
  );

  await pressOption('Sales');

  expect(await screen.findByText('300.00 MAD')).toBeOnTheScreen();
});

it('leads from a fuel to its pumps and tanks', async () => {
  const app = await renderApp({
    route: '/products',
    edits: [buildStation(), buildProduct()],
  });

  await pressButton(/Diesel/);
  await pressButton(/Pumps and tanks/);

  expect(await screen.findByText('Add nozzle')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/fuel');
});

it('explains a link to an unknown product', async () => {
  await renderApp({ route: '/products/unknown', edits: [buildStation()] });

  expect(
    await screen.findByText('This product is not available'),
  ).toBeOnTheScreen();
});
