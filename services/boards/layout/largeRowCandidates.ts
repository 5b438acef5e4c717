/** The full-width rows that hold a large cell. */

import range from 'lodash/range';

import {BELOW, getHeight, solveRow, type BlockSpace, type Cell} from './row';
import type {Bounds, RowSequence} from './rowCandidates';
import {splitEvenly} from './splitEvenly';

export type LargeRow = RowSequence & {
  ordinaryAreas: Bounds;
  minLargeArea: number;
};

const MAX_CELL_COUNT = 12;
const MAX_LARGE_COUNT = 3;
const LINE_COUNTS = [2, 3];

function measureRow(
  cells: Cell[],
  lineCount: number,
  space: BlockSpace,
): LargeRow {
  const {width} = space.area;
  const lineAspects = cells.map(cell => (cell.isLarge ? 0 : cell.aspect));
  const steps = splitEvenly(lineAspects, lineCount, BELOW);
  const row = solveRow(cells, steps, space);
  const ordinaryAreas = {min: Infinity, max: 0};
  let minLargeArea = Infinity;
  for (const picture of row.pictures) {
    const area =
      Math.max(0, getHeight(picture, width)) ** 2 * picture.cell.aspect;
    if (picture.cell.isLarge) {
      minLargeArea = Math.min(minLargeArea, area);
    } else {
      ordinaryAreas.min = Math.min(ordinaryAreas.min, area);
      ordinaryAreas.max = Math.max(ordinaryAreas.max, area);
    }
  }
  const height = getHeight(row, width);
  return {steps, height, stackCount: 0, ordinaryAreas, minLargeArea};
}

/** For each cell's index, the rows with a large cell that start with it. */
export function listLargeRows(cells: Cell[], space: BlockSpace): LargeRow[][] {
  return cells.map((_, start) => {
    let largeCount = 0;
    const maxEnd = Math.min(cells.length, start + MAX_CELL_COUNT);
    return range(start, maxEnd).flatMap(last => {
      if (cells[last]?.isLarge) largeCount += 1;
      if (largeCount === 0 || largeCount > MAX_LARGE_COUNT) return [];
      const rowCells = cells.slice(start, last + 1);
      return LINE_COUNTS.map(count => measureRow(rowCells, count, space));
    });
  });
}
