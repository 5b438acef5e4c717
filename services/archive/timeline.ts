/** Query results by month, newest first. */

import {and, count, desc, eq} from 'drizzle-orm';

import type {Archive} from './archive';
import {buildItemCondition, type ItemQuery} from './itemQuery';
import {getItems} from './items';
import type {Item} from './records';
import {itemIndex} from './schema/browse';

export type MonthCount = {month: string; itemCount: number};
export type MonthPage = {month: string; offset: number; limit: number};

const NEWEST_FIRST = [
  desc(itemIndex.month),
  desc(itemIndex.sortKey),
  desc(itemIndex.itemId),
];

export async function countItemsByMonth(
  archive: Archive,
  query: ItemQuery,
): Promise<MonthCount[]> {
  return archive.db
    .select({month: itemIndex.month, itemCount: count()})
    .from(itemIndex)
    .where(buildItemCondition(query))
    .groupBy(itemIndex.month)
    .orderBy(desc(itemIndex.month));
}

export async function listMonthItems(
  archive: Archive,
  query: ItemQuery,
  {month, offset, limit}: MonthPage,
): Promise<Item[]> {
  const rows = await archive.db
    .select({id: itemIndex.itemId})
    .from(itemIndex)
    .where(and(eq(itemIndex.month, month), buildItemCondition(query)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);
  return getItems(
    archive,
    rows.map(row => row.id),
  );
}

/** Without `limit`, every matching id. */
export async function listItemIds(
  archive: Archive,
  query: ItemQuery,
  limit = -1,
): Promise<string[]> {
  const rows = await archive.db
    .select({id: itemIndex.itemId})
    .from(itemIndex)
    .where(buildItemCondition(query))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map(row => row.id);
}
