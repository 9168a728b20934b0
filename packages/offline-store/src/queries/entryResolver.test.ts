import type { RecordEdit } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildNozzle,
  buildReading,
  buildSale,
  MONDAY,
  NOZZLE_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { expect, test } from 'vitest';

import { openStationStore } from '../../test/stationStore';
import { loadEntryResolver, type EntryEdit } from './entryResolver';

async function resolveEdit(
  storedEdits: RecordEdit[],
  recordEdit: RecordEdit,
  scope?: EntryEdit['scope'],
) {
  const { store } = await openStationStore(...storedEdits);
  const edit = { payload: null, ...recordEdit, scope };
  const resolveEntry = await store.read(loadEntryResolver, [edit]);
  return resolveEntry(edit);
}

test('a line takes its station and date from its balance', async () => {
  const entry = await resolveEdit([buildDraft(MONDAY)], buildSale(MONDAY));
  expect(entry).toMatchObject({
    station: { name: 'North' },
    date: MONDAY,
    storedValues: null,
  });
});

test('a line without a balance takes them from scope', async () => {
  const entry = await resolveEdit([], buildSale(MONDAY), {
    stationId: STATION_ID,
    date: MONDAY,
  });
  expect(entry).toMatchObject({ station: { name: 'North' }, date: MONDAY });
});

test('a deletion has the values of the stored record', async () => {
  const sale = buildSale(MONDAY);
  const entry = await resolveEdit(
    [buildDraft(MONDAY), sale],
    buildDeletion(sale),
  );
  expect(entry).toMatchObject({
    isDeletion: true,
    values: { quantity: '40', currency: 'MAD' },
  });
});

test("a meter reading resolves its nozzle and the nozzle's product", async () => {
  const entry = await resolveEdit(
    [buildNozzle('0'), buildDraft(MONDAY)],
    buildReading(MONDAY, '10'),
  );
  expect(entry.namesById.get(NOZZLE_ID)).toBe('Pump 1');
  expect(entry.product?.unit).toBe('L');
});
