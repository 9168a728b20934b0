import { expect, it } from 'vitest';

import {
  buildInviteCode,
  extractInviteCode,
  normalizeInviteCode,
} from './inviteCodes';

it('builds a code of six characters from the whole alphabet', () => {
  expect(buildInviteCode(() => 0)).toBe('AAAAAA');
  expect(buildInviteCode((length) => length - 1)).toBe('999999');
});

it.each(['k7m4qx', ' K7M 4QX\n', 'K7M-4QX', '\u200eK7M4QX', 'Ｋ７Ｍ４ＱＸ'])(
  'normalizes %j',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('K7M4QX');
  },
);

it.each([
  ['k7m', 'K7M'],
  ['k7m 4qx9', 'K7M4QX'],
  ['Code: K7M4QX.', 'K7M4QX'],
  ['forecount://invite/K7M4QX', 'K7M4QX'],
  ['Join ENERGY on Forecount with the code K7M4QX', 'K7M4QX'],
])('extracts the code of %j', (text, expected) => {
  expect(extractInviteCode(text)).toBe(expected);
});
