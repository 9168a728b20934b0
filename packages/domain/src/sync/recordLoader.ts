import type { RecordBatch, RecordByEntity } from '../records/entities';
import type { PushEntity } from '../records/entityNames';
import type { RecordFilter, RecordReader } from './recordReader';

/** Precedes every valid business date. */
export const EARLIEST_DATE = '1969-12-31';

/** Accumulates the results of several reads. A record can appear in batch twice. */
export class RecordLoader {
  batch: RecordBatch = {};
  private readonly reader: RecordReader;

  constructor(reader: RecordReader) {
    this.reader = reader;
  }

  async loadRecords<E extends PushEntity>(
    entity: E,
    filter: RecordFilter,
  ): Promise<RecordByEntity[E][]> {
    const records = await this.reader.findRecords(entity, filter);
    this.batch = {
      ...this.batch,
      [entity]: [...(this.batch[entity] ?? []), ...records],
    };
    return records;
  }

  async loadByIds<E extends PushEntity>(
    entity: E,
    ids: readonly string[],
  ): Promise<RecordByEntity[E][]> {
    return ids.length === 0
      ? []
      : this.loadRecords(entity, { type: 'ids', ids: [...new Set(ids)] });
  }

  async loadByStation(
    entities: readonly PushEntity[],
    stationId: string,
  ): Promise<void> {
    for (const entity of entities) {
      await this.loadRecords(entity, {
        type: 'stations',
        stationIds: [stationId],
      });
    }
  }

  async loadByDates(
    entities: readonly PushEntity[],
    range: { stationId: string; fromDate: string; toDate: string | null },
  ): Promise<void> {
    for (const entity of entities) {
      await this.loadRecords(entity, { type: 'dates', ...range });
    }
  }
}
