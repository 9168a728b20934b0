const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns ascending round ticks that include 0 and enclose every value. */
export function calculateTicks(values: readonly number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  if (min === max) return [0];

  const minStep = (max - min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier =
    STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ??
    10;
  const step = multiplier * magnitude;
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;

  // toPrecision removes floating-point error, as in 3 * 0.1.
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** Returns the distance of value from the top of a plot that spans ticks. */
export function calculateOffset(
  value: number,
  ticks: readonly number[],
  plotHeight: number,
): number {
  const max = Math.max(...ticks);
  const range = max - Math.min(...ticks);
  return range === 0 ? plotHeight : ((max - value) / range) * plotHeight;
}

/** Returns evenly spaced bar indexes, ending at the last bar, whose labels do not overlap. */
export function selectLabelIndexes(
  barCount: number,
  plotWidth: number,
  labelWidth: number,
): number[] {
  const maxLabelCount = Math.max(1, Math.floor(plotWidth / labelWidth));
  const interval = Math.ceil(barCount / maxLabelCount);
  return Array.from({ length: barCount }, (_, index) => index).filter(
    (index) => (barCount - 1 - index) % interval === 0,
  );
}
