import isEqual from 'fast-deep-equal';

import type { RecordEdit } from '../sync/protocol';
import type { PayloadByEntity, RecordByEntity } from './entities';
import { extractPayload, type EditableEntity } from './payloads';

interface FormRecord<E extends EditableEntity> {
  entity: E;
  recordId: string;
  /** Null when the form leaves the record empty. */
  payload: PayloadByEntity[E] | null;
  storedRecord: RecordByEntity[E] | undefined;
  /** The lastOpId of storedRecord when the user started to edit it. */
  baseOpId: string | null | undefined;
  currency: string;
}

function buildUpsertEdit<E extends EditableEntity>(
  target: Pick<FormRecord<E>, 'entity' | 'recordId' | 'baseOpId'>,
  payload: PayloadByEntity[E],
): RecordEdit {
  // TypeScript cannot match a generic entity to one member of the union.
  return { ...target, op: 'upsert', payload } as RecordEdit;
}

/** Returns the one edit that turns storedRecord into payload, or none when they agree. */
export function listChangedEdits<E extends EditableEntity>({
  entity,
  recordId,
  payload,
  storedRecord,
  baseOpId,
  currency,
}: FormRecord<E>): RecordEdit[] {
  // A field that records do not store, such as a line's unit, is not a change.
  const storedPayload = storedRecord
    ? { ...payload, ...extractPayload(entity, storedRecord, currency) }
    : null;
  if (isEqual(payload, storedPayload)) {
    return [];
  }
  const target = { entity, recordId, baseOpId };
  return payload === null
    ? [{ ...target, op: 'delete' }]
    : [buildUpsertEdit(target, payload)];
}

/** Returns the upsert that applies changes to record. currency is its station's. */
export function buildUpdateEdit<E extends EditableEntity>(
  entity: E,
  record: RecordByEntity[E],
  changes: Partial<PayloadByEntity[E]>,
  currency: string,
): RecordEdit {
  const payload: PayloadByEntity[E] = {
    ...extractPayload(entity, record, currency),
    ...changes,
  };
  const target = { entity, recordId: record.id, baseOpId: record.lastOpId };
  return buildUpsertEdit(target, payload);
}
