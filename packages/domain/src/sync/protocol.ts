import { z } from 'zod';

import type { Balance, BalanceStub } from '../records/balance';
import type { PayloadInputByEntity, RecordBatch } from '../records/entities';
import type { Entity, PushEntity } from '../records/entityNames';
import { idSchema, instantSchema, optionalIdSchema } from '../records/fields';

/**
 * The envelope of a pushed op. entity and payload are validated per op, so one
 * invalid op does not fail its batch.
 */
export const syncOpSchema = z.object({
  id: idSchema,
  entity: z.string(),
  recordId: idSchema,
  op: z.enum(['upsert', 'delete']),
  createdAt: instantSchema,
  baseOpId: optionalIdSchema,
  payload: z.unknown(),
});
export type SyncOp = z.infer<typeof syncOpSchema>;

interface RecordEditTarget<E extends PushEntity> {
  entity: E;
  recordId: string;
  /**
   * The record's lastOpId when the form opened, or null when the record did not
   * exist then. When absent, the edit is based on the stored record.
   */
  baseOpId?: string | null;
}

export interface RecordUpsert<
  E extends PushEntity,
> extends RecordEditTarget<E> {
  op: 'upsert';
  payload: PayloadInputByEntity[E];
}

export interface RecordDeletion extends RecordEditTarget<PushEntity> {
  op: 'delete';
}

/** A user's change to one record. The device turns it into a SyncOp. */
export type RecordEdit =
  | { [E in PushEntity]: RecordUpsert<E> }[PushEntity]
  | RecordDeletion;

/** In the order in which they are checked. */
export const REJECTION_CODES = [
  'invalid_payload',
  'not_found',
  'forbidden',
  'currency_locked',
  'unit_locked',
  'currency_mismatch',
  'unit_mismatch',
  'balance_closed',
  'invalid_transition',
  'steps_incomplete',
  'reading_below_opening',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export const opResultSchema = z.object({
  opId: idSchema,
  outcome: z.enum(['applied', 'superseded', 'rejected']),
  code: z.enum(REJECTION_CODES).optional(),
  /** Technical cause of a rejection, for developers. It names fields and ids, never figures. */
  message: z.string().optional(),
});
export type OpResult = z.infer<typeof opResultSchema>;

export const RESET_REASONS = ['access_changed', 'server_restored'] as const;
export type ResetReason = (typeof RESET_REASONS)[number];

export type PulledRecords = Omit<RecordBatch, 'balance'> & {
  balance?: (Balance | BalanceStub)[];
};

/** The part of a pull response that depends on the member's access. */
export interface PulledChanges {
  changes: PulledRecords;
  /** Records that the member can no longer read; the device deletes them. */
  revokedIds: { [E in Entity]?: string[] };
}
