import {
  ENTITIES,
  hasBeenClosed,
  type Entity,
  type PushEntity,
  type RecordBatch,
  type RecordByEntity,
  type RecordFilter,
  type RecordReader,
} from '../src';

function getRecordDate(record: RecordByEntity[PushEntity]): string | null {
  if ('businessDate' in record) {
    return record.businessDate;
  }
  return 'date' in record ? record.date : null;
}

function createPredicate(
  filter: RecordFilter,
): (record: RecordByEntity[PushEntity]) => boolean {
  switch (filter.type) {
    case 'ids': {
      const ids = new Set(filter.ids);
      return (record) => ids.has(record.id);
    }
    case 'stations':
      return (record) =>
        'stationId' in record && filter.stationIds.includes(record.stationId);
    case 'late_entries': {
      const targetIds = new Set<string | null>(filter.targetRecordIds);
      return (record) =>
        'lateEntry' in record &&
        record.type === 'late_entry' &&
        targetIds.has(record.targetRecordId);
    }
    case 'dates':
      return (record) => {
        const date = getRecordDate(record);
        return (
          'stationId' in record &&
          record.stationId === filter.stationId &&
          date !== null &&
          date >= filter.fromDate &&
          (filter.toDate === null || date <= filter.toDate)
        );
      };
  }
}

/** One organisation's records in memory, for tests and the in-memory server. */
export class MemoryRecordStore implements RecordReader {
  private readonly tables = new Map(
    ENTITIES.map((entity) => [
      entity,
      new Map<string, RecordByEntity[Entity]>(),
    ]),
  );

  listRecords<E extends Entity>(entity: E): RecordByEntity[E][] {
    return [
      ...(this.tables.get(entity)?.values() ?? []),
    ] as RecordByEntity[E][];
  }

  getRecord<E extends Entity>(
    entity: E,
    id: string,
  ): RecordByEntity[E] | undefined {
    return this.tables.get(entity)?.get(id) as RecordByEntity[E] | undefined;
  }

  storeRecords(batch: RecordBatch): void {
    for (const [entity, table] of this.tables) {
      for (const record of batch[entity] ?? []) {
        table.set(record.id, record);
      }
    }
  }

  async findRecords<E extends PushEntity>(
    entity: E,
    filter: RecordFilter,
  ): Promise<RecordByEntity[E][]> {
    return this.listRecords(entity).filter(createPredicate(filter));
  }

  async findPreviousClosedDate(
    stationId: string,
    date: string,
  ): Promise<string | null> {
    const dates = this.listRecords('balance')
      .filter(
        (balance) =>
          balance.stationId === stationId &&
          balance.businessDate < date &&
          hasBeenClosed(balance),
      )
      .map((balance) => balance.businessDate);
    return dates.sort().at(-1) ?? null;
  }
}
