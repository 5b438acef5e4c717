import type {FlashListRef} from '@shopify/flash-list';
import clamp from 'lodash/clamp';

import type {GridLayout, GridRow} from '@/services/browse/gridRows';
import {findCellIndex} from '@/services/browse/justifyRows';

// A bar that closes below the grid reveals this much more.
const BOTTOM_MARGIN = 48;

export type GridListHandle = FlashListRef<GridRow>;

/** Relative to the grid's viewport. */
export type Point = {x: number; y: number};

/** `y` is the top of the cell, relative to the viewport. */
export type CellPosition = {itemIndex: number; y: number};

export const isScrolled = (list: GridListHandle) =>
  list.getAbsoluteLastScrollOffset() > 0;

export function listVisibleRows(list: GridListHandle, rows: GridRow[]) {
  const {startIndex, endIndex} = list.computeVisibleIndices();
  const bottom =
    list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  const nextTop = list.getLayout(endIndex + 1)?.y ?? Infinity;
  const lastIndex = nextTop < bottom + BOTTOM_MARGIN ? endIndex + 1 : endIndex;
  return rows.slice(startIndex, lastIndex + 1);
}

/** The visible cell at or nearest to `point`. */
export function findCellAt(
  list: GridListHandle,
  {rows, columnCount}: GridLayout,
  point: Point,
): CellPosition | null {
  const {startIndex, endIndex} = list.computeVisibleIndices();
  const scrollOffset = list.getAbsoluteLastScrollOffset();
  const fraction = point.x / list.getWindowSize().width;

  let cell: CellPosition | null = null;
  for (let rowIndex = startIndex; rowIndex <= endIndex; rowIndex += 1) {
    const row = rows[rowIndex];
    const rowLayout = list.getLayout(rowIndex);
    if (row?.kind !== 'cells' || !rowLayout) continue;
    const y = rowLayout.y - scrollOffset;
    if (cell && y > point.y) break;
    const columnIndex = row.shape
      ? findCellIndex(row.shape, fraction)
      : Math.floor(fraction * columnCount);
    cell = {
      itemIndex: row.itemIndex + clamp(columnIndex, 0, row.itemCount - 1),
      y,
    };
  }
  return cell;
}
