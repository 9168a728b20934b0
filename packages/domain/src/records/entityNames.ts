/** Entities whose records always belong to one balance. */
const BALANCE_LINE_ENTITIES = [
  'saleLine',
  'stockLine',
  'meterReading',
  'fuelPayment',
  'cashMovement',
  'shift',
  'customerPayment',
] as const;

/** Entities that make up the content of a balance; they all have balanceId and date. */
export const BALANCE_CONTENT_ENTITIES = [
  ...BALANCE_LINE_ENTITIES,
  'expense',
] as const;

/** Entities that a device can push. */
export const PUSH_ENTITIES = [
  'station',
  'team',
  'product',
  'priceChange',
  'nozzle',
  'tank',
  'customer',
  'balance',
  ...BALANCE_CONTENT_ENTITIES,
  'stockReceipt',
  'stockCost',
  'balanceEvent',
] as const;

export const ENTITIES = [
  'organisation',
  'membership',
  'userProfile',
  ...PUSH_ENTITIES,
] as const;

export type BalanceContentEntity = (typeof BALANCE_CONTENT_ENTITIES)[number];
export type PushEntity = (typeof PUSH_ENTITIES)[number];
export type Entity = (typeof ENTITIES)[number];

export function isPushEntity(name: string): name is PushEntity {
  return PUSH_ENTITIES.some((entity) => entity === name);
}
