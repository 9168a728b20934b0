import { expect, it } from 'vitest';

import { getMeterModulus, isVolumeUnusual } from './meterChecks';

it.each([
  ['99950', '100000'],
  ['99999.9', '100000'],
  ['104250.5', '1000000'],
  ['0.5', '10'],
])('a meter at %s rolls over at %s', (openingReading, modulus) => {
  expect(getMeterModulus(openingReading)).toBe(modulus);
});

it.each([
  ['300', false],
  ['300.001', true],
])('a volume of %s against a usual 100 is unusual: %s', (volume, expected) => {
  expect(isVolumeUnusual(volume, '100')).toBe(expected);
});
