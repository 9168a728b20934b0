import { expect, it } from 'vitest';

import { getInitials } from './getInitials';

it.each([
  ['Amina El Fassi', 'AE'],
  ['  émile ', 'É'],
  ['🙂 (Omar)', 'O'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
