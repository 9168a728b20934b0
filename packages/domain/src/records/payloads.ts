import {
  payloadSchemas,
  type PayloadByEntity,
  type RecordByEntity,
} from './entities';
import type { PushEntity } from './entityNames';

/** Every pushed entity except balanceEvent, whose records are append-only. */
export type EditableEntity = Exclude<PushEntity, 'balanceEvent'>;

/** Returns the upsert payload that leaves record unchanged. currency is its station's. */
export function extractPayload<E extends EditableEntity>(
  entity: E,
  record: RecordByEntity[E],
  currency: string,
): PayloadByEntity[E] {
  const values: Record<string, unknown> = { currency, ...record };
  const fieldNames = Object.keys(payloadSchemas[entity].shape).filter(
    (name) => name in values,
  );
  return Object.fromEntries(
    fieldNames.map((name) => [name, values[name]]),
  ) as PayloadByEntity[E];
}
