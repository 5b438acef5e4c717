/** The full-width rows whose pictures all have an area inside given bounds. */

import {
  BELOW,
  countStacks,
  getColumnOffset,
  NEW_COLUMN,
  NEW_ROW,
  type BlockSpace,
} from './block';

export type Bounds = {min: number; max: number};

/** One or more whole rows. `height` includes a gutter under each. */
export type RowSequence = {steps: string; height: number; stackCount: number};

/** One or more columns, and the row heights at which their areas are in bounds. */
type ColumnSequence = Bounds & {steps: string; aspect: number; offset: number};

const STACK_SIZES = [1, 2];
/** Rows of narrow pictures can be stacked in exponentially many ways. */
const MAX_EXTENSION_COUNT = 80;

function createColumn(
  aspects: number[],
  areaBounds: Bounds,
  space: BlockSpace,
): ColumnSequence {
  const aspect = 1 / aspects.reduce((sum, value) => sum + 1 / value, 0);
  const offset = getColumnOffset({aspect, pictureCount: aspects.length}, space);
  const getRowHeight = (area: number, pictureAspect: number) =>
    (Math.sqrt(area * pictureAspect) + space.gutter + offset) / aspect;
  return {
    steps: BELOW.repeat(aspects.length - 1),
    aspect,
    offset,
    min: getRowHeight(areaBounds.min, Math.max(...aspects)),
    max: getRowHeight(areaBounds.max, Math.min(...aspects)),
  };
}

/** For each picture's index, the rows that start with that picture. */
export function listRowCandidates(
  aspects: number[],
  areaBounds: Bounds,
  space: BlockSpace,
): RowSequence[][] {
  const columnsByIndex = aspects.map((_, index) =>
    STACK_SIZES.filter(size => index + size <= aspects.length).map(size =>
      createColumn(aspects.slice(index, index + size), areaBounds, space),
    ),
  );

  return aspects.map((_, startIndex) => {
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
        if (height <= max) {
          rows.push({
            steps: steps + NEW_ROW,
            height,
            stackCount: countStacks(steps),
          });
        }
        extendRow({steps: steps + NEW_COLUMN, aspect, offset, min, max});
      });
    }
    extendRow({
      steps: '',
      aspect: 0,
      offset: space.gutter,
      min: 0,
      max: Infinity,
    });
    return rows;
  });
}
