import {
  buildReceipt,
  buildSale,
  buildUpsert,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { listTankGauges } from './listTankGauges';

function buildTank(archived: boolean) {
  return buildUpsert('tank', {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    name: 'Tank',
    capacity: '500',
    calibrationTable: [],
    archived,
  });
}

it('combines stock on hand, capacity and recent sales', async () => {
  const { store } = await openStationStore(
    buildTank(false),
    ...buildClosedDay(MONDAY, buildSale(MONDAY)),
    buildReceipt(TUESDAY, '140'),
  );

  expect(await store.read(listTankGauges, STATION_ID, TUESDAY)).toMatchObject([
    { level: '200', freeCapacity: '300', remainingDayCount: 5 },
  ]);
});

it('ignores archived tanks', async () => {
  const { store } = await openStationStore(buildTank(true));

  expect(await store.read(listTankGauges, STATION_ID, TUESDAY)).toEqual([]);
});
