import { describe, expect, it } from 'vitest';

import { findMeterShiftId } from './meterShift';

function buildShift(id: string, startTime: string, endTime: string | null) {
  return {
    id,
    openedAt: `2027-01-04T${startTime}:00.000Z`,
    handedOverAt: endTime && `2027-01-04T${endTime}:00.000Z`,
  };
}

const MORNING = buildShift('morning', '06:00', '14:05');
const EVENING = buildShift('evening', '14:00', '22:00');

/** Every shift in meteredShifts has readings; null stands for readings outside any shift. */
function findForCashier(
  startTime: string,
  endTime: string | null,
  meteredShifts: (ReturnType<typeof buildShift> | null)[],
) {
  return findMeterShiftId(
    {
      shifts: [
        buildShift('cashier', startTime, endTime),
        ...meteredShifts.filter((shift) => shift !== null),
      ],
      meterSegments: meteredShifts.map((shift) => ({
        shiftId: shift?.id ?? null,
      })),
    },
    'cashier',
  );
}

it('keeps the payments of a shift that has readings', () => {
  const day = {
    shifts: [MORNING, EVENING],
    meterSegments: [{ shiftId: 'morning' }, { shiftId: 'evening' }],
  };

  expect(findMeterShiftId(day, 'evening')).toBe('evening');
});

it('keeps payments that belong to no shift', () => {
  const day = { shifts: [MORNING], meterSegments: [{ shiftId: 'morning' }] };

  expect(findMeterShiftId(day, null)).toBeNull();
});

describe('a handed-over shift without readings', () => {
  it.each([
    ['06:10', '14:10', 'morning'],
    ['13:50', '21:55', 'evening'],
  ])('from %s to %s pays for the %s shift', (startTime, endTime, expected) => {
    expect(findForCashier(startTime, endTime, [MORNING, EVENING])).toBe(
      expected,
    );
  });

  it('pays for the nearest shift when it overlaps none', () => {
    const shifts = [
      buildShift('morning', '14:00', '14:03'),
      buildShift('evening', '22:00', '22:03'),
    ];

    expect(findForCashier('14:04', '14:06', shifts)).toBe('morning');
  });

  it('pays for the readings outside any shift after the last metered shift', () => {
    expect(findForCashier('14:00', '22:00', [MORNING, null])).toBeNull();
  });

  it('pays for no shift before the meters are read', () => {
    expect(findForCashier('06:00', '14:00', [])).toBeNull();
  });
});

describe('an open shift without readings', () => {
  it('pays for an open shift that has readings', () => {
    const shift = buildShift('morning', '06:00', null);

    expect(findForCashier('09:00', null, [shift])).toBe('morning');
  });

  it('pays for a concurrent shift that was handed over first', () => {
    expect(findForCashier('06:10', null, [MORNING])).toBe('morning');
  });

  it('does not pay for the shift that it follows', () => {
    expect(findForCashier('14:00', null, [MORNING])).toBeNull();
  });
});
