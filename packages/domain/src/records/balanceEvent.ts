import { z } from 'zod';

import { balanceTotalsSchema } from './balance';
import { PUSH_ENTITIES } from './entityNames';
import {
  amountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  recordMetadataShape,
} from './fields';

export const BALANCE_EVENT_TYPES = [
  'closed',
  'reopened',
  'approved',
  'dismissed',
  'recalculated',
  'conflict',
  'late_entry',
] as const;
export type BalanceEventType = (typeof BALANCE_EVENT_TYPES)[number];

export const balanceEventPayloadSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('closed'),
    balanceId: idSchema,
    cashDeclared: amountSchema,
    /** The totals that the closing device showed on the Review step. */
    reviewedTotals: balanceTotalsSchema.nullable().default(null),
  }),
  z.strictObject({
    type: z.literal('reopened'),
    balanceId: idSchema,
    reason: noteSchema.min(1),
    closeEventId: idSchema,
  }),
  z.strictObject({
    type: z.literal('approved'),
    balanceId: idSchema,
    closeEventId: idSchema,
    /** The totals that the owner saw; a recalculation since then rejects the approval. */
    reviewedTotals: balanceTotalsSchema.nullable().default(null),
  }),
  z.strictObject({
    type: z.literal('dismissed'),
    balanceId: idSchema.nullable().default(null),
    lateEntryEventId: idSchema,
  }),
]);

/** The payload of an edit; null when the edit is a deletion. */
const editPayloadSchema = z.record(z.string(), z.unknown()).nullable();

const conflictingEditSchema = z.object({
  userId: idSchema,
  payload: editPayloadSchema,
});
export type ConflictingEdit = z.infer<typeof conflictingEditSchema>;

const LATE_ENTRY_CAUSES = ['balance_closed', 'membership_removed'] as const;

export const balanceEventSchema = z.object({
  ...recordMetadataShape,
  stationId: idSchema,
  balanceId: idSchema.nullable(),
  /** Business date of the balance or entry; null for an undated record. */
  date: dateSchema.nullable(),
  type: z.enum(BALANCE_EVENT_TYPES),
  occurredAt: instantSchema,
  reason: noteSchema.nullable(),
  cashDeclared: amountSchema.nullable(),
  closeEventId: idSchema.nullable(),
  lateEntryEventId: idSchema.nullable(),
  /** Totals of the balance after a close, reopen, approval or recalculation. */
  totals: balanceTotalsSchema.nullable(),
  /** "recalculated": the totals before. "closed": the reviewedTotals of the payload. */
  previousTotals: balanceTotalsSchema.nullable(),
  /** The record that a "conflict" or "late_entry" event is about. */
  targetEntity: z.enum(PUSH_ENTITIES).nullable(),
  targetRecordId: idSchema.nullable(),
  conflict: z
    .object({ winner: conflictingEditSchema, loser: conflictingEditSchema })
    .nullable(),
  lateEntry: z
    .object({ cause: z.enum(LATE_ENTRY_CAUSES), payload: editPayloadSchema })
    .nullable(),
  /** When a "late_entry" event was applied, replaced or dismissed. */
  resolvedAt: instantSchema.nullable(),
});
export type BalanceEvent = z.infer<typeof balanceEventSchema>;
