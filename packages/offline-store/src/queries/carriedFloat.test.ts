import { addDays, type RecordEdit } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildOpeningFloat,
  buildStation,
  MONDAY,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { listCarriedFloatEdits } from './carriedFloat';

/** Monday was closed with a float of 500. Returns the amounts carried to Wednesday. */
async function listCarriedAmounts(...edits: RecordEdit[]) {
  const { store } = await openStationStore(
    buildStation({ enabledFeatures: ['cash_movements'] }),
    ...buildClosedDay(MONDAY, buildOpeningFloat(MONDAY, 500)),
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
      ...buildClosedDay(thursday, buildOpeningFloat(thursday, 900)),
    ),
  ).toEqual([500]);
});

it('prefers the float of a previous day that is still a draft', async () => {
  expect(
    await listCarriedAmounts(
      buildDraft(TUESDAY),
      buildOpeningFloat(TUESDAY, 700),
    ),
  ).toEqual([700]);
});

it('does not replace the float that the day has', async () => {
  expect(
    await listCarriedAmounts(
      buildDraft(WEDNESDAY),
      buildOpeningFloat(WEDNESDAY, 700),
    ),
  ).toEqual([]);
});

it('does not restore a float that a user removed', async () => {
  const float = buildOpeningFloat(WEDNESDAY, 500);

  expect(
    await listCarriedAmounts(
      buildDraft(WEDNESDAY),
      float,
      buildDeletion(float),
    ),
  ).toEqual([]);
});

it('skips the float of a discarded draft', async () => {
  const [draft, float] = [buildDraft(TUESDAY), buildOpeningFloat(TUESDAY, 500)];

  expect(
    await listCarriedAmounts(
      draft,
      float,
      buildDeletion(float),
      buildDeletion(draft),
    ),
  ).toEqual([500]);
});

it('carries nothing once cash movements are switched off', async () => {
  expect(await listCarriedAmounts(buildStation())).toEqual([]);
});
