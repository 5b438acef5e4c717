/** The grid cells that a map shows at each scale. */

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type {Archive} from '@/services/archive/archive';
import type {MapCell} from '@/services/capabilities/places';
import type {ItemQuery} from '@/services/search/itemQuery';
import {
  countByCell,
  countByDegree,
  type CellCount,
} from '@/services/search/placeGroups';

import {getBoundsCenter, mergeBounds, wrapBounds} from './geoBounds';
import {getViewportBounds, type Viewport} from './viewport';

// In points: smaller than a pin, so that clustering hides the grid.
const MAX_CELL_WIDTH = 32;

/** The cells of `listOverviewCells`, with the query that they answer. */
export type MapOverview = {query: ItemQuery; cells: MapCell[]};

/** A power of two, so that the cells of different zoom levels nest. */
function getCellsPerDegree({worldSize}: Viewport): number {
  return 2 ** Math.ceil(Math.log2(worldSize / 360 / MAX_CELL_WIDTH));
}

function toMapCell(cell: CellCount): MapCell {
  return {...cell, position: getBoundsCenter(cell.bounds)};
}

/** Every matching item in the world, in cells of one degree. */
export async function listOverviewCells(
  archive: Archive,
  query: ItemQuery,
): Promise<MapCell[]> {
  return (await countByDegree(archive.db, query)).map(toMapCell);
}

/** True when `viewport` is too close for the overview's cells. */
export function needsDetailCells(viewport: Viewport): boolean {
  return getCellsPerDegree(viewport) > 1;
}

/** The matching items inside `viewport`, in cells that suit its scale. */
export async function listDetailCells(
  archive: Archive,
  query: ItemQuery,
  viewport: Viewport,
): Promise<MapCell[]> {
  const areas = wrapBounds(getViewportBounds(viewport));
  const cellsPerDegree = getCellsPerDegree(viewport);
  const cells = await countByCell(archive.db, query, areas, cellsPerDegree);
  return cells.map(toMapCell);
}

/** Merges overview cells to suit a distant `viewport`, with no further query. */
export function mergeOverviewCells(
  cells: MapCell[],
  viewport: Viewport,
): MapCell[] {
  const cellsPerDegree = Math.min(1, getCellsPerDegree(viewport));
  const groups = groupBy(sortByItemCount(cells), ({bounds}) =>
    [bounds.south + 90, bounds.west + 180]
      .map(degrees => Math.floor(degrees * cellsPerDegree))
      .join(),
  );
  return Object.values(groups).map(group =>
    group.reduce((merged, cell) => ({
      position: merged.position,
      bounds: mergeBounds(merged.bounds, cell.bounds),
      itemCount: merged.itemCount + cell.itemCount,
    })),
  );
}

/** Fullest first. */
export function sortByItemCount(cells: MapCell[]): MapCell[] {
  return sortBy(cells, cell => -cell.itemCount);
}
