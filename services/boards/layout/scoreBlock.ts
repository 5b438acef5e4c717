import type {Size} from '@/services/capabilities/media';

import {getArea, getCoverage, type Block} from './block';
import {getOrdinaryExcess} from './largePlates';

/** Limits on the largest ordinary picture's area divided by the smallest's. */
export const PREFERRED_AREA_RATIO = 6;
const MAX_AREA_RATIO = 8;
/** Only a coverage below this justifies exceeding the preferred ratio. */
const LOW_COVERAGE = 0.9;
/** Keeps a large plate large when the block is then cropped. */
const LARGE_MARGIN = 1.1;

// Tie-breakers: even sizes look calmer, numbers should read across, a soft
// picture should stay small, and a large plate should have no close rival.
const AREA_RATIO_PENALTY = 0.002;
export const STACK_PENALTY = 0.005;
const SOFTNESS_PENALTY = 0.6;
const RIVAL_PENALTY = 0.06;
/** Below this excess, large plates are so large that the others are thumbnails. */
const MIN_EXCESS = 0.35;
const OVERSIZE_PENALTY = 0.15;

function measureBlock({rows, width}: Block) {
  const ordinaryAreas: number[] = [];
  let minLargeArea = Infinity;
  let softArea = 0;
  let stackCount = 0;
  for (const row of rows) {
    stackCount += row.stackCount;
    for (const {cell, slope, intercept} of row.pictures) {
      const height = slope * width + intercept;
      if (height <= 0) return null;
      const area = height * height * cell.aspect;
      if (cell.isLarge) {
        minLargeArea = Math.min(minLargeArea, area);
      } else {
        ordinaryAreas.push(area);
        // The area, weighted by the fraction of a sharp resolution that it lacks.
        if (area > cell.sharpArea)
          softArea += area - Math.sqrt(area * cell.sharpArea);
      }
    }
  }
  return {ordinaryAreas, minLargeArea, softArea, stackCount};
}

/** Roughly the fraction of `area` covered, and negative outside the limits. */
export function scoreBlock(block: Block, area: Size): number {
  const measures = measureBlock(block);
  if (!measures) return -Infinity;
  const {ordinaryAreas, minLargeArea, softArea, stackCount} = measures;

  const maxArea = Math.max(...ordinaryAreas);
  const areaRatio = maxArea / Math.min(...ordinaryAreas);
  const coverage = getCoverage(block, area);
  if (areaRatio > MAX_AREA_RATIO) return coverage - areaRatio;
  const excess = LARGE_MARGIN * getOrdinaryExcess(ordinaryAreas, minLargeArea);
  if (excess > 1) return coverage - Math.min(excess, MAX_AREA_RATIO - 1);

  const oversize = excess > 0 ? Math.max(0, Math.log(MIN_EXCESS / excess)) : 0;
  const coverageLimit = areaRatio > PREFERRED_AREA_RATIO ? LOW_COVERAGE : 1;
  return (
    Math.min(coverage, coverageLimit) -
    AREA_RATIO_PENALTY * areaRatio -
    STACK_PENALTY * stackCount -
    (SOFTNESS_PENALTY * softArea) / getArea(area) -
    (RIVAL_PENALTY * maxArea) / minLargeArea -
    OVERSIZE_PENALTY * oversize
  );
}
