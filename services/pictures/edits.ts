/** How one change in Adjust affects the other edits. */

import isEqual from 'lodash/isEqual';

import type {Aspect} from '@/constants/aspects';
import type {Rect, Size} from '@/services/capabilities/media';
import type {Edits, Item} from '@/services/records/records';

import {findCropAspect, FULL_CROP, getAspectCrop, isSameCrop} from './crop';
import {getCorrectedSize} from './geometry';

/** Everything that distinguishes a developed picture from its original. */
export type Adjustments = Pick<Item, 'look' | 'edits'>;

export const NO_EDITS: Edits = {
  rotation: 0,
  horizon: 0,
  perspective: 0,
  crop: null,
};
export const NO_ADJUSTMENTS: Adjustments = {look: null, edits: null};

const NEXT_ROTATION = {0: 90, 90: 180, 180: 270, 270: 0} as const;

export function hasAdjustments({look, edits}: Adjustments): boolean {
  return look !== null || edits !== null;
}

/** Null for edits that change nothing. */
export function normalizeEdits(edits: Edits): Edits | null {
  const isUncropped = isSameCrop(edits.crop ?? FULL_CROP, FULL_CROP);
  const normalized = isUncropped ? {...edits, crop: null} : edits;
  return isEqual(normalized, NO_EDITS) ? null : normalized;
}

/** A null `aspect` removes the crop. */
export function setCropAspect(
  source: Size,
  edits: Edits,
  aspect: Aspect | null,
): Edits {
  const size = getCorrectedSize(source, edits);
  return {...edits, crop: aspect && getAspectCrop(size, aspect)};
}

export function getCropAspect(source: Size, edits: Edits): Aspect | null {
  return findCropAspect(getCorrectedSize(source, edits), edits.crop);
}

/** Straightening changes the picture's width, so an aspect is fitted again. */
export function setPerspective(
  source: Size,
  edits: Edits,
  perspective: number,
): Edits {
  const aspect = getCropAspect(source, edits);
  const next = {...edits, perspective};
  return aspect ? setCropAspect(source, next, aspect) : next;
}

function rotateCrop({x, y, width, height}: Rect): Rect {
  return {x: Math.max(0, 1 - y - height), y: x, width: height, height: width};
}

/** The crop turns too. Straightening is reset, as the verticals are new ones. */
export function rotateClockwise(source: Size, edits: Edits): Edits {
  const {rotation, crop} = setPerspective(source, edits, 0);
  return {
    rotation: NEXT_ROTATION[rotation],
    horizon: edits.horizon,
    perspective: 0,
    crop: crop && rotateCrop(crop),
  };
}
