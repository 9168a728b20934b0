import type { PaymentMethod } from '@forecount/domain';

/** Row texts; customerId is empty when no customer is named. */
export type CreditValues = { customerId: string; reference: string };

export interface CreditFields {
  customerId: string | null;
  reference: string;
}

/** Only a credit sale names a customer and a reference. */
export function parseCreditValues(
  values: CreditValues,
  paymentMethod: PaymentMethod,
): CreditFields {
  return paymentMethod === 'credit'
    ? { customerId: values.customerId || null, reference: values.reference }
    : { customerId: null, reference: '' };
}
