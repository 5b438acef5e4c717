/** How one change in Adjust affects the other edits. */

import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import {SENSOR_ASPECT, type Aspect} from '@/constants/aspects';
import type {Rect, Size} from '@/services/capabilities/media';
import type {Edits, Item} from '@/services/records/records';

import {findCropAspect, FULL_CROP, getAspectCrop, isSameCrop} from './crop';
import {getCorrectedSize} from './geometry';
import type {SourceGeometry} from './readImageSize';

/** Everything that distinguishes a developed picture from its original. */
export type Adjustments = Pick<Item, 'look' | 'edits'>;

export type Straightening = Pick<
  Edits,
  'horizon' | 'perspective' | 'focalLength'
>;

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

/** The form that is stored: no key without effect, and null for no change. */
export function normalizeEdits(edits: Edits): Edits | null {
  const {rotation, horizon, perspective, crop} = edits;
  const {focalLength, perspectiveRotation} = edits;
  const normalized = {
    rotation,
    horizon,
    perspective,
    ...(perspective !== 0 && pickBy({focalLength, perspectiveRotation})),
    crop: crop && !isSameCrop(crop, FULL_CROP) ? crop : null,
  };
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
  return (
    edits.crop && findCropAspect(getCorrectedSize(source, edits), edits.crop)
  );
}

/** A new shot's edits. Developing it carries out `isAutoPending`. */
export function createShotEdits(
  source: Size,
  aspect: Aspect,
  isAutoPending: boolean,
): Edits | null {
  const edits =
    aspect === SENSOR_ASPECT ? null : setCropAspect(source, NO_EDITS, aspect);
  return isAutoPending ? {...(edits ?? NO_EDITS), isAutoPending} : edits;
}

/** Straightening changes the picture's shape, so an aspect is fitted again. */
function changeShape(
  source: Size,
  edits: Edits,
  changes: Partial<Edits>,
): Edits {
  const aspect = getCropAspect(source, edits);
  const next = {...edits, ...changes};
  return aspect ? setCropAspect(source, next, aspect) : next;
}

export function setHorizon(source: Size, edits: Edits, horizon: number): Edits {
  return changeShape(source, edits, {horizon});
}

/** `straightening` applies to the verticals as the picture is turned now. */
export function setStraightening(
  source: Size,
  edits: Edits,
  straightening: Straightening,
): Edits {
  return changeShape(source, edits, {...straightening, perspectiveRotation: 0});
}

/** A correction that is under way keeps its scale, so the picture does not jump. */
export function setPerspective(
  source: SourceGeometry,
  edits: Edits,
  perspective: number,
): Edits {
  const {focalLength} = edits.perspective === 0 ? source : edits;
  return setStraightening(source, edits, {
    horizon: edits.horizon,
    perspective,
    focalLength,
  });
}

function rotateCrop({x, y, width, height}: Rect): Rect {
  return {x: Math.max(0, 1 - y - height), y: x, width: height, height: width};
}

/** Turns the picture as it is shown, with its straightening and its crop. */
export function rotateClockwise(edits: Edits): Edits {
  return {
    ...edits,
    rotation: NEXT_ROTATION[edits.rotation],
    perspectiveRotation: NEXT_ROTATION[edits.perspectiveRotation ?? 0],
    crop: edits.crop && rotateCrop(edits.crop),
  };
}
