/** Crops are rectangles in fractions of an image. */

import clamp from 'lodash/clamp';

import {ASPECT_RATIOS, ASPECTS, type Aspect} from '@/constants/aspects';
import type {Point} from '@/services/capabilities/capture';
import type {Rect, Size} from '@/services/capabilities/media';

export const FULL_CROP: Rect = {x: 0, y: 0, width: 1, height: 1};

const MIN_CROP_FRACTION = 0.15;
// Covers the rounding between a preview's pixel size and the original's.
const CROP_TOLERANCE = 0.005;

export type Corner = {isLeft: boolean; isTop: boolean};

/** The largest centred crop of `aspect`, in the orientation of `size`. */
export function getAspectCrop(size: Size, aspect: Aspect): Rect {
  const ratio = ASPECT_RATIOS[aspect];
  const targetRatio = size.width >= size.height ? ratio : 1 / ratio;
  const sourceRatio = size.width / size.height;
  const width = Math.min(1, targetRatio / sourceRatio);
  const height = Math.min(1, sourceRatio / targetRatio);
  return {x: (1 - width) / 2, y: (1 - height) / 2, width, height};
}

export function isSameCrop(first: Rect, second: Rect): boolean {
  return (['x', 'y', 'width', 'height'] as const).every(
    key => Math.abs(first[key] - second[key]) < CROP_TOLERANCE,
  );
}

/** The aspect whose centred crop is `crop`, if there is one. */
export function findCropAspect(size: Size, crop: Rect): Aspect | null {
  return (
    ASPECTS.find(aspect => isSameCrop(crop, getAspectCrop(size, aspect))) ??
    null
  );
}

/** Whole pixels, at least one each way, inside `size`. */
export function toPixelRect(crop: Rect, size: Size): Rect {
  const width = clamp(Math.round(crop.width * size.width), 1, size.width);
  const height = clamp(Math.round(crop.height * size.height), 1, size.height);
  return {
    x: Math.min(Math.round(crop.x * size.width), size.width - width),
    y: Math.min(Math.round(crop.y * size.height), size.height - height),
    width,
    height,
  };
}

export function moveCrop(crop: Rect, offset: Point): Rect {
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, 1 - crop.width),
    y: clamp(crop.y + offset.y, 0, 1 - crop.height),
  };
}

function resizeSpan(
  start: number,
  length: number,
  offset: number,
  isStartEdge: boolean,
): [start: number, length: number] {
  if (!isStartEdge) {
    return [start, clamp(length + offset, MIN_CROP_FRACTION, 1 - start)];
  }
  const end = Math.min(1, start + length);
  const nextStart = clamp(start + offset, 0, end - MIN_CROP_FRACTION);
  return [nextStart, end - nextStart];
}

/** Moves `corner` by `offset`, and leaves the opposite corner where it is. */
export function resizeCrop(crop: Rect, corner: Corner, offset: Point): Rect {
  const [x, width] = resizeSpan(crop.x, crop.width, offset.x, corner.isLeft);
  const [y, height] = resizeSpan(crop.y, crop.height, offset.y, corner.isTop);
  return {x, y, width, height};
}
