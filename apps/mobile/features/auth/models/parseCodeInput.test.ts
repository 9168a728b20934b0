import { parseCodeInput } from './parseCodeInput';

it.each([
  ['appends a typed character', 'K7m', 'K7', 'K7M'],
  ['deletes a character', 'K7', 'K7M', 'K7'],
  ['ignores a seventh character', 'K7M4QXA', 'K7M4QX', 'K7M4QX'],
  ['replaces a partial code with a pasted one', 'AAk7m 4qx', 'AA', 'K7M4QX'],
  [
    'replaces a complete code with a pasted one',
    'AAAAAAK7M4QX',
    'AAAAAA',
    'K7M4QX',
  ],
])('%s', (_name, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
