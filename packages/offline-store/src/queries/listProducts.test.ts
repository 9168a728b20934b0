import { createId, type RecordEdit } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildNozzle,
  buildPriceChange,
  buildProduct,
  buildReading,
  buildReceipt,
  buildSale,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { listProducts } from './listProducts';

async function listProductsAfter(...edits: RecordEdit[]) {
  const { store } = await openStationStore(...edits);
  return store.read(listProducts, STATION_ID, TUESDAY);
}

it('sorts accented and numbered names in natural order', async () => {
  const names = ['Huile 10', 'Éthanol', 'Huile 5'];

  const products = await listProductsAfter(
    ...names.map((name) => buildProduct({ name }, createId())),
  );

  expect(products.map(({ name }) => name)).toEqual([
    'Diesel',
    'Éthanol',
    'Huile 5',
    'Huile 10',
  ]);
});

describe('stockOnHand', () => {
  it('counts only the receipts and sales after the last close', async () => {
    const products = await listProductsAfter(
      ...buildClosedDay(MONDAY, buildSale(MONDAY), buildReceipt(MONDAY, '5')),
      buildDraft(TUESDAY),
      buildSale(TUESDAY, { quantity: '0.1' }),
      buildSale(TUESDAY, { quantity: '0.2' }),
      buildReceipt(WEDNESDAY, '10'),
    );

    expect(products).toMatchObject([
      { currentStock: '65', stockOnHand: '74.7' },
    ]);
  });

  it('ignores a deleted sale', async () => {
    const sale = buildSale(MONDAY);

    const products = await listProductsAfter(
      buildDraft(MONDAY),
      sale,
      buildDeletion(sale),
    );

    expect(products).toMatchObject([{ stockOnHand: '100' }]);
  });

  it('subtracts the metered sales of consecutive drafts once', async () => {
    const products = await listProductsAfter(
      buildNozzle('1000'),
      ...buildClosedDay(MONDAY, buildReading(MONDAY, '1010')),
      buildDraft(TUESDAY),
      buildReading(TUESDAY, '1030'),
      buildDraft(WEDNESDAY),
      buildReading(WEDNESDAY, '1060', { testReturnVolume: '5' }),
    );

    expect(products).toMatchObject([{ currentStock: '90', stockOnHand: '45' }]);
  });

  it('decides whether the stock is low', async () => {
    const products = await listProductsAfter(
      buildProduct({ lowStockThreshold: '61' }),
      buildDraft(MONDAY),
      buildSale(MONDAY),
    );

    expect(products).toMatchObject([{ isLowStock: true }]);
  });
});

describe('effectivePrice', () => {
  it("is the product's own price before its first change", async () => {
    expect(
      await listProductsAfter(buildPriceChange('1300', WEDNESDAY)),
    ).toMatchObject([{ effectivePrice: '1000' }]);
  });

  it('is the last change up to the end of the date', async () => {
    const products = await listProductsAfter(
      buildPriceChange('1100', MONDAY),
      buildPriceChange('1250.5', TUESDAY, '14:00'),
      buildPriceChange('1200', TUESDAY),
      buildPriceChange('1300', WEDNESDAY),
    );

    expect(products).toMatchObject([{ effectivePrice: '1250.5' }]);
  });

  it('ignores a deleted change', async () => {
    const change = buildPriceChange('1200', TUESDAY);

    const products = await listProductsAfter(
      buildPriceChange('1100', MONDAY),
      change,
      buildDeletion(change),
    );

    expect(products).toMatchObject([{ effectivePrice: '1100' }]);
  });
});
