import {
  dateSchema,
  EXPENSE_CATEGORIES,
  recordSchemas,
} from '@forecount/domain';
import { z } from 'zod';

const expenseFormSchema = z.object({
  entity: z.literal('expense'),
  stationId: z.string(),
  expense: recordSchemas.expense.optional(),
  fixedDate: dateSchema.optional(),
  shiftId: z.string().nullish(),
  values: z.object({
    amount: z.string(),
    category: z.enum(EXPENSE_CATEGORIES),
    date: z.string(),
    note: z.string(),
    receiptPhotoId: z.string().nullable(),
    isPaidElsewhere: z.boolean(),
  }),
});
export type InterruptedExpenseForm = z.infer<typeof expenseFormSchema>;

const depositFormSchema = z.object({
  entity: z.literal('cashMovement'),
  stationId: z.string(),
  date: dateSchema,
  movement: recordSchemas.cashMovement.optional(),
  shiftId: z.string().nullish(),
  values: z.object({
    amount: z.string(),
    reference: z.string(),
    receiptPhotoId: z.string().nullable(),
  }),
});
export type InterruptedDepositForm = z.infer<typeof depositFormSchema>;

export const interruptedFormSchema = z.discriminatedUnion('entity', [
  expenseFormSchema,
  depositFormSchema,
]);

/** The props and typed values that reopen a sheet after Android has killed the app. */
export type InterruptedForm = z.infer<typeof interruptedFormSchema>;
