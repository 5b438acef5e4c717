import type {Rect} from '@/services/capabilities/media';

import {
  getCoverage,
  placeBlock,
  solveBlock,
  type Arrangement,
  type BlockSpace,
} from './block';
import {findArrangement} from './findArrangement';
import type {Plate} from './page';
import {MAX_CROP_FACTOR} from './plates';

export type FramedPlate = {plate: Plate; frame: Rect};

const BISECTION_STEP_COUNT = 40;
const FULL_COVERAGE = 0.999;
/** A crop that does not reach the edges must enlarge the block by this factor. */
const MIN_CROP_GAIN = 1.25;

function listAspects(plates: Plate[], cropFactor = 1): number[] {
  return plates.map(({aspect, isCroppable}) =>
    isCroppable ? aspect * cropFactor : aspect,
  );
}

/**
 * The one factor on every croppable plate's aspect that gives the block the
 * shape of the area, or the nearest factor allowed. The other plates keep
 * their aspects, so they stay whole and still line up with their neighbours.
 */
function findCropFactor(
  plates: Plate[],
  arrangement: Arrangement,
  space: BlockSpace,
): number {
  const solveCropped = (cropFactor: number) =>
    solveBlock(listAspects(plates, cropFactor), arrangement, space);

  let [low, high] = [1 / MAX_CROP_FACTOR, MAX_CROP_FACTOR];
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (low + high) / 2;
    if (solveCropped(middle).width < space.area.width) low = middle;
    else high = middle;
  }

  // Beside a large Graphic, halving a photo can gain almost nothing.
  const coverage = getCoverage(solveCropped(high), space.area);
  const gain = coverage / getCoverage(solveCropped(1), space.area);
  return coverage >= FULL_COVERAGE || gain >= MIN_CROP_GAIN ? high : 1;
}

/** Frames `plates` in order, as one block in `space.area`. */
export function arrangePlates(
  plates: Plate[],
  space: BlockSpace,
): FramedPlate[] {
  const arrangement = findArrangement(listAspects(plates), space);
  const cropFactor = findCropFactor(plates, arrangement, space);
  const frames = placeBlock(
    listAspects(plates, cropFactor),
    arrangement,
    space,
  );
  return plates.map((plate, index) => ({plate, frame: frames[index] as Rect}));
}

/** The fraction of `space.area` that the block covers before any crop. */
export function measureCoverage(plates: Plate[], space: BlockSpace): number {
  const aspects = listAspects(plates);
  const block = solveBlock(aspects, findArrangement(aspects, space), space);
  return getCoverage(block, space.area);
}
