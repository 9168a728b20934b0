export const STANDARD_PAYMENT_METHODS = [
  'cash',
  'card',
  'credit',
  'other',
] as const;

/** Methods that a station offers only after it enables them. */
export const EXTRA_PAYMENT_METHODS = [
  'mobile_money',
  'voucher',
  'cheque',
] as const;

/** Every method, in display order. */
export const PAYMENT_METHODS = [
  'cash',
  'card',
  'credit',
  ...EXTRA_PAYMENT_METHODS,
  'other',
] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type ExtraPaymentMethod = (typeof EXTRA_PAYMENT_METHODS)[number];

/** Lists the methods that a station offers, in display order. */
export function listPaymentMethods(station: {
  extraPaymentMethods: readonly PaymentMethod[];
}): PaymentMethod[] {
  const enabledMethods = new Set([
    ...STANDARD_PAYMENT_METHODS,
    ...station.extraPaymentMethods,
  ]);
  return PAYMENT_METHODS.filter((method) => enabledMethods.has(method));
}
