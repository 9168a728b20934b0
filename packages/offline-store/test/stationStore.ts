import type { RecordEdit } from '@forecount/domain';
import {
  buildClose,
  buildDraft,
  buildProduct,
  buildStation,
} from '@forecount/domain/test/stationFixture';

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
