import type { Role } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildSale,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { buildClosedDay } from '../../test/stationStore';
import { setUpDevice } from '../../test/syncFixture';
import {
  listBalanceOverviews,
  type BalanceOverviewFilter,
} from './listBalanceOverviews';
import { listOpenBalances } from './listOpenBalances';

/** Monday is closed and the clerk took part; Tuesday is reopened; Wednesday is a draft. */
async function openStore(role: Role) {
  const { fixture, device } = await setUpDevice('clerk');
  await device.saveEdits(
    buildDraft(MONDAY),
    buildSale(MONDAY, { quantity: '1' }),
  );
  await device.engine.syncNow();
  await fixture.pushEdits(
    ...buildClosedDay(MONDAY),
    ...buildClosedDay(TUESDAY),
  );
  const discardedDraft = buildDraft('2027-01-07');
  await fixture.pushEdits(
    fixture.buildReopen(TUESDAY),
    buildSale(TUESDAY, { quantity: '2' }),
    buildDraft(WEDNESDAY),
    buildSale(WEDNESDAY, { quantity: '3' }),
    discardedDraft,
    buildDeletion(discardedDraft),
  );
  return (await fixture.openSyncedDevice(role)).store;
}

describe('listBalanceOverviews', () => {
  it('has stored totals for a closed balance and live totals for open ones', async () => {
    const store = await openStore('manager');

    const overviews = await store.read(listBalanceOverviews, {
      stationId: STATION_ID,
    });

    expect(overviews.map(({ totals }) => totals.totalSales)).toEqual([
      3000, 2000, 1000,
    ]);
  });

  it.each<[Role, Partial<BalanceOverviewFilter>, string[]]>([
    ['manager', { fromDate: TUESDAY, toDate: TUESDAY }, [TUESDAY]],
    ['manager', { statuses: ['closed', 'draft'] }, [WEDNESDAY, MONDAY]],
    ['manager', { statuses: ['draft'] }, [WEDNESDAY]],
    ['manager', { limit: 2 }, [WEDNESDAY, TUESDAY]],
    ['clerk', { limit: 2 }, [WEDNESDAY, MONDAY]],
    ['clerk', { isParticipantOnly: true }, [MONDAY]],
  ])('filters for a %s by %j', async (role, filter, expectedDates) => {
    const store = await openStore(role);

    const overviews = await store.read(listBalanceOverviews, {
      stationId: STATION_ID,
      ...filter,
    });

    expect(overviews.map(({ balance }) => balance.businessDate)).toEqual(
      expectedDates,
    );
  });
});

describe('listOpenBalances', () => {
  it.each<[Role, string[]]>([
    ['manager', [TUESDAY, WEDNESDAY]],
    ['clerk', [WEDNESDAY]],
  ])(
    'lists those that a %s may read, oldest first',
    async (role, expectedDates) => {
      const store = await openStore(role);

      const balances = await store.read(listOpenBalances, STATION_ID);

      expect(balances.map(({ businessDate }) => businessDate)).toEqual(
        expectedDates,
      );
    },
  );
});
