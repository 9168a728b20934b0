import { expect, it } from 'vitest';

import { findByName } from './names';

const items = [{ name: "Pâte d'amande" }];

it.each(["PÂTE D'AMANDE", " Pâte  d'amande ", 'Pâte d’amande'])(
  'finds an item by the spelling "%s"',
  (name) => {
    expect(findByName(items, name)).toBe(items[0]);
  },
);

it('distinguishes names that differ by an accent', () => {
  expect(findByName(items, "Pâté d'amande")).toBeUndefined();
});
