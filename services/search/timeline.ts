/** Query results in the order of their sort. */

import {and, asc, desc, eq, sql, type SQL} from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import type {Archive} from '@/services/archive/archive';
import {itemIndex} from '@/services/database/schema/search';

import {countGroups} from './groupCounts';
import {buildItemCondition, type ItemQuery} from './itemQuery';
import {selectMonthCounts} from './searchIds';
import {getSort, SORTS, type Section} from './sorts';
import {selectTextMatches} from './textMatches';

export type SectionCount = {section: Section; itemCount: number};

export const getOrder = (query: ItemQuery) => getSort(query).keys.map(desc);

async function readSectionCounts({db}: Archive, query: ItemQuery) {
  const {text = '', ...filters} = query;
  const sort = getSort(query);
  if (sort !== SORTS.captured || buildItemCondition(filters)) {
    return db.values<[Section, number]>(sql`
      SELECT ${sort.keys[0]}, count(*) FROM ${itemIndex}
      WHERE ${buildItemCondition(query) ?? sql`TRUE`} GROUP BY 1`);
  }
  const matches = selectTextMatches(text);
  if (matches) return db.values<[Section, number]>(selectMonthCounts(matches));
  const groups = await countGroups(db, {}, ['month']);
  return groups.map(({key, itemCount}) => [key, itemCount] as const);
}

/** The sections are months of capture, unless `query` has another sort. */
export async function countItemsBySection(
  archive: Archive,
  query: ItemQuery,
): Promise<SectionCount[]> {
  const rows = await readSectionCounts(archive, query);
  const sections = rows.map(([section, itemCount]) => ({section, itemCount}));
  return orderBy(sections, 'section', 'desc');
}

type Range = {condition?: SQL; order: SQL[]; limit: number; offset?: number};

export function selectRange(
  expression: SQL,
  {condition = sql`TRUE`, order, limit, offset = 0}: Range,
): SQL {
  return sql`SELECT ${expression} AS result FROM ${itemIndex} WHERE ${condition}
    ORDER BY ${sql.join(order, sql`, `)} LIMIT ${limit} OFFSET ${offset}`;
}

/** `expression` for each row. One JSON value crosses from SQLite far faster than rows. */
export async function listRange<Value>(
  {db}: Archive,
  expression: SQL,
  range: Range,
): Promise<Value[]> {
  const [json] = await db.get<[string]>(
    sql`SELECT json_group_array(result) FROM (${selectRange(expression, range)})`,
  );
  return JSON.parse(json) as Value[];
}

/** `expression` for each of the first `limit` results, or for all of them. */
export function listResults<Value>(
  archive: Archive,
  query: ItemQuery,
  expression: SQL,
  limit = -1,
): Promise<Value[]> {
  const condition = buildItemCondition(query);
  return listRange(archive, expression, {
    condition,
    order: getOrder(query),
    limit,
  });
}

/** Without `limit`, every matching id. */
export function listItemIds(
  archive: Archive,
  query: ItemQuery,
  limit?: number,
): Promise<string[]> {
  return listResults(archive, query, sql`itemId`, limit);
}

/**
 * `itemId` between up to `radius` matches before it and `radius` after it. It is
 * included even if it no longer matches. A deleted item has no neighbours.
 */
export async function listItemIdsAround(
  archive: Archive,
  query: ItemQuery,
  itemId: string,
  radius: number,
): Promise<string[]> {
  const {keys} = getSort(query);
  const rowKey = sql.join(keys, sql`, `);
  const originKey = sql`(
    SELECT ${rowKey} FROM ${itemIndex} WHERE ${eq(itemIndex.itemId, itemId)})`;
  const listNeighbours = (side: SQL, order: SQL[]) =>
    listRange<string>(archive, sql`itemId`, {
      condition: and(side, buildItemCondition(query)),
      order,
      limit: radius,
    });
  const [precedingIds, followingIds] = await Promise.all([
    listNeighbours(sql`(${rowKey}) > ${originKey}`, keys.map(asc)),
    listNeighbours(sql`(${rowKey}) < ${originKey}`, keys.map(desc)),
  ]);
  return [...precedingIds.reverse(), itemId, ...followingIds];
}
