import { expect, it } from 'vitest';

import { calculateLimitExcess } from './creditLimit';

it.each([
  { amountOwed: 800, creditLimit: 1000, addedAmount: 200, expected: 0 },
  { amountOwed: 800, creditLimit: 1000, addedAmount: 201, expected: 1 },
  { amountOwed: 800, creditLimit: null, addedAmount: 5000, expected: 0 },
  { amountOwed: -300, creditLimit: 0, addedAmount: 500, expected: 200 },
])(
  'returns $expected for $amountOwed + $addedAmount with the limit $creditLimit',
  ({ addedAmount, expected, ...customer }) => {
    expect(calculateLimitExcess(customer, addedAmount)).toBe(expected);
  },
);
