import { describe, expect, it } from 'vitest';

import { calculateCashBreakdown } from './expectedCash';
import { findMeterShiftId } from './meterShift';

function buildSegment(shiftId: string) {
  return { shiftId, boundary: 'shift_end', amount: 8000 } as const;
}

/** The morning and evening shifts have readings; the night shift has none. */
function buildDay(meterShiftId: string | null) {
  return {
    shifts: [
      { id: 'morning', meterShiftId: null },
      { id: 'evening', meterShiftId: 'morning' },
      { id: 'night', meterShiftId: 'morning' },
      { id: 'cashier', meterShiftId },
    ],
    meterSegments: [buildSegment('morning'), buildSegment('evening')],
  };
}

it('ignores the choice of a shift that has readings', () => {
  expect(findMeterShiftId(buildDay(null), 'evening')).toBe('evening');
});

it('keeps payments that belong to no shift', () => {
  expect(findMeterShiftId(buildDay(null), null)).toBeNull();
});

describe('a shift without readings', () => {
  it.each(['morning', 'evening'])('pays for the chosen %s shift', (shiftId) => {
    expect(findMeterShiftId(buildDay(shiftId), 'cashier')).toBe(shiftId);
  });

  it.each([
    ['no choice', null],
    ['a choice without readings', 'night'],
    ['itself as its choice', 'cashier'],
  ])('pays for no shift with %s', (_description, meterShiftId) => {
    expect(findMeterShiftId(buildDay(meterShiftId), 'cashier')).toBeNull();
  });

  it('pays for no shift when the chosen shift is deleted', () => {
    const day = {
      ...buildDay('deleted'),
      meterSegments: [buildSegment('deleted')],
    };

    expect(findMeterShiftId(day, 'cashier')).toBeNull();
  });

  it('keeps its choice after a price change reading', () => {
    const day = buildDay('morning');
    const meterSegments = [
      ...day.meterSegments,
      { shiftId: 'cashier', boundary: 'price_change' } as const,
    ];

    expect(findMeterShiftId({ ...day, meterSegments }, 'cashier')).toBe(
      'morning',
    );
  });
});

it.each([
  ['evening', [7000, 5000, 0, 0, 0]],
  [null, [7000, 8000, 0, 0, -3000]],
])(
  'splits the day’s cash sales of 12,000 when the cashier’s choice is %s',
  (meterShiftId, expectedAmounts) => {
    const day = {
      ...buildDay(meterShiftId),
      fuelPayments: [
        { shiftId: 'night', amount: 1000 },
        { shiftId: 'cashier', amount: 3000 },
      ],
      saleLines: [],
      customerPayments: [],
      cashMovements: [],
      expenses: [],
    };

    const amounts = [...day.shifts.map(({ id }) => id), null].map(
      (shiftId) => calculateCashBreakdown(day, shiftId).cashSales,
    );

    expect(amounts).toEqual(expectedAmounts);
    expect(calculateCashBreakdown(day).cashSales).toBe(12_000);
  },
);
