import { createId } from '@forecount/domain';
import {
  buildProduct,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { openStationStore } from '../../test/stationStore';
import { getBalanceWorksheet } from './getBalanceWorksheet';

it('sorts products by category, then by name', async () => {
  const { store } = await openStationStore(
    buildProduct({ name: 'Biscuits', category: 'shop' }, createId()),
    buildProduct({ name: 'AdBlue', category: 'shop' }, createId()),
  );

  const worksheet = await store.read(getBalanceWorksheet, STATION_ID, TUESDAY);

  expect(worksheet?.products.map(({ name }) => name)).toEqual([
    'Diesel',
    'AdBlue',
    'Biscuits',
  ]);
});
