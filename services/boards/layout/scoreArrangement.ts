import {
  countStacks,
  getCoverage,
  solveBlock,
  type Arrangement,
  type BlockSpace,
} from './block';

/** Limits on the largest picture's area divided by the smallest's. */
export const PREFERRED_AREA_RATIO = 6;
const MAX_AREA_RATIO = 8;
/** Only a coverage below this justifies exceeding the preferred ratio. */
const LOW_COVERAGE = 0.9;

// Tie-breakers: even sizes look calmer, and plain rows are easier to follow.
const AREA_RATIO_PENALTY = 0.002;
export const STACK_PENALTY = 0.0015;

/** Roughly the fraction of the area covered, and negative outside the limits. */
export function scoreArrangement(
  aspects: number[],
  arrangement: Arrangement,
  space: BlockSpace,
): number {
  const block = solveBlock(aspects, arrangement, space);
  const {pictureWidths} = block;
  if (Math.min(...pictureWidths) <= 0) return -Infinity;

  const areas = aspects.map(
    (aspect, index) => (pictureWidths[index] ?? 0) ** 2 / aspect,
  );
  const areaRatio = Math.max(...areas) / Math.min(...areas);
  const coverage = getCoverage(block, space.area);
  if (areaRatio > MAX_AREA_RATIO) return coverage - areaRatio;

  const coverageLimit = areaRatio > PREFERRED_AREA_RATIO ? LOW_COVERAGE : 1;
  return (
    Math.min(coverage, coverageLimit) -
    AREA_RATIO_PENALTY * areaRatio -
    STACK_PENALTY * countStacks(arrangement)
  );
}
