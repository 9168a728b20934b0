import { describe, expect, it } from 'vitest';

import {
  calculateOffset,
  calculateTicks,
  selectLabelIndexes,
} from './chartScale';

describe('calculateTicks', () => {
  it.each([
    { values: [38_000, 52_000], expected: [0, 20_000, 40_000, 60_000] },
    { values: [-30, 120], expected: [-50, 0, 50, 100, 150] },
    { values: [-40, -10], expected: [-40, -30, -20, -10, 0] },
    { values: [0.35], expected: [0, 0.1, 0.2, 0.3, 0.4] },
    { values: [0, 0], expected: [0] },
    { values: [], expected: [0] },
  ])('returns $expected for $values', ({ values, expected }) => {
    expect(calculateTicks(values)).toEqual(expected);
  });
});

describe('calculateOffset', () => {
  it('puts zero above the negative ticks', () => {
    expect(calculateOffset(0, [-50, 0, 50, 100, 150], 200)).toBe(150);
  });

  it('puts zero at the bottom when it is the only tick', () => {
    expect(calculateOffset(0, [0], 200)).toBe(200);
  });
});

describe('selectLabelIndexes', () => {
  it('selects every index when the labels fit', () => {
    expect(selectLabelIndexes(3, 300, 24)).toEqual([0, 1, 2]);
  });

  it('keeps the last index when labels must be skipped', () => {
    expect(selectLabelIndexes(8, 100, 24)).toEqual([1, 3, 5, 7]);
  });
});
