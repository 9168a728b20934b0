import { expect, it } from 'vitest';

import { calculateCumulativeVariance } from './cumulativeVariance';
import { calculateStockFigures } from './stockFigures';

it('flags a steady loss that no single day flags', () => {
  const day = calculateStockFigures(
    {
      opening: '30000',
      received: '1100',
      sold: '1000',
      closingCounted: '30000',
    },
    '0.5',
  );

  expect(day.isFlagged).toBe(false);
  expect(
    calculateCumulativeVariance(Array(30).fill(day), '1250', '0.5'),
  ).toEqual({
    sold: '30000',
    variance: '3000',
    variancePct: '10',
    varianceValue: 3_750_000,
    isFlagged: true,
  });
});

it.each([
  ['a loss equal to the tolerance', ['5'], false],
  ['a loss just beyond the tolerance', ['5.001'], true],
  ['a surplus beyond the tolerance', ['-6'], true],
  ['a miscount that the next day corrects', ['80', '-80'], false],
])('decides the flag for %s', (_, variances, isFlagged) => {
  const lines = variances.map((variance) => ({ sold: '1000', variance }));

  expect(calculateCumulativeVariance(lines, '1000', '0.5').isFlagged).toBe(
    isFlagged,
  );
});

it('flags a loss without sales, which has no percentage', () => {
  expect(
    calculateCumulativeVariance([{ sold: '0', variance: '2' }], '1000', '0.5'),
  ).toMatchObject({ variancePct: null, isFlagged: true });
});
