/** Finds the straight edges within 45° of a picture's vertical. */

import orderBy from 'lodash/orderBy';
import range from 'lodash/range';

import type {RgbaImage, Size} from '@/services/capabilities/media';
import {toRadians} from '@/utils/angles';
import type {Yielder} from '@/utils/timeSlicing';

import {BAND_HEIGHT, traceEdgeChains, type EdgeChain} from './edgeChains';
import {fitLine} from './lineFit';

const MAX_SEGMENT_COUNT = 500;
const MIN_BAND_COUNT = 9;
const MAX_DEVIATION_PX = 0.8;
/** A short edge must be straighter, or foliage and cloth would pass. */
const MAX_DEVIATION_PER_BAND_PX = 0.04;
/** The error in the position of a segment's ends. */
const END_ERROR_PX = 0.3;
/** No wall is quite plumb, and no lens draws it quite straight. */
const BASE_ANGLE_ERROR = toRadians(0.2);

/** In diagonals of the picture, from its centre, with y downwards. */
export type Segment = {
  /** The midpoint. */
  x: number;
  y: number;
  /** dx / dy, which is 0 for a vertical. */
  lean: number;
  /** The standard error of `lean`. */
  leanError: number;
  length: number;
};

type Span = {start: number; end: number};

/** Splits `xs` from `start` to `end` inclusive wherever it leaves its chord. */
function findStraightSpans(xs: number[], start: number, end: number): Span[] {
  if (end - start + 1 < MIN_BAND_COUNT) return [];
  const startX = xs[start] ?? 0;
  const step = ((xs[end] ?? 0) - startX) / (end - start);
  let maxDeviation = Math.min(
    MAX_DEVIATION_PX,
    MAX_DEVIATION_PER_BAND_PX * (end - start),
  );
  let splitIndex = start;
  for (let index = start + 1; index < end; index++) {
    const deviation = Math.abs(
      (xs[index] ?? 0) - startX - step * (index - start),
    );
    if (deviation > maxDeviation) {
      maxDeviation = deviation;
      splitIndex = index;
    }
  }
  if (splitIndex === start) return [{start, end}];
  return findStraightSpans(xs, start, splitIndex).concat(
    findStraightSpans(xs, splitIndex, end),
  );
}

function fitSegment(chain: EdgeChain, {start, end}: Span, size: Size): Segment {
  // Both ends are left out, because corners bend them.
  const {
    intercept,
    slope,
    meanX: meanIndex,
  } = fitLine(range(start + 1, end), chain.xs.slice(start + 1, end));
  const lean = slope / BAND_HEIGHT;
  const height = (end - start - 1) * BAND_HEIGHT;
  const diagonal = Math.hypot(size.width, size.height);
  const x = intercept + slope * meanIndex;
  const y = (chain.firstBand + meanIndex + 0.5) * BAND_HEIGHT;
  return {
    x: (x - size.width / 2) / diagonal,
    y: (y - size.height / 2) / diagonal,
    lean,
    leanError: Math.hypot(
      END_ERROR_PX / height,
      BASE_ANGLE_ERROR * (1 + lean ** 2),
    ),
    length: (height * Math.hypot(1, lean)) / diagonal,
  };
}

/** The longest first. */
export async function findSegments(
  image: RgbaImage,
  yieldIfDue: Yielder,
): Promise<Segment[]> {
  const segments: Segment[] = [];
  for (const chain of await traceEdgeChains(
    image,
    MIN_BAND_COUNT,
    yieldIfDue,
  )) {
    for (const span of findStraightSpans(chain.xs, 0, chain.xs.length - 1)) {
      segments.push(fitSegment(chain, span, image));
    }
    await yieldIfDue();
  }
  return orderBy(segments, 'length', 'desc').slice(0, MAX_SEGMENT_COUNT);
}
