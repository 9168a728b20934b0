import { deriveStockCostId } from '@forecount/domain';
import {
  buildCount,
  buildDraft,
  buildNozzle,
  buildProduct,
  buildReading,
  buildReceipt,
  buildSale,
  buildUpsert,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import {
  listDailyProductSales,
  listProductCounts,
  listProductReceipts,
  listStockValuations,
} from './productActivity';

const PRODUCT = { id: PRODUCT_ID, stationId: STATION_ID };

function buildCost(
  stockReceiptId: string | null,
  valuationDate: string | null,
) {
  const payload = {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    stockReceiptId,
    valuationDate,
    unitCost: '950',
    currency: 'MAD',
  };
  return buildUpsert('stockCost', payload, deriveStockCostId(payload));
}

it('pages receipts from the newest, with their costs', async () => {
  const receipt = buildReceipt(TUESDAY, '20');
  const { store } = await openStationStore(
    buildReceipt(WEDNESDAY, '30'),
    receipt,
    buildReceipt(MONDAY, '10'),
    buildCost(receipt.recordId, null),
  );

  expect(await store.read(listProductReceipts, PRODUCT, 2)).toMatchObject([
    { quantity: '30', unitCost: null },
    { quantity: '20', unitCost: '950' },
  ]);
});

it('includes metered sales of closed and open days', async () => {
  const { store } = await openStationStore(
    buildNozzle('1000'),
    ...buildClosedDay(MONDAY, buildReading(MONDAY, '1010')),
    ...buildClosedDay(TUESDAY),
    buildDraft(WEDNESDAY),
    buildReading(WEDNESDAY, '1030'),
    buildSale(WEDNESDAY, { quantity: '5' }),
  );

  expect(await store.read(listDailyProductSales, PRODUCT, 2)).toEqual([
    { date: WEDNESDAY, quantity: '25', amount: 25_000, isClosed: false },
    { date: MONDAY, quantity: '10', amount: 10_000, isClosed: true },
  ]);
});

it('lists the sales of a service, which has no stock line', async () => {
  const { store } = await openStationStore(
    buildProduct({ category: 'service' }),
    ...buildClosedDay(MONDAY, buildSale(MONDAY)),
  );

  expect(await store.read(listDailyProductSales, PRODUCT, 5)).toMatchObject([
    { date: MONDAY, quantity: '40' },
  ]);
});

it('lists counted days, with a variance once they are closed', async () => {
  const { store } = await openStationStore(
    ...buildClosedDay(MONDAY, buildSale(MONDAY), buildCount(MONDAY, '55')),
    ...buildClosedDay(TUESDAY, buildCount(TUESDAY, null)),
    buildDraft(WEDNESDAY),
    buildCount(WEDNESDAY, '50'),
  );

  expect(await store.read(listProductCounts, PRODUCT, 5)).toMatchObject([
    { date: WEDNESDAY, closingCounted: '50', figures: null },
    { date: MONDAY, figures: { variance: '5', isFlagged: true } },
  ]);
});

it('lists valuations without the costs of receipts', async () => {
  const receipt = buildReceipt(TUESDAY, '20');
  const { store } = await openStationStore(
    receipt,
    buildCost(receipt.recordId, null),
    buildCost(null, MONDAY),
  );

  expect(await store.read(listStockValuations, PRODUCT, 5)).toMatchObject([
    { valuationDate: MONDAY },
  ]);
});

it('scans no table that grows with history', async () => {
  const { store, connection } = await openStationStore(
    ...buildClosedDay(MONDAY, buildSale(MONDAY), buildReceipt(MONDAY, '1')),
  );

  const plan = await connection.explainStatements(async () => {
    await store.read(listProductReceipts, PRODUCT, 30);
    await store.read(listDailyProductSales, PRODUCT, 30);
    await store.read(listProductCounts, PRODUCT, 30);
  });

  expect(String(plan)).toContain('stock_lines_product_date');
  expect(String(plan)).not.toMatch(/SCAN (balances|sale_|stock_)/);
});
