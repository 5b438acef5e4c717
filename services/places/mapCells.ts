/** Groups items into grid cells in SQL, so a map never loads every point. */

import {and, count, isNotNull, sql, type SQL} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type {Archive} from '@/services/archive/archive';
import type {MapCell} from '@/services/capabilities/places';
import {itemIndex} from '@/services/database/schema/search';
import {buildItemCondition, type ItemQuery} from '@/services/search/itemQuery';

import {getBoundsCenter, mergeBounds, wrapBounds} from './geoBounds';
import {getViewportBounds, type Viewport} from './viewport';

// In points: smaller than a pin, so that clustering hides the grid.
const MAX_CELL_WIDTH = 32;

const {lat, lng} = itemIndex;

/** Aggregates for the bounds of a group's coordinates. */
export const BOUNDS_COLUMNS = {
  south: sql<number>`min(${lat})`,
  west: sql<number>`min(${lng})`,
  north: sql<number>`max(${lat})`,
  east: sql<number>`max(${lng})`,
};

/** The cells of `listOverviewCells`, with the query that they answer. */
export type MapOverview = {query: ItemQuery; cells: MapCell[]};

/** A power of two, so that the cells of different zoom levels nest. */
function getCellsPerDegree({worldSize}: Viewport): number {
  return 2 ** Math.ceil(Math.log2(worldSize / 360 / MAX_CELL_WIDTH));
}

async function selectCells(
  archive: Archive,
  query: ItemQuery,
  cellKey: SQL,
): Promise<MapCell[]> {
  // Only the second form matches the cell index, which has no filter columns.
  const hasCoordinates = buildItemCondition({...query, areas: undefined})
    ? and(isNotNull(lat), isNotNull(lng))
    : sql`${lat} + ${lng} IS NOT NULL`;
  const rows = await archive.db
    .select({itemCount: count(), bounds: BOUNDS_COLUMNS})
    .from(itemIndex)
    .where(and(hasCoordinates, buildItemCondition(query)))
    .groupBy(cellKey);
  return rows.map(row => ({...row, position: getBoundsCenter(row.bounds)}));
}

/** Every matching item in the world, in cells of one degree. */
export function listOverviewCells(
  archive: Archive,
  query: ItemQuery,
): Promise<MapCell[]> {
  return selectCells(
    archive,
    query,
    sql`CAST(${lat} + 90 AS INTEGER), CAST(${lng} + 180 AS INTEGER)`,
  );
}

/** True when `viewport` is too close for the overview's cells. */
export function needsDetailCells(viewport: Viewport): boolean {
  return getCellsPerDegree(viewport) > 1;
}

/** The matching items inside `viewport`, in cells that suit its scale. */
export function listDetailCells(
  archive: Archive,
  query: ItemQuery,
  viewport: Viewport,
): Promise<MapCell[]> {
  const areas = wrapBounds(getViewportBounds(viewport));
  const cellsPerDegree = getCellsPerDegree(viewport);
  return selectCells(
    archive,
    {...query, areas},
    sql`CAST((${lat} + 90) * ${cellsPerDegree} AS INTEGER),
      CAST((${lng} + 180) * ${cellsPerDegree} AS INTEGER)`,
  );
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
