import Big from 'big.js';

import { QUANTITY_DECIMALS } from '../limits';
import { normalizeDecimal } from '../money/decimals';
import type { CalibrationRow } from '../records/fuel';

/** Centimetres. A larger height is almost always in millimetres. */
export const MAX_TANK_HEIGHT = 1000;
/** Centimetres. */
export const MAX_TANK_LENGTH = 3000;
/** Centimetres. A smaller diameter or length is almost always in metres. */
export const MIN_TANK_DIMENSION = 30;

const CUBIC_CENTIMETRES_PER_LITRE = 1000;

/** Inner dimensions in centimetres. */
export interface CylinderDimensions {
  diameter: string;
  length: string;
}

function calculateFilledLitres(
  { diameter, length }: CylinderDimensions,
  height: string,
): number {
  const radius = Number(diameter) / 2;
  const centralAngle = 2 * Math.acos(1 - Number(height) / radius);
  const segmentArea =
    (radius ** 2 / 2) * (centralAngle - Math.sin(centralAngle));
  return Math.round(
    (segmentArea * Number(length)) / CUBIC_CENTIMETRES_PER_LITRE,
  );
}

/** Returns one row per centimetre, to the nearest litre, for a horizontal cylinder with flat ends. */
export function buildCylinderCalibrationTable(
  dimensions: CylinderDimensions,
  litresPerUnit: string,
): CalibrationRow[] {
  const wholeHeights = Array.from(
    { length: Math.ceil(Number(dimensions.diameter)) },
    (_, index) => String(index),
  );
  return [...wholeHeights, dimensions.diameter].map((height) => ({
    height,
    volume: normalizeDecimal(
      Big(calculateFilledLitres(dimensions, height))
        .div(litresPerUnit)
        .round(QUANTITY_DECIMALS),
    ),
  }));
}
