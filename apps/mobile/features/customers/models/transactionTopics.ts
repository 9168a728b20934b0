import type { ChangeTopic } from '@forecount/offline-store';

/** The entities that the queries of credit sales and payments read. */
export const TRANSACTION_TOPICS: readonly ChangeTopic[] = [
  'balance',
  'customer',
  'customerPayment',
  'fuelPayment',
  'product',
  'saleLine',
];
