/** The rows of a grid, computed from section counts without reading any item. */

import chunk from 'lodash/chunk';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import {getSort, type Section} from '@/services/search/sorts';

import {PAGE_SIZE, type GridResults} from './gridItems';
import {justifyRows, type RowShape} from './justifyRows';

export type GridRow = {
  kind: 'header' | 'cells';
  /** The index of the row among rows of its kind. */
  kindIndex: number;
  section: Section;
  /** The index of the row's first item in all results. */
  itemIndex: number;
  /** The index of the row's first item in its section. */
  sectionOffset: number;
  /** The number of items in the row, or for a header in its section. */
  itemCount: number;
  /** Set for a row of whole pictures. */
  shape?: RowShape;
};

export type YearStart = {year: string; rowIndex: number};

export type GridLayout = {
  columnCount: number;
  rows: GridRow[];
  headerIndexes: number[];
  yearStarts: YearStart[];
  formatSection: (section: Section) => string;
};

export function buildGridLayout(
  results: Omit<GridResults, 'reading' | 'leadingItems'>,
  columnCount: number,
): GridLayout {
  const {aspectRatios, isContinuous} = results;
  const {formatSection, getYear} = getSort(results.query);
  const sections = isContinuous
    ? [{section: '', itemCount: results.itemCount}]
    : results.sections;
  const rows: GridRow[] = [];
  const headerIndexes: number[] = [];
  const yearStarts: YearStart[] = [];
  let itemIndex = 0;

  function addHeader(section: Section, itemCount: number) {
    const year = getYear?.(String(section));
    if (year !== undefined && yearStarts.at(-1)?.year !== year) {
      yearStarts.push({year, rowIndex: rows.length});
    }
    const kindIndex = headerIndexes.length;
    headerIndexes.push(rows.length);
    rows.push({
      kind: 'header',
      kindIndex,
      section,
      itemIndex,
      sectionOffset: 0,
      itemCount,
    });
  }

  for (const {section, itemCount: sectionCount} of sections) {
    const startIndex = itemIndex;
    const endIndex = startIndex + sectionCount;
    const addCells = (itemCount: number, shape?: RowShape) => {
      rows.push({
        kind: 'cells',
        kindIndex: rows.length - headerIndexes.length,
        section,
        itemIndex,
        sectionOffset: itemIndex - startIndex,
        itemCount,
        shape,
      });
      itemIndex += itemCount;
    };

    if (!isContinuous) addHeader(section, sectionCount);
    if (aspectRatios) {
      const ratios = aspectRatios.slice(startIndex, endIndex);
      chunk(ratios, isContinuous ? sectionCount : PAGE_SIZE)
        .flatMap(page => justifyRows(page, columnCount))
        .forEach(shape => addCells(shape.cells.length, shape));
    }
    while (itemIndex < endIndex) {
      addCells(Math.min(columnCount, endIndex - itemIndex));
    }
  }
  return {
    columnCount,
    rows,
    headerIndexes,
    yearStarts,
    formatSection: section => formatSection(String(section)),
  };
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
