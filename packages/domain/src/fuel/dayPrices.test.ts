import { expect, it } from 'vitest';

import {
  buildUpsert,
  PRODUCT_ID,
  STATION_ID,
  StationFixture,
  TUESDAY,
} from '../../test/stationFixture';
import { getDayPrices } from './dayPrices';

async function getPricesAfter(...changes: [string, string | null][]) {
  const fixture = await StationFixture.create(
    ...changes.map(([unitPrice, effectiveTime]) =>
      buildUpsert('priceChange', {
        stationId: STATION_ID,
        productId: PRODUCT_ID,
        unitPrice,
        effectiveDate: TUESDAY,
        effectiveTime,
        currency: 'MAD',
      }),
    ),
  );
  return getDayPrices(
    fixture.getProduct(),
    fixture.listRecords('priceChange'),
    TUESDAY,
  );
}

it.each([null, '00:00'])(
  'opens the day with a change whose time is %s',
  async (time) => {
    expect(await getPricesAfter(['1100', time])).toEqual({
      openingPrice: '1100',
      changes: [],
    });
  },
);

it('keeps the last saved of two changes at the same time', async () => {
  expect(
    await getPricesAfter(['1100', '14:00'], ['1200', '14:00']),
  ).toMatchObject({
    openingPrice: '1000',
    changes: [{ unitPrice: '1200' }],
  });
});
