/** Breaks uncropped pictures into rows that each fill the width. */

import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

const DEFAULT_ASPECT_RATIO = 4 / 3;

// Widths are in units of the row's height.
const MIN_CELL_WIDTH = 0.5;
const MAX_CELL_WIDTH = 6;
const ROW_WIDTH_PER_COLUMN = 0.7;
const MIN_ROW_FILL = 0.5;
const MAX_OVERFILL = 0.2;

/** A cell is as wide as its picture, unless that is extremely thin. */
type CellShape = {aspectRatio: number; width: number};

/** `width` exceeds that of its cells only where they would be too tall. */
export type RowShape = {cells: CellShape[]; width: number};

/** An aspect ratio of 0 is unknown. Rows are about equally tall, the last included. */
export function justifyRows(
  aspectRatios: number[],
  columnCount: number,
): RowShape[] {
  const targetWidth = columnCount * ROW_WIDTH_PER_COLUMN;
  const allCells = aspectRatios.map(ratio => {
    const aspectRatio = ratio || DEFAULT_ASPECT_RATIO;
    return {
      aspectRatio,
      width: clamp(aspectRatio, MIN_CELL_WIDTH, MAX_CELL_WIDTH),
    };
  });
  const totalWidth = sumBy(allCells, 'width');
  const rowWidth =
    totalWidth /
    Math.max(1, Math.ceil(totalWidth / targetWidth - MAX_OVERFILL));

  // Each cell goes to the row in which its centre falls.
  let endX = 0;
  const cellsByRow = groupBy(allCells, ({width}) => {
    endX += width;
    return Math.floor((endX - width / 2) / rowWidth);
  });
  return Object.values(cellsByRow).map(cells => ({
    cells,
    width: Math.max(sumBy(cells, 'width'), targetWidth * MIN_ROW_FILL),
  }));
}

/** The index of the cell at `fraction` of the row's width, or of the last cell. */
export function findCellIndex(
  {cells, width}: RowShape,
  fraction: number,
): number {
  let endX = 0;
  const index = cells.findIndex(cell => {
    endX += cell.width;
    return endX > fraction * width;
  });
  return index < 0 ? cells.length - 1 : index;
}
