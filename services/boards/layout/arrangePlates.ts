import partition from 'lodash/partition';

import type {Rect} from '@/services/capabilities/media';

import {
  CENTRED,
  createBlockSolver,
  getArea,
  getCoverage,
  placeBlock,
  type Alignment,
} from './block';
import {cropToFill, MAX_CROP_FACTOR} from './cropToFill';
import {findArrangement} from './findArrangement';
import {getOrdinaryExcess, MAX_EXCESS} from './largePlates';
import type {Plate} from './page';
import type {BlockSpace} from './row';

export type FramedPlate = {plate: Plate; frame: Rect};

/**
 * Factors on the aspects of the ordinary plates' cells. Where no arrangement
 * makes a plate large, as with two of one shape, flatter or narrower cells do.
 */
const CELL_STRETCHES = [1.3, 1.7, 2.5, 3.4].flatMap(factor => [
  factor,
  1 / factor,
]);
const TOLERANCE = 1e-9;

/** With every plate large, none has to stand out. */
function createCells(plates: Plate[], stretch = 1) {
  const hasOrdinary = plates.some(plate => !plate.isLarge);
  return plates.map(({aspect, isLarge, isCroppable, sharpArea}) => ({
    aspect: isLarge ? aspect : aspect * stretch,
    isLarge: isLarge && hasOrdinary,
    isCroppable,
    sharpArea,
  }));
}

/** A plate that may not be cropped to its cell is whole, at the cell's top left. */
function fitInCell(plate: Plate, cell: Rect): FramedPlate {
  const factor = cell.width / cell.height / plate.aspect;
  const maxFactor = plate.isCroppable ? MAX_CROP_FACTOR : 1;
  if (Math.max(factor, 1 / factor) <= maxFactor + TOLERANCE) {
    return {plate, frame: cell};
  }
  const width = Math.min(cell.width, cell.height * plate.aspect);
  return {plate, frame: {...cell, width, height: width / plate.aspect}};
}

function measureExcess(framed: FramedPlate[]): number {
  const [largeAreas = [], ordinaryAreas = []] = partition(
    framed,
    ({plate}) => plate.isLarge,
  ).map(group => group.map(({frame}) => getArea(frame)));
  return getOrdinaryExcess(ordinaryAreas, Math.min(...largeAreas));
}

function shrinkOrdinary(framed: FramedPlate[]): FramedPlate[] {
  const scale = Math.sqrt(MAX_EXCESS / measureExcess(framed));
  return framed.map(({plate, frame}) => ({
    plate,
    frame: plate.isLarge
      ? frame
      : {...frame, width: frame.width * scale, height: frame.height * scale},
  }));
}

/** Frames `plates` in order, as one block in `space.area`. */
export function arrangePlates(
  plates: Plate[],
  space: BlockSpace,
  alignment: Alignment = CENTRED,
): FramedPlate[] {
  const arrangement = findArrangement(createCells(plates), space);

  function framePlates(stretch: number): FramedPlate[] {
    const {cells, block} = cropToFill(
      createCells(plates, stretch),
      arrangement,
      space,
    );
    const frames = placeBlock(block, space, alignment);
    return cells.map((cell, index) =>
      fitInCell(plates[index] as Plate, frames.get(cell) as Rect),
    );
  }

  for (const stretch of [1, ...CELL_STRETCHES]) {
    const framed = framePlates(stretch);
    const hasRoom = framed.every(({frame}) => frame.height > 0);
    if (hasRoom && measureExcess(framed) <= MAX_EXCESS) return framed;
  }
  return shrinkOrdinary(framePlates(1));
}

/** The fraction of `space.area` that the block covers before any crop. */
export function measureCoverage(plates: Plate[], space: BlockSpace): number {
  const cells = createCells(plates);
  const block = createBlockSolver(cells, space)(findArrangement(cells, space));
  return getCoverage(block, space.area);
}
