import type { Customer } from '../records/cash';

/** Returns by how much amountOwed + addedAmount exceeds creditLimit, or 0. */
export function calculateLimitExcess(
  { amountOwed, creditLimit }: Pick<Customer, 'amountOwed' | 'creditLimit'>,
  addedAmount = 0,
): number {
  return creditLimit === null
    ? 0
    : Math.max(amountOwed + addedAmount - creditLimit, 0);
}
