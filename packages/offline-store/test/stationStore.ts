import type { RecordEdit } from '@forecount/domain';
import {
  buildClose,
  buildDraft,
  buildProduct,
  buildStation,
  buildUpsert,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';

import { getBalanceDetail, type OfflineStore } from '../src';
import { RecordingConnection } from './recordingConnection';
import { openTestStore } from './testStore';

/** Builds the edits that start date, add entries and close it. */
export function buildClosedDay(date: string, ...entries: RecordEdit[]) {
  return [
    ...[1, 2, 3].map((step) => buildDraft(date, step)),
    ...entries,
    buildClose(date),
  ];
}

/** Opens an owner's store with the fixture's station and product, and saves edits. */
export async function openStationStore(...edits: RecordEdit[]) {
  const connection = new RecordingConnection();
  const store = await openTestStore({ connection });
  await store.saveEdits([buildStation(), buildProduct(), ...edits]);
  return { store, connection };
}

export async function reopenDay(
  store: OfflineStore,
  date: string,
  ...edits: RecordEdit[]
) {
  const { id, closeEventId } = (await store.read(
    getBalanceDetail,
    STATION_ID,
    date,
  ))!.balance!;
  await store.saveEdits([
    buildUpsert('balanceEvent', {
      type: 'reopened',
      balanceId: id,
      closeEventId: closeEventId!,
      reason: 'Recount',
    }),
    ...edits,
  ]);
}
