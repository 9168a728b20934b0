import { expect, it } from 'vitest';

import { calculateHandedInCash } from './handedInCash';

function calculateFor(
  overrides: Partial<Parameters<typeof calculateHandedInCash>[0]>,
) {
  return calculateHandedInCash({
    saleLines: [],
    meterSegments: [],
    fuelPayments: [],
    customerPayments: [],
    cashMovements: [],
    expenses: [],
    shifts: [{ cashCounted: 7950 }, { cashCounted: 6000 }],
    ...overrides,
  });
}

it('adds the float and subtracts only the cash that left outside any shift', () => {
  const cash = calculateFor({
    cashMovements: [
      { type: 'opening_float', amount: 500, shiftId: null },
      { type: 'bank_deposit', amount: 7000, shiftId: null },
    ],
    expenses: [{ paidFromDrawer: true, amount: 300, shiftId: 'first' }],
  });

  expect(cash?.total).toBe(7450);
});

it('reports cash that came in outside any shift without adding it', () => {
  const cash = calculateFor({
    saleLines: [{ paymentMethod: 'cash', amount: 200, shiftId: null }],
  });

  expect(cash).toMatchObject({ total: 13_950, receivedOutsideShifts: 200 });
});

it('returns null while a shift is open', () => {
  expect(
    calculateFor({ shifts: [{ cashCounted: 7950 }, { cashCounted: null }] }),
  ).toBeNull();
});

it('returns null for a day without shifts', () => {
  expect(calculateFor({ shifts: [] })).toBeNull();
});
