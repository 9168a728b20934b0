import { expect, it } from 'vitest';

import { findNonMonotonicRowIndex, interpolateTankVolume } from './calibration';

const table = [
  { height: '120', volume: '9400' },
  { height: '125', volume: '9900' },
];

it.each([
  ['120', '9400'],
  ['122', '9600'],
  ['125', '9900'],
])('converts a dip of %s cm to %s', (height, expected) => {
  expect(interpolateTankVolume(table, height)).toBe(expected);
});

it.each(['119.9', '125.1'])(
  'throws for height %s, which is outside the table',
  (height) => {
    expect(() => interpolateTankVolume(table, height)).toThrow(RangeError);
  },
);

it('finds the row whose volume falls', () => {
  expect(
    findNonMonotonicRowIndex([...table, { height: '130', volume: '9800' }]),
  ).toBe(2);
});
