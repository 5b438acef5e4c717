/** Counts matches by grid cell and by place name, so a map never loads every point. */

import {and, count, desc, eq, isNotNull, min, sql, type SQL} from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import type {Database} from '@/services/database/database';
import {groupCounts, itemIndex} from '@/services/database/schema/search';

import {buildItemCondition, type GeoBounds, type ItemQuery} from './itemQuery';

export type CellCount = {itemCount: number; bounds: GeoBounds};

const {lat, lng, mapCell, placeName, placeKey} = itemIndex;

const BOUNDS_COLUMNS = {
  south: sql<number>`min(${lat})`,
  west: sql<number>`min(${lng})`,
  north: sql<number>`max(${lat})`,
  east: sql<number>`max(${lng})`,
};

async function selectCells(
  db: Database,
  condition: SQL | undefined,
  cellKey: SQL,
) {
  return db
    .select({itemCount: count(), bounds: BOUNDS_COLUMNS})
    .from(itemIndex)
    .where(condition)
    .groupBy(cellKey);
}

/** One subquery for each bound, because SQLite seeks only for a lone `min` or `max`. */
async function selectStoredCells(db: Database) {
  const bounds = mapValues(
    BOUNDS_COLUMNS,
    bound => sql<number>`(SELECT ${bound} FROM ${itemIndex}
      WHERE ${mapCell} = CAST(${groupCounts.groupKey} AS INTEGER))`,
  );
  return db
    .select({itemCount: groupCounts.itemCount, bounds})
    .from(groupCounts)
    .where(eq(groupCounts.grouping, 'mapCell'));
}

/** In cells of one degree. */
export function countByDegree(
  db: Database,
  query: ItemQuery,
): Promise<CellCount[]> {
  const condition = buildItemCondition(query);
  return condition
    ? selectCells(db, and(isNotNull(lat), condition), sql`${mapCell}`)
    : selectStoredCells(db);
}

/** The matches inside `areas`. */
export function countByCell(
  db: Database,
  query: ItemQuery,
  areas: GeoBounds[],
  cellsPerDegree: number,
): Promise<CellCount[]> {
  // The cell index has no filter columns, so only an unfiltered query uses it.
  const indexCondition = buildItemCondition(query)
    ? undefined
    : isNotNull(mapCell);
  return selectCells(
    db,
    and(indexCondition, buildItemCondition({...query, areas})),
    sql`CAST((${lat} + 90) * ${cellsPerDegree} AS INTEGER),
      CAST((${lng} + 180) * ${cellsPerDegree} AS INTEGER)`,
  );
}

/** Fullest first. Spellings that differ in case or accents are one place. */
export async function countByPlaceName(db: Database, query: ItemQuery) {
  return db
    .select({
      // The minimum is a spelling with capitals, if there is one.
      name: min(placeName),
      itemCount: count(),
      locatedCount: count(lat),
      bounds: BOUNDS_COLUMNS,
    })
    .from(itemIndex)
    .where(buildItemCondition(query))
    .groupBy(placeKey)
    .orderBy(desc(count()), placeKey);
}
