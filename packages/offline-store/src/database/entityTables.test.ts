import {
  createId,
  deriveStockCostId,
  ENTITIES,
  recordSchemas,
} from '@forecount/domain';
import {
  buildCount,
  buildExpense,
  buildNozzle,
  buildReading,
  buildReceipt,
  buildSale,
  buildUpsert,
  getBalanceId,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { getTableColumns } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { buildClosedDay } from '../../test/stationStore';
import { setUpDevice } from '../../test/syncFixture';
import { entityTables } from './entityTables';

function buildEditsOfEveryEntity(userId: string) {
  const customerId = createId();
  const currency = 'MAD';
  const product = { stationId: STATION_ID, productId: PRODUCT_ID };
  const line = { balanceId: getBalanceId(MONDAY), currency };
  const cost = {
    ...product,
    currency,
    stockReceiptId: null,
    valuationDate: MONDAY,
    unitCost: '912.345',
  };
  const calibrationTable = [
    { height: '0', volume: '0' },
    { height: '200', volume: '900' },
  ];
  return buildClosedDay(
    MONDAY,
    buildUpsert('team', { stationId: STATION_ID, name: 'Équipe de nuit' }),
    buildUpsert('priceChange', {
      ...product,
      currency,
      unitPrice: '131.9',
      effectiveDate: MONDAY,
      effectiveTime: null,
    }),
    buildUpsert('tank', {
      ...product,
      name: 'Tank 1',
      archived: false,
      capacity: '900',
      calibrationTable,
    }),
    buildUpsert(
      'customer',
      {
        stationId: STATION_ID,
        currency,
        name: "O'Neil",
        note: '',
        creditLimit: null,
        archived: false,
      },
      customerId,
    ),
    buildUpsert('stockCost', cost, deriveStockCostId(cost)),
    buildUpsert('fuelPayment', {
      ...line,
      customerId,
      paymentMethod: 'credit',
      amount: 500,
    }),
    buildUpsert('customerPayment', {
      ...line,
      customerId,
      paymentMethod: 'cash',
      amount: 900,
    }),
    buildUpsert('cashMovement', {
      ...line,
      type: 'bank_deposit',
      amount: 10 ** 12,
    }),
    buildUpsert('shift', { ...line, userId, cashCounted: 0 }),
    buildNozzle('10.5'),
    buildReading(MONDAY, '20.125'),
    buildSale(MONDAY, { quantity: '16.15' }),
    buildCount(MONDAY, '99999999.999'),
    buildExpense(MONDAY, { paidFromDrawer: false }),
    buildReceipt(MONDAY, '0.001'),
  );
}

it.each(ENTITIES)('has one column per field of %s', (entity) => {
  expect(Object.keys(getTableColumns(entityTables[entity])).sort()).toEqual(
    Object.keys(recordSchemas[entity].shape).sort(),
  );
});

it("reads back the server's exact record of every entity", async () => {
  const { fixture, device } = await setUpDevice('owner');

  await device.saveEdits(...buildEditsOfEveryEntity(device.store.userId));
  await device.engine.syncNow();

  expect(
    ENTITIES.filter((entity) => fixture.listServerRecords(entity).length === 0),
  ).toEqual([]);
  await device.expectServerRecords();
});
