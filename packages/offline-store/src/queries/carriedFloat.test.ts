import {
  addDays,
  deriveOpeningFloatId,
  type RecordEdit,
} from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { listCarriedFloatEdits } from './carriedFloat';

function buildFloat(date: string, amount: number) {
  const balanceId = getBalanceId(date);
  return buildUpsert(
    'cashMovement',
    { balanceId, type: 'opening_float', amount, currency: 'MAD' },
    deriveOpeningFloatId(balanceId),
  );
}

/** Monday was closed with a float of 500. Returns the amounts carried to Wednesday. */
async function listCarriedAmounts(...edits: RecordEdit[]) {
  const { store } = await openStationStore(
    buildStation({ enabledFeatures: ['cash_movements'] }),
    ...buildClosedDay(MONDAY, buildFloat(MONDAY, 500)),
  );
  for (const edit of edits) {
    await store.saveEdits([edit]);
  }
  const floatEdits = await store.read(
    listCarriedFloatEdits,
    STATION_ID,
    WEDNESDAY,
  );
  return floatEdits.map(({ payload }) => payload.amount);
}

it('carries the float of the last closed day', async () => {
  expect(await listCarriedAmounts()).toEqual([500]);
});

it('ignores the float of a later closed day', async () => {
  const thursday = addDays(WEDNESDAY, 1);

  expect(
    await listCarriedAmounts(
      ...buildClosedDay(thursday, buildFloat(thursday, 900)),
    ),
  ).toEqual([500]);
});

it('prefers the float of a previous day that is still a draft', async () => {
  expect(
    await listCarriedAmounts(buildDraft(TUESDAY), buildFloat(TUESDAY, 700)),
  ).toEqual([700]);
});

it('does not replace the float that the day has', async () => {
  expect(
    await listCarriedAmounts(buildDraft(WEDNESDAY), buildFloat(WEDNESDAY, 700)),
  ).toEqual([]);
});

it('does not restore a float that a user removed', async () => {
  const float = buildFloat(WEDNESDAY, 500);

  expect(
    await listCarriedAmounts(
      buildDraft(WEDNESDAY),
      float,
      buildDeletion(float),
    ),
  ).toEqual([]);
});

it('carries nothing once cash movements are switched off', async () => {
  expect(await listCarriedAmounts(buildStation())).toEqual([]);
});
