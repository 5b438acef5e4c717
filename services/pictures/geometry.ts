/** Maps the pixels of an upright source into its edited picture. */

import unzip from 'lodash/unzip';

import type {Rect, Size} from '@/services/capabilities/media';
import type {Edits} from '@/services/records/records';

import {FULL_CROP, toPixelRect} from './crop';

/** How much narrower the converging edge is at the end of the slider. */
const MAX_CONVERGENCE = 0.5;

/** Homogeneous coordinates: the point is (x / w, y / w). */
type Vector = [x: number, y: number, w: number];

/** The source trapezoid that becomes a rectangle, as fractions of the width. */
function getEdgeWidths(perspective: number) {
  return {
    top: 1 - MAX_CONVERGENCE * Math.max(0, perspective),
    bottom: 1 - MAX_CONVERGENCE * Math.max(0, -perspective),
  };
}

/**
 * The size after rotation and straightening. Straightening narrows the picture
 * instead of stretching it, so a building keeps its height and proportions.
 */
export function getCorrectedSize(source: Size, edits: Edits): Size {
  const isSideways = edits.rotation % 180 !== 0;
  const width = isSideways ? source.height : source.width;
  const height = isSideways ? source.width : source.height;
  const {top, bottom} = getEdgeWidths(edits.perspective);
  return {width: Math.ceil((width * (top + bottom)) / 2), height};
}

/** The crop in pixels of the corrected picture. */
export function getOutputRect(source: Size, edits: Edits): Rect {
  return toPixelRect(edits.crop ?? FULL_CROP, getCorrectedSize(source, edits));
}

/** Turns the unit square clockwise. */
function applyRotation([x, y, w]: Vector, rotation: number): Vector {
  return rotation === 0
    ? [x, y, w]
    : applyRotation([w - y, x, w], rotation - 90);
}

/** From the trapezoid to the unit square. */
function applyPerspective([x, y, w]: Vector, perspective: number): Vector {
  const {top, bottom} = getEdgeWidths(perspective);
  const depth = top * w + (bottom - top) * y;
  return [x - w / 2 + depth / 2, bottom * y, depth];
}

/** The row-major 3×3 matrix from source pixels to output pixels. */
export function getTransform(source: Size, edits: Edits): number[] {
  const {width, height} = getCorrectedSize(source, edits);
  const crop = getOutputRect(source, edits);

  function mapToOutput(fractions: Vector): Vector {
    const rotated = applyRotation(fractions, edits.rotation);
    const [x, y, w] = applyPerspective(rotated, edits.perspective);
    return [x * width - crop.x * w, y * height - crop.y * w, w];
  }

  // The mapping is linear, so its columns are the images of the basis vectors.
  const columns = [
    mapToOutput([1 / source.width, 0, 0]),
    mapToOutput([0, 1 / source.height, 0]),
    mapToOutput([0, 0, 1]),
  ];
  return unzip(columns).flat();
}
