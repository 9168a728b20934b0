import { expect, it } from 'vitest';

import { parseTimeInput } from './timeInput';

it.each([
  ['14:30', '14:30'],
  ['14 h 30', '14:30'],
  ['14.30', '14:30'],
  ['1430', '14:30'],
  ['930', '09:30'],
  ['6h', '06:00'],
  ['6', '06:00'],
  ['2:30 PM', '14:30'],
  ['12 am', '00:00'],
  ['12 pm', '12:00'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});

it.each(['', '24:00', '14:60', '14:3', '13 pm', 'noon'])(
  'rejects "%s"',
  (text) => {
    expect(parseTimeInput(text)).toBeNull();
  },
);
