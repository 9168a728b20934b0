import type { Permission } from '../permissions/roles';
import type { Balance } from '../records/balance';
import type { PayloadByEntity, RecordByEntity } from '../records/entities';
import type { RecordMetadata } from '../records/fields';
import type { EditableEntity } from '../records/payloads';
import type { Station } from '../records/station';
import type { OpContext } from './opContext';

/** Entities whose concurrent edits merge per record. A balance has its own handler. */
export type MergedEntity = Exclude<EditableEntity, 'balance'>;

export interface RecordChange<E extends MergedEntity> {
  /** Undefined when the op creates the record. */
  storedRecord: RecordByEntity[E] | undefined;
  /** A tombstone when the op is a deletion. */
  record: RecordByEntity[E];
}

/** What is particular to one entity. createRecordHandler supplies the rest. */
export interface EntityRules<E extends MergedEntity> {
  entity: E;
  permission: Permission;
  /** False for records that are archived, because history refers to them. */
  isDeletable: boolean;
  /** Checks the payload and its parents, and returns the record's own fields. */
  buildFields: (
    payload: PayloadByEntity[E],
    context: OpContext,
    storedRecord: RecordByEntity[E] | undefined,
  ) => Omit<RecordByEntity[E], keyof RecordMetadata>;
  /** Returns true when a clerk may edit the record without being its author. */
  isShared?: (record: RecordByEntity[E], context: OpContext) => boolean;
  /** Returns true when the record holds a figure in the station's currency. */
  locksCurrency?: (record: RecordByEntity[E]) => boolean;
  /** Returns the id of the product in whose unit the record holds a quantity, if it holds one. */
  getMeasuredProductId?: (record: RecordByEntity[E]) => string | null;
  /** Returns the balance whose close locks the record. The default follows balanceId. */
  findBalance?: (
    record: RecordByEntity[E],
    context: OpContext,
  ) => Balance | undefined;
  /** Throws for a change that the role or the station's state does not allow. */
  checkChange?: (change: RecordChange<E>, context: OpContext) => void;
  /** Of two concurrent edits, the one with the higher priority wins, whatever its time. */
  getMergePriority?: (record: RecordByEntity[E], station: Station) => number;
  /** Runs after the record is stored. It can still throw an OpRejection. */
  applySideEffects?: (change: RecordChange<E>, context: OpContext) => void;
}

export function getStationId(record: RecordByEntity[MergedEntity]): string {
  return 'stationId' in record ? record.stationId : record.id;
}

export function getBalanceId(
  record: RecordByEntity[MergedEntity],
): string | null {
  return 'balanceId' in record ? record.balanceId : null;
}
