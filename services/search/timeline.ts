/** Query results in capture order, newest first. */

import {and, asc, desc, eq, sql, type SQL} from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import type {Archive} from '@/services/archive/archive';
import {itemIndex} from '@/services/database/schema/search';

import {countGroups} from './groupCounts';
import {buildItemCondition, type ItemQuery} from './itemQuery';

export type MonthCount = {month: string; itemCount: number};

const ORDER_COLUMNS = [itemIndex.month, itemIndex.sortKey, itemIndex.itemId];
const OLDEST_FIRST = ORDER_COLUMNS.map(asc);
export const NEWEST_FIRST = ORDER_COLUMNS.map(desc);

export async function countItemsByMonth(
  archive: Archive,
  query: ItemQuery,
): Promise<MonthCount[]> {
  const groups = await countGroups(archive.db, query, ['month']);
  const months = groups.map(({key, itemCount}) => ({month: key, itemCount}));
  return orderBy(months, 'month', 'desc');
}

// One JSON value crosses from SQLite far faster than a row per id.
async function selectItemIds(
  {db}: Archive,
  condition: SQL | undefined,
  order: SQL[],
  limit: number,
): Promise<string[]> {
  const matches = db
    .select({itemId: itemIndex.itemId})
    .from(itemIndex)
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  const [idsJson] = await db.get<[string]>(
    sql`SELECT json_group_array(itemId) FROM ${matches}`,
  );
  return JSON.parse(idsJson) as string[];
}

/** Without `limit`, every matching id. */
export function listItemIds(
  archive: Archive,
  query: ItemQuery,
  limit = -1,
): Promise<string[]> {
  return selectItemIds(archive, buildItemCondition(query), NEWEST_FIRST, limit);
}

/**
 * `itemId` between up to `radius` newer and `radius` older matches. It is
 * included even if it no longer matches. A deleted item has no neighbours.
 */
export async function listItemIdsAround(
  archive: Archive,
  query: ItemQuery,
  itemId: string,
  radius: number,
): Promise<string[]> {
  const [origin] = await archive.db
    .select({month: itemIndex.month, sortKey: itemIndex.sortKey})
    .from(itemIndex)
    .where(eq(itemIndex.itemId, itemId));
  if (!origin) return [itemId];

  const rowKey = sql`(${sql.join(ORDER_COLUMNS, sql`, `)})`;
  const originKey = sql`(${origin.month}, ${origin.sortKey}, ${itemId})`;
  const listNeighbours = (side: SQL, order: SQL[]) =>
    selectItemIds(archive, and(side, buildItemCondition(query)), order, radius);
  const [newerIds, olderIds] = await Promise.all([
    listNeighbours(sql`${rowKey} > ${originKey}`, OLDEST_FIRST),
    listNeighbours(sql`${rowKey} < ${originKey}`, NEWEST_FIRST),
  ]);
  return [...newerIds.reverse(), itemId, ...olderIds];
}
