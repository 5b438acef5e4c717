/** What a grid shows, and its translation to SQL over `itemIndex`. */

import {and, eq, gte, isNull, or, sql, type SQL} from 'drizzle-orm';

import type {ItemType} from '@/constants/vocabulary';

import {itemIndex} from './schema/browse';
import {parseSearchTerms} from './searchText';

/** Inclusive, in degrees. */
export type GeoBounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};

/** Conditions combine with AND. An empty query matches every item. */
export type ItemQuery = {
  text?: string;
  type?: ItemType;
  projectId?: string;
  favouritesOnly?: boolean;
  minRating?: number;
  placeName?: string;
  /** Items inside any of these boxes. */
  areas?: GeoBounds[];
  withoutLocation?: boolean;
};

function buildAreaCondition({south, west, north, east}: GeoBounds): SQL {
  return sql`(${itemIndex.lat} BETWEEN ${south} AND ${north}
    AND ${itemIndex.lng} BETWEEN ${west} AND ${east})`;
}

export function buildItemCondition(query: ItemQuery): SQL | undefined {
  const {type, projectId, minRating, placeName, areas} = query;
  return and(
    type ? eq(itemIndex.type, type) : undefined,
    projectId ? eq(itemIndex.projectId, projectId) : undefined,
    query.favouritesOnly ? eq(itemIndex.favourite, true) : undefined,
    minRating ? gte(itemIndex.rating, minRating) : undefined,
    placeName ? eq(itemIndex.placeName, placeName) : undefined,
    areas ? or(...areas.map(buildAreaCondition)) : undefined,
    query.withoutLocation ? isNull(itemIndex.lat) : undefined,
    ...parseSearchTerms(query.text ?? '').map(
      term => sql`instr(${itemIndex.searchText}, ${term})`,
    ),
  );
}
