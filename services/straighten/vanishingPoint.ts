/** Finds the point at which most of a picture's near-vertical segments meet. */

import type {Yielder} from '@/utils/timeSlicing';

import {fitLine, type Line, type LineFit} from './lineFit';
import type {Segment} from './segments';

/** Each pair among this many of the longest segments gives a candidate. */
const PAIRED_SEGMENT_COUNT = 30;
const SCORED_SEGMENT_COUNT = 150;
const REFINEMENT_COUNT = 8;
/** In standard errors: how far a segment may point from the vanishing point. */
const MAX_RESIDUAL = 4;

/**
 * Lines through one point lean in proportion to where they cross the centre
 * row. So a vanishing point is the `Line` from that x to the lean, which also
 * covers parallel verticals.
 */
export type VanishingPoint = Line;

export function getCentreRowX({x, y, lean}: Segment): number {
  return x - lean * y;
}

/** How much more `segment` leans than a line from its midpoint to `point`. */
export function getResidual(
  {intercept, slope}: VanishingPoint,
  segment: Segment,
): number {
  return (
    segment.lean - (intercept + slope * segment.x) / (1 + slope * segment.y)
  );
}

/** Tukey's biweight: 1 if `segment` points at `point`, falling to 0. */
function getAgreement(point: VanishingPoint, segment: Segment): number {
  const residual =
    getResidual(point, segment) / (MAX_RESIDUAL * segment.leanError);
  const closeness = 1 - residual * residual;
  return closeness > 0 ? closeness * closeness : 0;
}

/** The length of `segments`, each counted as far as it agrees with `point`. */
export function measureSupport(
  point: VanishingPoint,
  segments: Segment[],
): number {
  return segments.reduce(
    (total, segment) => total + segment.length * getAgreement(point, segment),
    0,
  );
}

export function getFitWeight(point: VanishingPoint, segment: Segment): number {
  const error = segment.leanError * (1 + point.slope * segment.y);
  return getAgreement(point, segment) / error ** 2;
}

function fitPoint(segments: Segment[], weights?: number[]): LineFit {
  const leans = segments.map(segment => segment.lean);
  return fitLine(segments.map(getCentreRowX), leans, weights);
}

/** One round of reweighted least squares. */
export function refinePoint(
  point: VanishingPoint,
  segments: Segment[],
): LineFit {
  return fitPoint(
    segments,
    segments.map(segment => getFitWeight(point, segment)),
  );
}

function listCandidates(segments: Segment[]): VanishingPoint[] {
  return segments.flatMap((first, index) =>
    segments.slice(index + 1).map(second => fitPoint([first, second])),
  );
}

/**
 * `segments` is ordered from the longest. `getPrior` weighs a candidate's
 * support, and the result is null if it gives every candidate 0.
 */
export async function findVanishingPoint(
  segments: Segment[],
  getPrior: (point: VanishingPoint) => number,
  yieldIfDue: Yielder,
): Promise<VanishingPoint | null> {
  const scoredSegments = segments.slice(0, SCORED_SEGMENT_COUNT);
  let point: VanishingPoint | null = null;
  let maxScore = 0;
  for (const candidate of listCandidates(
    segments.slice(0, PAIRED_SEGMENT_COUNT),
  )) {
    const prior = getPrior(candidate);
    const score = prior && prior * measureSupport(candidate, scoredSegments);
    if (score > maxScore) {
      point = candidate;
      maxScore = score;
    }
    await yieldIfDue();
  }
  for (let count = 0; point && count < REFINEMENT_COUNT; count++) {
    point = refinePoint(point, segments);
    await yieldIfDue();
  }
  return point;
}
