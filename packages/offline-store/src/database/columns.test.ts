import { MAX_AMOUNT, normalizeDecimal } from '@forecount/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { stockCosts } from './schema';

it('stores every decimal up to the largest unit cost as its exact scaled integer', () => {
  const column = stockCosts.unitCost;
  const max = MAX_AMOUNT * 1000;

  fc.assert(
    fc.property(fc.integer({ min: -max, max }), (thousandths) => {
      const decimal = normalizeDecimal(`${thousandths}e-3`);

      expect(column.mapToDriverValue(decimal)).toBe(thousandths);
      expect(column.mapFromDriverValue(thousandths)).toBe(decimal);
    }),
    { numRuns: 5000 },
  );
});
