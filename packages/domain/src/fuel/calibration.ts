import Big from 'big.js';

import { QUANTITY_DECIMALS } from '../limits';
import { normalizeDecimal } from '../money/decimals';
import type { CalibrationRow } from '../records/fuel';

/** Returns the index of the first row whose height does not rise or whose volume falls, else -1. */
export function findNonMonotonicRowIndex(
  calibrationTable: readonly CalibrationRow[],
): number {
  return calibrationTable.findIndex((row, index) => {
    const previousRow = calibrationTable[index - 1];
    return (
      previousRow !== undefined &&
      (Big(row.height).lte(previousRow.height) ||
        Big(row.volume).lt(previousRow.volume))
    );
  });
}

/**
 * Interpolates linearly between the two rows around height. calibrationTable is
 * sorted by height. Throws a RangeError for a height outside the table.
 */
export function interpolateTankVolume(
  calibrationTable: readonly CalibrationRow[],
  height: string,
): string {
  const dipHeight = Big(height);
  const upperIndex = calibrationTable.findIndex((row) =>
    dipHeight.lte(row.height),
  );
  const upperRow = calibrationTable[upperIndex];
  if (upperRow && dipHeight.eq(upperRow.height)) {
    return normalizeDecimal(upperRow.volume);
  }
  const lowerRow = calibrationTable[upperIndex - 1];
  if (!upperRow || !lowerRow) {
    throw new RangeError(`height ${height} is outside calibrationTable`);
  }
  const volumeAboveLowerRow = Big(upperRow.volume)
    .minus(lowerRow.volume)
    .times(dipHeight.minus(lowerRow.height))
    .div(Big(upperRow.height).minus(lowerRow.height));
  return normalizeDecimal(
    volumeAboveLowerRow.plus(lowerRow.volume).round(QUANTITY_DECIMALS),
  );
}
