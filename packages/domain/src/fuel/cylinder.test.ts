import { expect, it } from 'vitest';

import { findNonMonotonicRowIndex } from './calibration';
import { buildCylinderCalibrationTable } from './cylinder';

const DIMENSIONS = { diameter: '200', length: '500' };

it.each([
  [0, '0'],
  [50, '3071'],
  [100, '7854'],
  [200, '15708'],
])('holds at %s cm a volume of %s L', (height, volume) => {
  expect(buildCylinderCalibrationTable(DIMENSIONS, '1')[height]).toEqual({
    height: String(height),
    volume,
  });
});

it('converts litres to the unit of the product', () => {
  expect(buildCylinderCalibrationTable(DIMENSIONS, '1000').at(-1)?.volume).toBe(
    '15.708',
  );
});

it('rises up to a fractional diameter', () => {
  const table = buildCylinderCalibrationTable(
    { diameter: '190.3', length: '700' },
    '1',
  );

  expect(table.at(-1)?.height).toBe('190.3');
  expect(findNonMonotonicRowIndex(table)).toBe(-1);
});
