/** The rule of Make large. */

const MIN_MEDIAN_MULTIPLE = 3;

/** Just under 1, so that a large plate is strictly the larger. */
export const MAX_EXCESS = 0.99;

/**
 * The factor by which the ordinary plates' areas exceed what the smallest large
 * plate allows them. `minLargeArea` is infinite where no plate is large.
 */
export function getOrdinaryExcess(
  ordinaryAreas: number[],
  minLargeArea: number,
): number {
  if (minLargeArea === Infinity) return 0;
  const sorted = new Float64Array(ordinaryAreas).sort();
  const middle = (sorted.length - 1) / 2;
  const median =
    ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
  const largest = sorted[sorted.length - 1] ?? 0;
  return Math.max(MIN_MEDIAN_MULTIPLE * median, largest) / minLargeArea;
}
