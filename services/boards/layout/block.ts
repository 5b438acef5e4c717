/** The geometry of a block: rows of equal width, one under another. */

import type {Rect, Size} from '@/services/capabilities/media';

import {
  getHeight,
  NEW_ROW,
  solveRow,
  type BlockSpace,
  type Cell,
  type Row,
} from './row';

/** One of the three steps after each picture. The last is always `NEW_ROW`. */
export type Arrangement = string;

export type Block = Size & {
  rows: Row[];
  /** The width at which the block is as high as the area. */
  fullHeightWidth: number;
};

/** How spare room is shared between the edges: 0 is left or top, 0.5 centred. */
export type Alignment = {x: number; y: number};

export const CENTRED: Alignment = {x: 0.5, y: 0.5};

export const getArea = ({width, height}: Size) => width * height;

export function getCoverage(block: Size, area: Size): number {
  return getArea(block) / getArea(area);
}

/**
 * Returns a function that gives the largest block to fit `space.area` with every
 * aspect kept. It solves each distinct row once, as similar arrangements share
 * most rows. A picture's size is negative where the gaps leave it no room.
 */
export function createBlockSolver(cells: Cell[], space: BlockSpace) {
  const rowsByStart = cells.map(() => new Map<string, Row>());

  function getRow(start: number, steps: string): Row {
    const row =
      rowsByStart[start]?.get(steps) ??
      solveRow(cells.slice(start, start + steps.length + 1), steps, space);
    rowsByStart[start]?.set(steps, row);
    return row;
  }

  return (arrangement: Arrangement): Block => {
    const {area, gutter} = space;
    let start = 0;
    let slope = 0;
    let intercept = -gutter;
    const rows = arrangement
      .slice(0, -1)
      .split(NEW_ROW)
      .map(steps => {
        const row = getRow(start, steps);
        start += steps.length + 1;
        slope += row.slope;
        intercept += row.intercept;
        return row;
      });
    const fullHeightWidth = (area.height - intercept) / slope;
    const width = Math.min(area.width, fullHeightWidth);
    return {width, height: slope * width + intercept, rows, fullHeightWidth};
  };
}

export function placeBlock(
  block: Block,
  {area, gutter, captionBand}: BlockSpace,
  alignment: Alignment,
): Map<Cell, Rect> {
  const frames = new Map<Cell, Rect>();
  let rowY = area.y + (area.height - block.height) * alignment.y;
  for (const row of block.rows) {
    let x = area.x + (area.width - block.width) * alignment.x;
    for (const column of row.columns) {
      const columnX = x;
      let y = rowY;
      for (const line of column) {
        const height = getHeight(line, block.width);
        x = columnX;
        for (const cell of line.cells) {
          const width = height * cell.aspect;
          frames.set(cell, {x, y, width, height});
          x += width + gutter;
        }
        y += height + captionBand + gutter;
      }
    }
    rowY += getHeight(row, block.width);
  }
  return frames;
}
