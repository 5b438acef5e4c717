/** The rows of a grid, computed from month counts without reading any item. */

import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type {MonthCount} from '@/services/search/timeline';

export type GridRow = {
  kind: 'header' | 'cells';
  /** The index of the row among rows of its kind. */
  kindIndex: number;
  month: string;
  /** The index of the row's first item in all results. */
  itemIndex: number;
  /** The index of the row's first item in its month. */
  monthOffset: number;
  /** The number of items in the row, or for a header in its month. */
  itemCount: number;
};

export type YearStart = {year: string; rowIndex: number};

export type GridLayout = {
  columnCount: number;
  rows: GridRow[];
  headerIndexes: number[];
  yearStarts: YearStart[];
};

export function buildGridLayout(
  months: MonthCount[],
  columnCount: number,
): GridLayout {
  const rows: GridRow[] = [];
  const headerIndexes: number[] = [];
  const yearStarts: YearStart[] = [];
  let itemIndex = 0;

  for (const {month, itemCount} of months) {
    const year = month.slice(0, 4);
    if (yearStarts.at(-1)?.year !== year) {
      yearStarts.push({year, rowIndex: rows.length});
    }
    headerIndexes.push(rows.length);
    rows.push({
      kind: 'header',
      kindIndex: headerIndexes.length - 1,
      month,
      itemIndex,
      monthOffset: 0,
      itemCount,
    });
    for (let offset = 0; offset < itemCount; offset += columnCount) {
      rows.push({
        kind: 'cells',
        kindIndex: rows.length - headerIndexes.length,
        month,
        itemIndex: itemIndex + offset,
        monthOffset: offset,
        itemCount: Math.min(columnCount, itemCount - offset),
      });
    }
    itemIndex += itemCount;
  }
  return {columnCount, rows, headerIndexes, yearStarts};
}

/** The index of the row of cells that holds the item at `itemIndex`. */
export function findRowIndex(rows: GridRow[], itemIndex: number): number {
  return (
    sortedLastIndexBy<{itemIndex: number}>(rows, {itemIndex}, 'itemIndex') - 1
  );
}

/** Positions along a scrubber's track, without the years that would overlap. */
export function placeYearLabels(
  {rows, yearStarts}: GridLayout,
  trackLength: number,
  minSpacing: number,
) {
  const labels: {year: string; y: number}[] = [];
  for (const {year, rowIndex} of yearStarts) {
    const y = (rowIndex / (rows.length - 1)) * trackLength;
    const previousY = labels.at(-1)?.y ?? -Infinity;
    if (y - previousY >= minSpacing) labels.push({year, y});
  }
  return labels;
}
