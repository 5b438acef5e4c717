/** The full-width rows whose pictures all have an area inside given bounds. */

import {BELOW, NEW_COLUMN, NEW_ROW, type BlockSpace, type Cell} from './row';

export type Bounds = {min: number; max: number};

/** One or more whole rows. `height` includes a gutter under each. */
export type RowSequence = {steps: string; height: number; stackCount: number};

/**
 * One or more columns, and the row heights at which their areas are in bounds.
 * In a row `height` high, they and their gutters are `aspect × height − offset` wide.
 */
type ColumnSequence = Bounds & {
  steps: string;
  stackCount: number;
  aspect: number;
  offset: number;
};

/** Rows of narrow pictures can be stacked in exponentially many ways. */
const MAX_EXTENSION_COUNT = 80;

function createColumn(
  cells: Cell[],
  areaBounds: Bounds,
  {gutter, captionBand}: BlockSpace,
): ColumnSequence {
  const aspects = cells.map(cell => cell.aspect);
  const aspect = 1 / aspects.reduce((sum, value) => sum + 1 / value, 0);
  const offset = aspect * cells.length * (captionBand + gutter) - gutter;
  const getRowHeight = (area: number, pictureAspect: number) =>
    (Math.sqrt(area * pictureAspect) + gutter + offset) / aspect;
  return {
    steps: BELOW.repeat(cells.length - 1),
    stackCount: cells.length - 1,
    aspect,
    offset,
    min: getRowHeight(areaBounds.min, Math.max(...aspects)),
    max: getRowHeight(areaBounds.max, Math.min(...aspects)),
  };
}

/** For each cell's index, the rows without a large cell that start with it. */
export function listRowCandidates(
  cells: Cell[],
  areaBounds: Bounds,
  space: BlockSpace,
): RowSequence[][] {
  const columnsByIndex = cells.map((cell, index) => {
    const nextCell = cells[index + 1];
    return (nextCell ? [[cell], [cell, nextCell]] : [[cell]])
      .filter(stack => !stack.some(({isLarge}) => isLarge))
      .map(stack => createColumn(stack, areaBounds, space));
  });

  return cells.map((_, startIndex) => {
    const rows: RowSequence[] = [];
    let extensionCount = 0;
    function extendRow(row: ColumnSequence) {
      extensionCount += 1;
      if (extensionCount > MAX_EXTENSION_COUNT) return;
      columnsByIndex[startIndex + row.steps.length]?.forEach(column => {
        const aspect = row.aspect + column.aspect;
        const offset = row.offset + column.offset;
        const min = Math.max(row.min, column.min);
        const max = Math.min(row.max, column.max);
        const height = (space.area.width + offset) / aspect;
        // A further column would only lower the row and narrow its bounds.
        if (height < min || max < min) return;
        const steps = row.steps + column.steps;
        const stackCount = row.stackCount + column.stackCount;
        if (height <= max)
          rows.push({steps: steps + NEW_ROW, height, stackCount});
        extendRow({
          steps: steps + NEW_COLUMN,
          stackCount,
          aspect,
          offset,
          min,
          max,
        });
      });
    }
    extendRow({
      steps: '',
      stackCount: 0,
      aspect: 0,
      offset: space.gutter,
      min: 0,
      max: Infinity,
    });
    return rows;
  });
}
