import clamp from 'lodash/clamp';

import {createBlockSolver, getCoverage, type Arrangement} from './block';
import {getHeight, type BlockSpace, type Cell} from './row';

/** A crop changes an aspect by at most this factor, so it keeps half. */
export const MAX_CROP_FACTOR = 2;

const MAX_SECANT_STEP_COUNT = 8;
const TOLERANCE = 0.001;
const FULL_COVERAGE = 0.999;
/** A crop that does not reach the edges must enlarge the block by this factor. */
const MIN_CROP_GAIN = 1.25;

/**
 * Applies the one factor to every croppable cell's aspect that gives the block
 * the shape of the area, or the nearest factor allowed. The other cells keep
 * their aspects, so they stay whole and still line up with their neighbours.
 */
export function cropToFill(
  wholeCells: (Cell & {isCroppable: boolean})[],
  arrangement: Arrangement,
  space: BlockSpace,
) {
  function solveCropped(factor: number) {
    const cells = wholeCells.map(cell =>
      cell.isCroppable ? {...cell, aspect: cell.aspect * factor} : cell,
    );
    return {factor, cells, block: createBlockSolver(cells, space)(arrangement)};
  }

  const whole = solveCropped(1);
  // The width is nearly linear in the factor, so the secant method needs few steps.
  let [previous, cropped] = [solveCropped(MAX_CROP_FACTOR), whole];
  for (let step = 0; step < MAX_SECANT_STEP_COUNT; step += 1) {
    const widthChange =
      cropped.block.fullHeightWidth - previous.block.fullHeightWidth;
    const shortfall = space.area.width - cropped.block.fullHeightWidth;
    if (Math.min(Math.abs(widthChange), Math.abs(shortfall)) < TOLERANCE) break;
    const factor =
      cropped.factor +
      (shortfall * (cropped.factor - previous.factor)) / widthChange;
    previous = cropped;
    cropped = solveCropped(clamp(factor, 1 / MAX_CROP_FACTOR, MAX_CROP_FACTOR));
  }

  const {rows, width} = cropped.block;
  const hasRoom = rows.every(row =>
    row.pictures.every(picture => getHeight(picture, width) > 0),
  );
  // Beside a large Graphic, halving a photo can gain almost nothing.
  const coverage = getCoverage(cropped.block, space.area);
  const gain = coverage / getCoverage(whole.block, space.area);
  const isUseful = coverage >= FULL_COVERAGE || gain >= MIN_CROP_GAIN;
  return hasRoom && isUseful ? cropped : whole;
}
