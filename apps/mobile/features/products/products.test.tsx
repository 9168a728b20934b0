import { createId } from '@forecount/domain';
import {
  buildProduct,
  buildStation,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  selectOption,
} from '@/test/userActions';

const SOURCE_ID = createId();

function buildSourceStation(currency: string) {
  const source = { stationId: SOURCE_ID, currency };
  return [
    buildStation({ name: 'South', currency }, SOURCE_ID),
    buildProduct({ ...source, name: 'DIESEL' }, createId()),
    buildProduct({ ...source, name: 'Kerosene', archived: true }, createId()),
    buildProduct(
      { ...source, name: 'Unleaded', unitPrice: '189.9' },
      createId(),
    ),
  ];
}

it('adds several products from a link, with a default unit by category', async () => {
  const app = await renderApp({
    route: '/products?action=add',
    edits: [buildStation()],
  });

  await fillField('Name', 'Diesel');
  await fillField('Unit price', '11,20');
  await fillField('Initial stock', '12 000');
  await pressButton('Save and add another');
  await screen.findByText('Diesel saved');
  await fillField('Name', 'Butane');
  await selectOption('Category', 'Gas');
  await fillField('Unit price', '50');
  await pressButton('Save');
  await app.waitUntilIdle();

  expect(app.listServerRecords('product')).toMatchObject([
    { name: 'Diesel', unit: 'L', unitPrice: '1120', currentStock: '12000' },
    { name: 'Butane', unit: 'btl', unitPrice: '5000', currentStock: '0' },
  ]);
  expect(screen.queryByTestId('sheet')).toBeNull();
});

it('refuses a duplicate name and keeps the input', async () => {
  await renderApp({
    route: '/products',
    edits: [buildStation(), buildProduct()],
  });

  await pressButton('Add product');
  await fillField('Name', ' diesel');
  await fillField('Unit price', '12');
  await pressButton('Save');

  expect(
    await screen.findByText(/already has a product with this name/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('12');
});

describe('a list of 300 products', () => {
  function renderProducts() {
    return renderApp({
      route: '/products',
      window: 'phone',
      edits: [
        buildStation(),
        buildProduct(),
        buildProduct({ name: 'Kerosene', archived: true }, createId()),
        buildProduct(
          { name: 'Thé vert', category: 'shop', lowStockThreshold: '101' },
          createId(),
        ),
        ...Array.from({ length: 297 }, (_, index) =>
          buildProduct({ name: `Item ${index}`, category: 'shop' }, createId()),
        ),
      ],
    });
  }

  it.each([
    [
      'a search without accents',
      () => fillField('Search products', 'the'),
      'Thé vert',
    ],
    ['low stock', () => pressOption('Low stock · 1'), 'Thé vert'],
    ['archived products', () => pressOption('Archived · 1'), 'Kerosene'],
  ])('filters by %s', async (_description, applyFilter, expectedName) => {
    await renderProducts();
    await screen.findByText('Diesel');
    expect(screen.queryByText(expectedName)).toBeNull();

    await applyFilter();

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
    expect(screen.queryByText('Diesel')).toBeNull();
  });
});

it('copies missing products with their price and without stock', async () => {
  const app = await renderApp({
    route: '/products',
    edits: [buildStation(), buildProduct(), ...buildSourceStation('MAD')],
  });

  await pressButton('Copy from another station');
  await pressButton('Copy 1 product');
  await app.waitUntilIdle();

  expect(
    app
      .listServerRecords('product')
      .filter(({ stationId }) => stationId === STATION_ID),
  ).toMatchObject([
    { name: 'Diesel' },
    { name: 'Unleaded', unitPrice: '189.9', currentStock: '0' },
  ]);
});

it('asks for each price when copying from another currency', async () => {
  await renderApp({
    route: '/products',
    edits: [buildStation(), buildProduct(), ...buildSourceStation('EUR')],
  });

  await pressButton('Copy from another station');
  await pressButton('Copy 1 product');
  await screen.findByText('Enter a price');
  await fillField('Price of Unleaded', '13.10');
  await pressButton('Copy 1 product');

  expect(await screen.findByText('13.10 MAD / L')).toBeOnTheScreen();
});

it('lets a clerk only read products, even from the add link', async () => {
  await renderApp({
    login: 'clerk',
    route: '/products?action=add',
    edits: [buildStation(), buildProduct()],
  });

  await screen.findByText('Diesel');
  expect(screen.queryByText('Add product')).toBeNull();

  await pressButton(/Diesel/);
  await screen.findByText('No receipts yet');
  expect(
    screen.queryByText(/^Edit$|Price changes|Cost of stock|Archive product/),
  ).toBeNull();
});
