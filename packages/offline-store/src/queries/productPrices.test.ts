import {
  buildDeletion,
  buildPriceChange,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { openStationStore } from '../../test/stationStore';
import { listCurrentPriceChanges, listPriceHistory } from './productPrices';

function openPricedStore() {
  const cancelledChange = buildPriceChange('9', '2027-01-07');
  return openStationStore(
    buildPriceChange('1', '2027-01-01'),
    buildPriceChange('2', '2027-01-05'),
    buildPriceChange('3', '2027-01-09', '14:00'),
    buildPriceChange('4', '2027-02-01'),
    cancelledChange,
    buildDeletion(cancelledChange),
  );
}

it('lists the last earlier change and every change from the date on', async () => {
  const { store } = await openPricedStore();

  const changes = await store.read(
    listCurrentPriceChanges,
    [STATION_ID],
    '2027-01-09',
  );

  expect(changes.map((change) => change.unitPrice).sort()).toEqual([
    '2',
    '3',
    '4',
  ]);
});

it('pages the history from the latest change', async () => {
  const { store } = await openPricedStore();

  const changes = await store.read(
    listPriceHistory,
    { id: PRODUCT_ID, stationId: STATION_ID },
    3,
  );

  expect(changes.map((change) => change.unitPrice)).toEqual(['4', '3', '2']);
});
