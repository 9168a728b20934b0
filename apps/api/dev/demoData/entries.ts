import {
  getUtcOffset,
  type PayloadInputByEntity,
  type PushEntity,
  type RecordUpsert,
} from '@forecount/domain';

import type { DemoDay } from './days';
import type { DemoPerson } from './types';

export type DemoEdit = RecordUpsert<PushEntity>;

/** The edits that one person saves at one time. */
export interface DemoEntry {
  author: DemoPerson;
  createdAt: string;
  edits: DemoEdit[];
}

export function buildUpsert<E extends PushEntity>(
  entity: E,
  recordId: string,
  payload: PayloadInputByEntity[E],
): RecordUpsert<E> {
  return { entity, op: 'upsert', recordId, payload };
}

/** time is HH:mm in the station's zone. */
export function buildEntry(
  author: DemoPerson,
  { station, date }: DemoDay,
  time: string,
  edits: DemoEdit[],
): DemoEntry {
  const offset = getUtcOffset(new Date(`${date}T12:00Z`), station.timezone);
  return { author, createdAt: `${date}T${time}:00${offset}`, edits };
}
