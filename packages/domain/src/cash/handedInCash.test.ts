import { expect, it } from 'vitest';

import { calculateHandedInCash } from './handedInCash';

function buildShift(id: string, cashCounted: number | null) {
  return { id, cashCounted, meterShiftId: null };
}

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
    shifts: [buildShift('first', 7950), buildShift('second', 6000)],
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

it('deducts a cashier’s card total from the fuel that was read outside any shift', () => {
  const cash = calculateFor({
    meterSegments: [{ amount: 8000, shiftId: null, boundary: 'day_end' }],
    fuelPayments: [{ amount: 3000, shiftId: 'first' }],
  });

  expect(cash?.receivedOutsideShifts).toBe(5000);
});

it('returns null while a shift is open', () => {
  expect(
    calculateFor({
      shifts: [buildShift('first', 7950), buildShift('second', null)],
    }),
  ).toBeNull();
});

it('returns null for a day without shifts', () => {
  expect(calculateFor({ shifts: [] })).toBeNull();
});
