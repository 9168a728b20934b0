import Big from 'big.js';

/** Multiple of a nozzle's usual daily volume above which a reading needs confirmation. */
const UNUSUAL_VOLUME_FACTOR = 3;

/** Returns the value at which a meter that shows openingReading returns to zero. */
export function getMeterModulus(openingReading: string): string {
  const digitCount = Big(openingReading).toFixed(0, Big.roundDown).length;
  return `1${'0'.repeat(digitCount)}`;
}

export function isVolumeUnusual(
  volume: string,
  usualDailyVolume: string,
): boolean {
  return Big(volume).gt(Big(usualDailyVolume).times(UNUSUAL_VOLUME_FACTOR));
}
