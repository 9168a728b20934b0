/** Returns the change from previous to current in percent of |previous|, or null when previous is 0. */
export function calculatePercentChange(
  current: number,
  previous: number,
): number | null {
  return previous === 0
    ? null
    : ((current - previous) / Math.abs(previous)) * 100;
}
