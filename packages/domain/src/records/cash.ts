import { z } from 'zod';

import {
  amountSchema,
  balanceLineShape,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  optionalIdSchema,
  paymentMethodSchema,
  positiveAmountSchema,
  recordMetadataShape,
  referenceSchema,
} from './fields';

export const CASH_MOVEMENT_TYPES = [
  'opening_float',
  'cash_added',
  'bank_deposit',
  'owner_withdrawal',
] as const;
export type CashMovementType = (typeof CASH_MOVEMENT_TYPES)[number];

const transferShape = {
  balanceId: idSchema,
  amount: positiveAmountSchema,
  reference: referenceSchema.default(''),
  shiftId: optionalIdSchema,
};

const cashMovementShape = {
  ...transferShape,
  type: z.enum(CASH_MOVEMENT_TYPES),
  receiptPhotoId: optionalIdSchema,
};

export const cashMovementPayloadSchema = z.strictObject({
  ...cashMovementShape,
  currency: currencySchema,
});

export const cashMovementSchema = z.object({
  ...balanceLineShape,
  ...cashMovementShape,
});
export type CashMovement = z.infer<typeof cashMovementSchema>;

const shiftShape = {
  balanceId: idSchema,
  /** The member responsible for the shift's cash. */
  userId: idSchema,
  /** Cash handed in, without the float; null while the shift is open. */
  cashCounted: amountSchema.nullable(),
};

export const shiftPayloadSchema = z.strictObject({
  ...shiftShape,
  /** When absent, the stored value stays. */
  meterShiftId: idSchema.nullable().optional(),
  currency: currencySchema,
});

export const shiftSchema = z.object({
  ...balanceLineShape,
  ...shiftShape,
  /** The shift chosen for this shift's fuel payments. Figures read it through findChosenShiftId. */
  meterShiftId: idSchema.nullable(),
  openedAt: instantSchema,
  handedOverAt: instantSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

/** What a customer owed before the station used the app. It is neither a sale nor cash. */
export const openingDebtSchema = z.strictObject({
  amount: positiveAmountSchema,
  /** The date from which the debt ages. */
  date: dateSchema,
});
export type OpeningDebt = z.infer<typeof openingDebtSchema>;

const customerShape = {
  stationId: idSchema,
  name: nameSchema,
  note: noteSchema,
  creditLimit: amountSchema.nullable(),
  archived: z.boolean(),
};

export const customerPayloadSchema = z.strictObject({
  ...customerShape,
  /** When absent, the stored value stays. */
  openingDebt: openingDebtSchema.nullable().optional(),
  currency: currencySchema,
});

export const customerSchema = z.object({
  ...recordMetadataShape,
  ...customerShape,
  openingDebt: openingDebtSchema.nullable(),
  /** openingDebt plus credit sales minus payments, open balances included; negative when prepaid. */
  amountOwed: z.int(),
});
export type Customer = z.infer<typeof customerSchema>;

const customerPaymentShape = {
  ...transferShape,
  customerId: idSchema,
  paymentMethod: paymentMethodSchema.exclude(['credit']),
};

export const customerPaymentPayloadSchema = z.strictObject({
  ...customerPaymentShape,
  currency: currencySchema,
});

export const customerPaymentSchema = z.object({
  ...balanceLineShape,
  ...customerPaymentShape,
});
export type CustomerPayment = z.infer<typeof customerPaymentSchema>;
