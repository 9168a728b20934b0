import {
  buildDraft,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { getReceiptLockingBalance } from './getReceiptLockingBalance';

it('locks a date without a balance by the next closed one', async () => {
  const { store } = await openStationStore(...buildClosedDay(TUESDAY));

  expect(
    await store.read(getReceiptLockingBalance, STATION_ID, MONDAY),
  ).toMatchObject({ businessDate: TUESDAY });
});

it.each([MONDAY, WEDNESDAY])(
  'does not lock %s, which belongs to no closed balance',
  async (date) => {
    const { store } = await openStationStore(
      buildDraft(MONDAY),
      ...buildClosedDay(TUESDAY),
    );

    expect(
      await store.read(getReceiptLockingBalance, STATION_ID, date),
    ).toBeNull();
  },
);
