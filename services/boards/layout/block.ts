/**
 * The geometry of a block: rows of equal width, each made of columns of equal
 * height, each a stack of one or more pictures.
 */

import type {Rect, Size} from '@/services/capabilities/media';

/** Where the next picture goes, relative to the one before it. */
export const BELOW = 'b';
export const NEW_COLUMN = 'c';
export const NEW_ROW = 'r';

/** One of the three steps after each picture. The last is always `NEW_ROW`. */
export type Arrangement = string;

export type BlockSpace = {area: Rect; gutter: number; captionBand: number};
type Block = Size & {pictureWidths: number[]};

/** `aspect` is that of the column's pictures, stacked without gaps. */
export type Column = {aspect: number; pictureCount: number};

/** With its gutter, a row is `(blockWidth + offset) / aspect` high. */
type Row = {aspect: number; offset: number; columns: Column[]};

export function countStacks(steps: string): number {
  return steps.split(BELOW).length - 1;
}

export function getCoverage(block: Size, area: Size): number {
  return (block.width * block.height) / (area.width * area.height);
}

/** In a row `height` high, a column and its gutter are `aspect × height − offset` wide. */
export function getColumnOffset(
  {aspect, pictureCount}: Column,
  {gutter, captionBand}: BlockSpace,
): number {
  return aspect * pictureCount * (captionBand + gutter) - gutter;
}

function groupRows(
  aspects: number[],
  arrangement: Arrangement,
  space: BlockSpace,
): Row[] {
  const {gutter} = space;
  const rows: Row[] = [];
  let row: Row = {aspect: 0, offset: gutter, columns: []};
  let inverseAspectSum = 0;
  let pictureCount = 0;

  aspects.forEach((pictureAspect, index) => {
    const step = arrangement[index];
    inverseAspectSum += 1 / pictureAspect;
    pictureCount += 1;
    if (step === BELOW) return;

    const column = {aspect: 1 / inverseAspectSum, pictureCount};
    row.columns.push(column);
    row.aspect += column.aspect;
    row.offset += getColumnOffset(column, space);
    inverseAspectSum = 0;
    pictureCount = 0;
    if (step === NEW_COLUMN) return;

    rows.push(row);
    row = {aspect: 0, offset: gutter, columns: []};
  });
  return rows;
}

/**
 * The largest block that fits `space.area` with every aspect kept. A picture's
 * width is zero or negative where gutters and caption bands leave it no room.
 */
export function solveBlock(
  aspects: number[],
  arrangement: Arrangement,
  space: BlockSpace,
): Block {
  const {area, gutter, captionBand} = space;
  const rows = groupRows(aspects, arrangement, space);

  // The block's height is linear in its width.
  let slope = 0;
  let intercept = -gutter;
  for (const row of rows) {
    slope += 1 / row.aspect;
    intercept += row.offset / row.aspect;
  }
  const width = Math.min(area.width, (area.height - intercept) / slope);

  const pictureWidths: number[] = [];
  for (const row of rows) {
    const rowHeight = (width + row.offset) / row.aspect;
    row.columns.forEach(({aspect, pictureCount}) => {
      const stackHeight = rowHeight - pictureCount * (captionBand + gutter);
      for (let count = 0; count < pictureCount; count += 1) {
        pictureWidths.push(stackHeight * aspect);
      }
    });
  }
  return {width, height: slope * width + intercept, pictureWidths};
}

/** The frame of each picture, with the block centred in `space.area`. */
export function placeBlock(
  aspects: number[],
  arrangement: Arrangement,
  space: BlockSpace,
): Rect[] {
  const {area, gutter, captionBand} = space;
  const block = solveBlock(aspects, arrangement, space);
  const left = area.x + (area.width - block.width) / 2;
  let rowTop = area.y + (area.height - block.height) / 2;
  let position = {x: left, y: rowTop};

  return aspects.map((aspect, index) => {
    const width = block.pictureWidths[index] ?? 0;
    const frame = {...position, width, height: width / aspect};
    const nextY = frame.y + frame.height + captionBand + gutter;
    if (arrangement[index] === BELOW) {
      position = {x: frame.x, y: nextY};
    } else if (arrangement[index] === NEW_COLUMN) {
      position = {x: frame.x + width + gutter, y: rowTop};
    } else {
      rowTop = nextY;
      position = {x: left, y: rowTop};
    }
    return frame;
  });
}
