import type { RecordByEntity } from '../records/entities';
import type { PushEntity } from '../records/entityNames';

export type RecordFilter =
  | { type: 'ids'; ids: string[] }
  /** Every record whose stationId is in stationIds. */
  | { type: 'stations'; stationIds: string[] }
  /** Compares businessDate for a balance, else date. A null toDate has no upper bound. */
  | {
      type: 'dates';
      stationId: string;
      fromDate: string;
      toDate: string | null;
    }
  /** Events of type "late_entry" about these records, resolved or not. */
  | { type: 'late_entries'; targetRecordIds: string[] };

/** Read access to one organisation's records, on PostgreSQL, SQLite or memory. */
export interface RecordReader {
  /** Returns the matching records, tombstones included. */
  findRecords<E extends PushEntity>(
    entity: E,
    filter: RecordFilter,
  ): Promise<RecordByEntity[E][]>;

  /** Returns the latest businessDate before date whose balance is closed or reopened. */
  findPreviousClosedDate(
    stationId: string,
    date: string,
  ): Promise<string | null>;
}
