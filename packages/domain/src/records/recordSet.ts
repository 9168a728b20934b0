import isEqual from 'fast-deep-equal';

import type { RecordBatch, RecordByEntity } from './entities';
import {
  BALANCE_CONTENT_ENTITIES,
  ENTITIES,
  type BalanceContentEntity,
  type Entity,
  type PushEntity,
} from './entityNames';

type AnyRecord = RecordByEntity[Entity];
type StationChildEntity = Exclude<
  PushEntity,
  BalanceContentEntity | 'station' | 'balanceEvent'
>;

interface JournalEntry {
  entity: Entity;
  previousRecord: AnyRecord | undefined;
  record: AnyRecord;
}

const balanceContentEntities = new Set<Entity>(BALANCE_CONTENT_ENTITIES);

function getGroupKey(entity: Entity, record: AnyRecord): string {
  if ('targetRecordId' in record) {
    return `${entity}/${record.targetEntity}/${record.targetRecordId}`;
  }
  const stationId = 'stationId' in record ? record.stationId : '';
  return balanceContentEntities.has(entity) && 'date' in record
    ? `${entity}/${stationId}/${record.date}`
    : `${entity}/${stationId}`;
}

/** An indexed, in-memory set of records that journals its writes. It never mutates a record. */
export class RecordSet {
  private readonly recordsByKey = new Map<string, AnyRecord>();
  private readonly groups = new Map<string, Map<string, AnyRecord>>();
  private readonly journal: JournalEntry[] = [];

  constructor(batch: RecordBatch) {
    for (const entity of ENTITIES) {
      for (const record of batch[entity] ?? []) {
        this.replaceRecord(entity, record.id, record);
      }
    }
  }

  /** Returns the record, which can be a tombstone. */
  get<E extends Entity>(entity: E, id: string): RecordByEntity[E] | undefined {
    return this.recordsByKey.get(`${entity}/${id}`) as
      | RecordByEntity[E]
      | undefined;
  }

  /** Lists a station's records, without tombstones. */
  listByStation<E extends StationChildEntity>(
    entity: E,
    stationId: string,
  ): RecordByEntity[E][] {
    return this.listGroup(`${entity}/${stationId}`) as RecordByEntity[E][];
  }

  /** Lists a station's records of one business date, without tombstones. */
  listByDate<E extends BalanceContentEntity>(
    entity: E,
    stationId: string,
    date: string,
  ): RecordByEntity[E][] {
    return this.listGroup(
      `${entity}/${stationId}/${date}`,
    ) as RecordByEntity[E][];
  }

  /** Lists the conflict and late entry events about one record. */
  listEventsByTarget(
    entity: string,
    recordId: string,
  ): RecordByEntity['balanceEvent'][] {
    return this.listGroup(
      `balanceEvent/${entity}/${recordId}`,
    ) as RecordByEntity['balanceEvent'][];
  }

  put<E extends Entity>(entity: E, record: RecordByEntity[E]): void {
    this.journal.push({
      entity,
      record,
      previousRecord: this.get(entity, record.id),
    });
    this.replaceRecord(entity, record.id, record);
  }

  /** Stores computed fields. It raises only version, and only when a value differs. */
  updateFields<E extends Entity>(
    entity: E,
    id: string,
    fields: Partial<RecordByEntity[E]>,
  ): void {
    const record = this.get(entity, id);
    if (!record) {
      throw new Error(`${entity} ${id} is not in the record set`);
    }
    const updatedRecord = { ...record, ...fields };
    if (!isEqual(updatedRecord, { ...record })) {
      this.put(entity, { ...updatedRecord, version: record.version + 1 });
    }
  }

  get writeCount(): number {
    return this.journal.length;
  }

  /** Undoes every write after the first writeCount writes. */
  rollBackTo(writeCount: number): void {
    for (const entry of this.journal.splice(writeCount).reverse()) {
      this.replaceRecord(entry.entity, entry.record.id, entry.previousRecord);
    }
  }

  /** Returns the final state of each written record. */
  getChanges(): RecordBatch {
    const changes: Partial<Record<Entity, AnyRecord[]>> = {};
    for (const { entity, record } of this.journal) {
      if (this.get(entity, record.id) === record) {
        (changes[entity] ??= []).push(record);
      }
    }
    return changes as RecordBatch;
  }

  private listGroup(groupKey: string): AnyRecord[] {
    return [...(this.groups.get(groupKey)?.values() ?? [])].filter(
      (record) => record.deletedAt === null,
    );
  }

  private replaceRecord(
    entity: Entity,
    id: string,
    record: AnyRecord | undefined,
  ): void {
    const previousRecord = this.get(entity, id);
    if (previousRecord) {
      this.groups.get(getGroupKey(entity, previousRecord))?.delete(id);
      this.recordsByKey.delete(`${entity}/${id}`);
    }
    if (record) {
      const groupKey = getGroupKey(entity, record);
      const group = this.groups.get(groupKey) ?? new Map<string, AnyRecord>();
      this.groups.set(groupKey, group.set(id, record));
      this.recordsByKey.set(`${entity}/${id}`, record);
    }
  }
}
