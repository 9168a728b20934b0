import { z } from 'zod';

import {
  balanceLineShape,
  currencySchema,
  idSchema,
  optionalIdSchema,
  paymentMethodSchema,
  positiveAmountSchema,
  quantitySchema,
  referenceSchema,
  typedUnitSchema,
  unitPriceSchema,
} from './fields';

const saleAttributionShape = {
  shiftId: optionalIdSchema,
  /** Allowed only when paymentMethod is "credit". */
  customerId: optionalIdSchema,
  reference: referenceSchema.default(''),
};

const saleLineShape = {
  balanceId: idSchema,
  productId: idSchema,
  quantity: quantitySchema,
  unitPrice: unitPriceSchema,
  paymentMethod: paymentMethodSchema,
  ...saleAttributionShape,
};

export const saleLinePayloadSchema = z.strictObject({
  ...saleLineShape,
  currency: currencySchema,
  unit: typedUnitSchema,
});

export const saleLineSchema = z.object({
  ...balanceLineShape,
  ...saleLineShape,
  amount: z.int(),
});
export type SaleLine = z.infer<typeof saleLineSchema>;

const fuelPaymentShape = {
  balanceId: idSchema,
  paymentMethod: paymentMethodSchema.exclude(['cash']),
  amount: positiveAmountSchema,
  ...saleAttributionShape,
};

export const fuelPaymentPayloadSchema = z.strictObject({
  ...fuelPaymentShape,
  currency: currencySchema,
});

/** A non-cash part of the metered sales. Cash is the remainder. */
export const fuelPaymentSchema = z.object({
  ...balanceLineShape,
  ...fuelPaymentShape,
});
export type FuelPayment = z.infer<typeof fuelPaymentSchema>;
