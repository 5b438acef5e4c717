/** The upright rectangle that keeps the most of a levelled, keystoned picture. */

import type {Point} from '@/services/capabilities/capture';
import type {Rect} from '@/services/capabilities/media';

const GOLDEN_SECTION = (Math.sqrt(5) - 1) / 2;
const SEARCH_STEP_COUNT = 36;
// A tilted panorama has many equal crops, and a preview must pick the same one.
const OFF_CENTRE_PENALTY = 0.01;

/** Golden-section search for the maximum of a function with one peak. */
function findMaximum(
  getValue: (x: number) => number,
  min: number,
  max: number,
) {
  let [near, far] = [max, min];
  let x = min + GOLDEN_SECTION * (max - min);
  let value = getValue(x);
  for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
    const probe = far + GOLDEN_SECTION * (x - far);
    const probeValue = getValue(probe);
    if (probeValue > value) {
      near = x;
      x = probe;
      value = probeValue;
    } else {
      far = near;
      near = probe;
    }
  }
  return {x, value};
}

/** The left and right ends of the row `y` of a convex, clockwise `polygon`. */
function getRowSpan(polygon: Point[], y: number) {
  let left = -Infinity;
  let right = Infinity;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const x = start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
    if (end.y > start.y && x < right) right = x;
    if (end.y < start.y && x > left) left = x;
  });
  return {left, right};
}

/**
 * `polygon` is convex and clockwise. `getSourceHeight` is the source's area
 * between two rows for each unit of width, so that stretched rows gain nothing.
 */
export function findLargestCrop(
  polygon: Point[],
  getSourceHeight: (top: number, bottom: number) => number,
): Rect {
  const minY = Math.min(...polygon.map(point => point.y));
  const maxY = Math.max(...polygon.map(point => point.y));

  function getWidestRect(top: number, bottom: number): Rect {
    const upper = getRowSpan(polygon, top);
    const lower = getRowSpan(polygon, bottom);
    const x = Math.max(upper.left, lower.left);
    const width = Math.min(upper.right, lower.right) - x;
    return {x, y: top, width, height: bottom - top};
  }

  function scoreRows(top: number, bottom: number) {
    const offset = (top + bottom - minY - maxY) / (maxY - minY);
    const area =
      getWidestRect(top, bottom).width * getSourceHeight(top, bottom);
    return area * (1 - OFF_CENTRE_PENALTY * offset * offset);
  }

  const findBottom = (top: number) =>
    findMaximum(bottom => scoreRows(top, bottom), top, maxY);
  const top = findMaximum(y => findBottom(y).value, minY, maxY).x;
  return getWidestRect(top, findBottom(top).x);
}
