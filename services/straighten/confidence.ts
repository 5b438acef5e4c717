/** Whether a vanishing point is more than a chance meeting of a few edges. */

import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {toRadians} from '@/utils/angles';

import type {Segment} from './segments';
import {
  getCentreRowX,
  getFitWeight,
  getResidual,
  measureSupport,
  refinePoint,
  type VanishingPoint,
} from './vanishingPoint';

/** A segment that leans further from the verticals is a roof or a receding floor. */
const MAX_RIVAL_RESIDUAL = Math.tan(toRadians(25));
/** The share of their length that must agree rises as a point gets less likely. */
const MIN_SHARE = 0.38;
const SUFFICIENT_SHARE = 0.5;
/** Both sides of one leaning pole or trunk must not decide the result. */
const OMITTED_SEGMENT_COUNT = 2;
/** In diagonals from the centre: the sides of a 4:3 picture. */
const SIDE_X = 0.4;
const MAX_LEAN_ERROR = toRadians(0.45);

function measureSupportShare(point: VanishingPoint, segments: Segment[]) {
  const rivals = segments.filter(
    segment => Math.abs(getResidual(point, segment)) < MAX_RIVAL_RESIDUAL,
  );
  return measureSupport(point, rivals) / sumBy(rivals, 'length');
}

/** The standard error at the picture's sides, without the segments that weigh most. */
function measureLeanError(point: VanishingPoint, segments: Segment[]) {
  const centreX = refinePoint(point, segments).meanX;
  const byLeverage = sortBy(
    segments,
    segment =>
      getFitWeight(point, segment) * (getCentreRowX(segment) - centreX) ** 2,
  );
  const {totalWeight, meanX, varianceX} = refinePoint(
    point,
    byLeverage.slice(0, -OMITTED_SEGMENT_COUNT),
  );
  return Math.sqrt(
    (1 + (SIDE_X + Math.abs(meanX)) ** 2 / varianceX) / totalWeight,
  );
}

/** `prior` is how likely verticals are to meet at `point`, from 0 to 1. */
export function isTrustworthy(
  point: VanishingPoint,
  prior: number,
  segments: Segment[],
): boolean {
  const requiredShare = Math.min(MIN_SHARE / prior, SUFFICIENT_SHARE);
  return (
    prior > 0 &&
    measureSupportShare(point, segments) >= requiredShare &&
    measureLeanError(point, segments) <= MAX_LEAN_ERROR
  );
}
