import Big from 'big.js';

import { PERCENTAGE_DECIMALS } from '../limits';
import { calculateLineAmount } from '../money/amounts';
import { normalizeDecimal, sumToBig } from '../money/decimals';

/** Its divisions stop at PERCENTAGE_DECIMALS instead of computing 20 decimals. */
const Percentage = Big();
Percentage.DP = PERCENTAGE_DECIMALS;

/** One product's variance over several days. A loss is positive. */
export interface CumulativeVariance {
  sold: string;
  variance: string;
  /** variance as a percentage of sold; null when nothing was sold. */
  variancePct: string | null;
  /** variance at the selling price, in minor units. */
  varianceValue: number;
  isFlagged: boolean;
}

/**
 * Flags a total variance beyond tolerancePct percent of the quantity sold. The
 * daily rule compares with the stock held, so a large tank hides a steady loss.
 */
export function calculateCumulativeVariance(
  lines: readonly { sold: string; variance: string }[],
  unitPrice: string,
  tolerancePct: string,
): CumulativeVariance {
  const sold = sumToBig(lines.map((line) => line.sold));
  const variance = sumToBig(lines.map((line) => line.variance));
  const scaledVariance = variance.times(100);
  return {
    sold: normalizeDecimal(sold),
    variance: normalizeDecimal(variance),
    variancePct: sold.gt(0)
      ? normalizeDecimal(Percentage(scaledVariance).div(sold))
      : null,
    varianceValue: calculateLineAmount(variance, unitPrice),
    isFlagged: scaledVariance.abs().gt(sold.abs().times(tolerancePct)),
  };
}
