import { z } from 'zod';

import { EXPENSE_CATEGORIES } from './expenseCategories';
import {
  currencySchema,
  dateSchema,
  idSchema,
  noteSchema,
  optionalIdSchema,
  positiveAmountSchema,
  recordMetadataShape,
} from './fields';

const expenseShape = {
  stationId: idSchema,
  date: dateSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: positiveAmountSchema,
  note: noteSchema,
  receiptPhotoId: optionalIdSchema,
  paidFromDrawer: z.boolean().default(true),
  shiftId: optionalIdSchema,
};

export const expensePayloadSchema = z.strictObject({
  ...expenseShape,
  currency: currencySchema,
});

export const expenseSchema = z.object({
  ...recordMetadataShape,
  ...expenseShape,
  /** Null while the station has no balance for date. */
  balanceId: idSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;
