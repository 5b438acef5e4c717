/** Maps the pixels of an upright source into its edited picture. */

import unzip from 'lodash/unzip';

import type {Point} from '@/services/capabilities/capture';
import type {Rect, Size} from '@/services/capabilities/media';
import type {Edits} from '@/services/records/records';
import {toRadians} from '@/utils/angles';

import {FULL_CROP, toPixelRect} from './crop';
import {getKeystone, type Keystone} from './keystone';
import {findLargestCrop} from './largestCrop';

/** Rows are magnified by 1 / depth. A very wide lens sees beyond depth 0. */
const MIN_DEPTH = 0.3;
/** Keeps floating-point error from adding a pixel to a whole number. */
const SIZE_TOLERANCE_PX = 0.001;

/** Homogeneous coordinates: the point is (x / depth, y / depth). */
type Vector = [x: number, y: number, depth: number];

function rotateSize({width, height}: Size, rotation: number): Size {
  return rotation % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}

/** Turns the unit square clockwise. */
function applyRotation([x, y, depth]: Vector, rotation: number): Vector {
  return rotation === 0
    ? [x, y, depth]
    : applyRotation([depth - y, x, depth], rotation - 90);
}

/** The outline through `corners`, without the part that is below `MIN_DEPTH`. */
function projectOutline(corners: Vector[]): Point[] {
  return corners.flatMap(([x, y, depth], index) => {
    const [nextX, nextY, nextDepth] = corners[index + 1] ??
      corners[0] ?? [x, y, depth];
    const fraction = (MIN_DEPTH - depth) / (nextDepth - depth);
    const points = depth >= MIN_DEPTH ? [{x: x / depth, y: y / depth}] : [];
    if (fraction > 0 && fraction < 1) {
      points.push({
        x: (x + fraction * (nextX - x)) / MIN_DEPTH,
        y: (y + fraction * (nextY - y)) / MIN_DEPTH,
      });
    }
    return points;
  });
}

function findBounds(corners: Vector[], {convergence, stretch}: Keystone): Rect {
  const getDepth = (y: number) => 1 / (1 - (convergence * y) / stretch);
  // A row's share of the source is its depth cubed, and this is the integral.
  return findLargestCrop(projectOutline(corners), (top, bottom) => {
    const upper = getDepth(top);
    const lower = getDepth(bottom);
    return (bottom - top) * upper * lower * (upper + lower);
  });
}

export function isStraightened({horizon, perspective}: Edits): boolean {
  return horizon !== 0 || perspective !== 0;
}

/** Levels, keystones and crops a picture of `size`, from unit square to unit square. */
function planStraightening(size: Size, edits: Edits) {
  if (!isStraightened(edits))
    return {size, mapVector: (vector: Vector) => vector};
  const diagonal = Math.hypot(size.width, size.height);
  const keystone = getKeystone(size, edits);
  const cos = Math.cos(toRadians(edits.horizon));
  const sin = Math.sin(toRadians(edits.horizon));

  function levelCamera([unitX, unitY, depth]: Vector): Vector {
    const x = ((unitX - depth / 2) * size.width) / diagonal;
    const y = ((unitY - depth / 2) * size.height) / diagonal;
    const levelY = x * sin + y * cos;
    return [
      x * cos - y * sin,
      keystone.stretch * levelY,
      depth + keystone.convergence * levelY,
    ];
  }

  // prettier-ignore
  const corners: Vector[] = [[0, 0, 1], [1, 0, 1], [1, 1, 1], [0, 1, 1]];
  const bounds = findBounds(corners.map(levelCamera), keystone);
  // The centre keeps its scale, unless that needs more pixels than the source has.
  const scale = Math.min(
    diagonal,
    Math.sqrt((size.width * size.height) / (bounds.width * bounds.height)),
  );
  const toPixels = (length: number) =>
    Math.max(1, Math.ceil(length * scale - SIZE_TOLERANCE_PX));

  function mapVector(vector: Vector): Vector {
    const [x, y, depth] = levelCamera(vector);
    return [
      (x - bounds.x * depth) / bounds.width,
      (y - bounds.y * depth) / bounds.height,
      depth,
    ];
  }
  return {
    size: {width: toPixels(bounds.width), height: toPixels(bounds.height)},
    mapVector,
  };
}

/** Everything but the user's crop. */
function planCorrection(source: Size, edits: Edits) {
  const rotationAfter = edits.perspectiveRotation ?? 0;
  const rotationBefore = (edits.rotation - rotationAfter + 360) % 360;
  const {size, mapVector} = planStraightening(
    rotateSize(source, rotationBefore),
    edits,
  );
  return {
    size: rotateSize(size, rotationAfter),
    mapVector: (vector: Vector) =>
      applyRotation(
        mapVector(applyRotation(vector, rotationBefore)),
        rotationAfter,
      ),
  };
}

/** The size after rotation and straightening, which leaves no empty corner. */
export function getCorrectedSize(source: Size, edits: Edits): Size {
  return planCorrection(source, edits).size;
}

/** The crop in pixels of the corrected picture. */
export function getOutputRect(source: Size, edits: Edits): Rect {
  return toPixelRect(edits.crop ?? FULL_CROP, getCorrectedSize(source, edits));
}

/** The row-major 3×3 matrix from source pixels to output pixels. */
export function getTransform(source: Size, edits: Edits): number[] {
  const {size, mapVector} = planCorrection(source, edits);
  const crop = toPixelRect(edits.crop ?? FULL_CROP, size);

  function mapToOutput(fractions: Vector): Vector {
    const [x, y, depth] = mapVector(fractions);
    return [
      x * size.width - crop.x * depth,
      y * size.height - crop.y * depth,
      depth,
    ];
  }

  // The mapping is linear, so its columns are the images of the basis vectors.
  const columns = [
    mapToOutput([1 / source.width, 0, 0]),
    mapToOutput([0, 1 / source.height, 0]),
    mapToOutput([0, 0, 1]),
  ];
  return unzip(columns).flat();
}
