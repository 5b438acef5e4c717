/**
 * The geometry of a row: columns of equal height, each a stack of lines of
 * pictures. Every length in a row is linear in the row's width.
 */

import type {Rect} from '@/services/capabilities/media';

/** Where the next picture goes, relative to the one before it. */
export const BELOW = 'b';
export const NEW_COLUMN = 'c';
export const NEW_ROW = 'r';

export type Cell = {
  /** Width divided by height. */
  aspect: number;
  isLarge: boolean;
  /** The area above which the picture looks soft. */
  sharpArea: number;
};

export type BlockSpace = {area: Rect; gutter: number; captionBand: number};

/** In a row `width` wide, this height is `slope × width + intercept`. */
export type LinearHeight = {slope: number; intercept: number};

/** Pictures side by side. The height is theirs. */
type Line = LinearHeight & {cells: Cell[]};

/** The height includes the caption band and gutter under the row. */
export type Row = LinearHeight & {
  columns: Line[][];
  /** The cells of `columns` in one list, which is faster to score. */
  pictures: (LinearHeight & {cell: Cell})[];
  /** How often plate numbers read down instead of across. */
  stackCount: number;
};

export function getHeight({slope, intercept}: LinearHeight, width: number) {
  return slope * width + intercept;
}

function groupStacks(cells: Cell[], steps: string): Cell[][][] {
  const columns: Cell[][][] = [];
  cells.forEach((cell, index) => {
    if (steps[index - 1] === BELOW) columns.at(-1)?.push([cell]);
    else columns.push([[cell]]);
  });
  return columns;
}

/**
 * Each large cell has the row's full height. The others form one column that
 * reads across, and a large cell to its right ends the line that precedes it.
 */
function groupAroundLarge(cells: Cell[], steps: string): Cell[][][] {
  const columns: Cell[][][] = [];
  const lines: Cell[][] = [];
  cells.forEach((cell, index) => {
    if (cell.isLarge) {
      columns.push([[cell]]);
      return;
    }
    if (lines.length === 0) columns.push(lines);
    const continuesLine =
      steps[index - 1] === NEW_COLUMN && !cells[index - 1]?.isLarge;
    if (continuesLine) lines.at(-1)?.push(cell);
    else lines.push([cell]);
  });
  return columns;
}

/** The column's height and its lines' heights, as functions of its own width. */
function solveColumn(column: Cell[][], {gutter, captionBand}: BlockSpace) {
  let slope = 0;
  let intercept = 0;
  const lines = column.map(cells => {
    const aspect = cells.reduce((sum, cell) => sum + cell.aspect, 0);
    const gutterWidth = (cells.length - 1) * gutter;
    slope += 1 / aspect;
    intercept += captionBand + gutter - gutterWidth / aspect;
    return {cells, slope: 1 / aspect, intercept: -gutterWidth / aspect};
  });
  return {lines, slope, intercept};
}

/** `steps` holds the step after each of `cells` but the last. */
export function solveRow(cells: Cell[], steps: string, space: BlockSpace): Row {
  const spansLines = steps.includes(BELOW) && cells.some(cell => cell.isLarge);
  const groupColumns = spansLines ? groupAroundLarge : groupStacks;
  const columns = groupColumns(cells, steps).map(column =>
    solveColumn(column, space),
  );

  // The row is `aspect × height − offset` wide.
  let aspect = 0;
  let offset = space.gutter;
  for (const column of columns) {
    aspect += 1 / column.slope;
    offset += column.intercept / column.slope - space.gutter;
  }
  const slope = 1 / aspect;
  const intercept = offset / aspect;

  const pictures: Row['pictures'] = [];
  const columnLines = columns.map(column => {
    // From a function of the column's width to one of the row's.
    for (const line of column.lines) {
      line.intercept +=
        (line.slope * (intercept - column.intercept)) / column.slope;
      line.slope *= slope / column.slope;
      for (const cell of line.cells) {
        pictures.push({cell, slope: line.slope, intercept: line.intercept});
      }
    }
    return column.lines;
  });
  const stackCount = spansLines ? 0 : cells.length - columns.length;
  return {slope, intercept, columns: columnLines, pictures, stackCount};
}
