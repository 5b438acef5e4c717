/**
 * Item counts by month, tree node and project. One SQL definition per grouping
 * both answers a filtered query and keeps the stored unfiltered counts current.
 */

import {eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';

import {ITEM_TYPES} from '@/constants/vocabulary';
import {isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {groupCounts, itemIndex} from '@/services/database/schema/search';

import {buildItemCondition, type ItemQuery} from './itemQuery';

/** Selects `groupKey` and `itemCount` over the items that meet `condition`. */
type CountSelect = (condition: SQL) => SQL;

function countByKey(key: SQLWrapper): CountSelect {
  return condition => sql`
    SELECT ${key} AS groupKey, count(*) AS itemCount FROM ${itemIndex}
    WHERE ${condition} GROUP BY 1`;
}

function countByTerm(termIdsJson: SQLWrapper): CountSelect {
  return condition => sql`
    SELECT term.value AS groupKey, count(*) AS itemCount
    FROM ${itemIndex}, json_each(${termIdsJson}) AS term
    WHERE ${condition} GROUP BY 1`;
}

const TYPE_COUNTS = sql.raw(
  ITEM_TYPES.map(type => `'${type}', sum(type = '${type}')`).join(),
);

// The roots overlap, so they are aggregates of one scan and not a GROUP BY.
const countByRoot: CountSelect = condition => sql`
  SELECT key AS groupKey, value AS itemCount FROM json_each((
    SELECT json_object(
      'all', count(*), 'unfiled', sum(category IS NULL), ${TYPE_COUNTS},
      'materials', count(materials), 'concepts', count(concepts),
      'author', count(author))
    FROM ${itemIndex} WHERE ${condition}))`;

const COUNT_SELECTS = {
  month: countByKey(itemIndex.month),
  root: countByRoot,
  /** The key of a partially tagged item is its type. */
  category: countByKey(sql`coalesce(category, type)`),
  /** The key is "category/value" or "category/room". */
  subcategory: countByKey(sql`category || '/' || coalesce(value, room)`),
  materials: countByTerm(itemIndex.materials),
  concepts: countByTerm(itemIndex.concepts),
  author: countByKey(itemIndex.author),
  project: countByTerm(itemIndex.projectIds),
};

export type Grouping = keyof typeof COUNT_SELECTS;
export type GroupCount = {grouping: Grouping; key: string; itemCount: number};

const GROUPINGS = Object.keys(COUNT_SELECTS) as Grouping[];

function selectCounts(groupings: Grouping[], condition: SQL): SQL {
  const selects = groupings.map(
    grouping => sql`
      SELECT ${grouping} AS grouping, groupKey, itemCount
      FROM (${COUNT_SELECTS[grouping](condition)})
      WHERE groupKey IS NOT NULL AND itemCount > 0`,
  );
  return sql.join(selects, sql` UNION ALL `);
}

/** In no particular order, without empty groups. */
export async function countGroups(
  db: Database,
  query: ItemQuery,
  groupings: Grouping[],
): Promise<GroupCount[]> {
  const condition = buildItemCondition(query);
  const rows = await db.values<[Grouping, string, number]>(
    condition
      ? selectCounts(groupings, condition)
      : sql`SELECT grouping, groupKey, itemCount FROM ${groupCounts}
          WHERE ${isOneOf(groupCounts.grouping, groupings)}`,
  );
  return rows.map(([grouping, key, itemCount]) => ({grouping, key, itemCount}));
}

function addStoredCounts(tx: Database, itemIds: string[], sign: 1 | -1) {
  const counts = selectCounts(GROUPINGS, isOneOf(itemIndex.itemId, itemIds));
  // Without a WHERE, SQLite parses ON CONFLICT as a join constraint.
  return tx.run(sql`
    INSERT INTO ${groupCounts}
    SELECT grouping, groupKey, ${sign} * itemCount FROM (${counts}) WHERE TRUE
    ON CONFLICT DO UPDATE SET itemCount = itemCount + excluded.itemCount`);
}

/** Updates the stored counts for the index rows that `replaceRows` changes. */
export async function updateStoredCounts(
  tx: Database,
  itemIds: string[],
  replaceRows: () => Promise<void>,
): Promise<void> {
  await addStoredCounts(tx, itemIds, -1);
  await replaceRows();
  await addStoredCounts(tx, itemIds, 1);
  await tx.delete(groupCounts).where(eq(groupCounts.itemCount, sql`0`));
}
