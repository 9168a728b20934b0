import { z } from 'zod';

import { addDays } from '../dates/calendar';
import { getBusinessDate } from '../dates/timezones';
import {
  canAccessStation,
  hasPermission,
  type Permission,
} from '../permissions/roles';
import type { RecordByEntity } from '../records/entities';
import type { PushEntity } from '../records/entityNames';
import type { OpContext } from './opContext';
import { OpRejection } from './opRejection';

export const deletePayloadSchema = z.strictObject({});

export function parsePayload<Schema extends z.ZodType>(
  schema: Schema,
  payload: unknown,
): z.output<Schema> {
  const result = schema.safeParse(payload);
  if (!result.success) {
    const [issue] = result.error.issues;
    const path = ['payload', ...(issue?.path ?? []).map(String)].join('.');
    throw new OpRejection(
      'invalid_payload',
      `${path} failed validation: ${issue?.code}`,
    );
  }
  return result.data;
}

export function assertValidPayload(
  isValid: boolean,
  message: string,
): asserts isValid {
  if (!isValid) {
    throw new OpRejection('invalid_payload', message);
  }
}

export function assertValidTransition(
  isValid: boolean,
  message: string,
): asserts isValid {
  if (!isValid) {
    throw new OpRejection('invalid_transition', message);
  }
}

export function assertDerivedId({ op }: OpContext, expectedId: string): void {
  assertValidPayload(
    op.recordId === expectedId,
    `recordId ${op.recordId} differs from the derived id ${expectedId}`,
  );
}

/** Returns the record, which can be a tombstone: an entry survives its parent's deletion. */
export function requireRecord<E extends PushEntity>(
  { records }: OpContext,
  entity: E,
  id: string,
): RecordByEntity[E] {
  const record = records.get(entity, id);
  if (!record) {
    throw new OpRejection('not_found', `${entity} ${id} does not exist`);
  }
  return record;
}

export function requireStationRecord<E extends Exclude<PushEntity, 'station'>>(
  context: OpContext,
  entity: E,
  id: string,
  stationId: string,
): RecordByEntity[E] {
  const record = requireRecord(context, entity, id);
  if (record.stationId !== stationId) {
    throw new OpRejection(
      'not_found',
      `${entity} ${id} does not exist in station ${stationId}`,
    );
  }
  return record;
}

/** Allows one day ahead, because the clocks of devices differ. */
export function assertDateNotInFuture(
  context: OpContext,
  stationId: string,
  date: string,
): void {
  const { timezone } = requireRecord(context, 'station', stationId);
  const latestDate = addDays(getBusinessDate(context.serverTime, timezone), 1);
  assertValidPayload(date <= latestDate, `date ${date} is after ${latestDate}`);
}

export function assertPermission(
  { member }: OpContext,
  permission: Permission,
  stationId: string,
): void {
  if (
    !hasPermission(member, permission) ||
    !canAccessStation(member, stationId)
  ) {
    throw new OpRejection(
      'forbidden',
      `user ${member.userId} lacks ${permission} in station ${stationId}`,
    );
  }
}
