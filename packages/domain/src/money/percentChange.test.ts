import { expect, it } from 'vitest';

import { calculatePercentChange } from './percentChange';

it.each([
  [150, 100, 50],
  [75, 100, -25],
  [-50, -100, 50],
  [100, 0, null],
])(
  'compares %i with a previous %i as %s percent',
  (current, previous, expected) => {
    expect(calculatePercentChange(current, previous)).toBe(expected);
  },
);
