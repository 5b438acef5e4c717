/** Maps the pixels of an edited picture back to its upright source. */

import type {Edits} from '@/services/archive/records';
import type {Rect, Size} from '@/services/capabilities/media';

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

/** From the unit square to the trapezoid. */
function undoPerspective([x, y, w]: Vector, perspective: number): Vector {
  const {top, bottom} = getEdgeWidths(perspective);
  const depth = bottom * w + (top - bottom) * y;
  return [top * bottom * (x - w / 2) + depth / 2, top * y, depth];
}

function undoRotation([x, y, w]: Vector, rotation: number): Vector {
  return rotation === 0
    ? [x, y, w]
    : undoRotation([y, w - x, w], rotation - 90);
}

/** The column-major 3×3 matrix from output pixels to source pixels. */
export function getSourceTransform(source: Size, edits: Edits): number[] {
  const corrected = getCorrectedSize(source, edits);
  const crop = getOutputRect(source, edits);

  function mapToSource([x, y, w]: Vector): Vector {
    const uncropped: Vector = [
      (x + crop.x * w) / corrected.width,
      (y + crop.y * w) / corrected.height,
      w,
    ];
    const [sourceX, sourceY, depth] = undoRotation(
      undoPerspective(uncropped, edits.perspective),
      edits.rotation,
    );
    return [sourceX * source.width, sourceY * source.height, depth];
  }

  // The mapping is linear, so its columns are the images of the unit vectors.
  return [
    ...mapToSource([1, 0, 0]),
    ...mapToSource([0, 1, 0]),
    ...mapToSource([0, 0, 1]),
  ];
}
