/** How many of a query's results have each value of a grouping. */

import {sql, type SQL} from 'drizzle-orm';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type {SqlValue} from '@/services/capabilities/storage';
import {isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {groupCounts, itemIndex} from '@/services/database/schema/search';

import {GROUPINGS, type Grouping, type KeyCount} from './groupings';
import {buildItemCondition, type ItemQuery} from './itemQuery';
import {COUNTED_COLUMNS} from './storedCounts';

export type GroupCount = KeyCount & {grouping: Grouping};

const STORED_GROUPINGS = new Set<Grouping>(COUNTED_COLUMNS);

function selectGroups(grouping: Grouping): SQL {
  const column = sql.identifier(grouping);
  const groups = sql`
    SELECT ${grouping} AS grouping, ${column} AS groupKey, count(*) AS itemCount
    FROM matches WHERE ${column} NOTNULL GROUP BY 2`;
  // Equal lists are counted first, so each distinct one is parsed only once.
  return GROUPINGS[grouping].isList
    ? sql`SELECT grouping, atom, sum(itemCount)
        FROM (${groups}), json_each(groupKey) GROUP BY 2`
    : groups;
}

function selectCounts(groupings: Grouping[], condition?: SQL): SQL {
  const columns = groupings.map(
    name => sql`${GROUPINGS[name].expression} AS ${sql.identifier(name)}`,
  );
  const rows = sql`SELECT ${sql.join(columns, sql`, `)} FROM ${itemIndex}`;
  // Materialized, so that all the groupings share one scan.
  const matches = condition
    ? sql`MATERIALIZED (${rows} WHERE ${condition})`
    : sql`(${rows})`;
  return sql`
    WITH matches AS ${matches}
    ${sql.join(groupings.map(selectGroups), sql` UNION ALL `)}`;
}

function selectStoredCounts(groupings: Grouping[]): SQL {
  return sql`SELECT grouping, groupKey, itemCount FROM ${groupCounts}
    WHERE ${isOneOf(groupCounts.grouping, groupings)}`;
}

/** In no particular order, without empty groups. */
export async function countGroups(
  db: Database,
  query: ItemQuery,
  groupings: readonly Grouping[],
): Promise<GroupCount[]> {
  const condition = buildItemCondition(query);
  const [stored, scanned] = partition(
    groupings,
    grouping => !condition && STORED_GROUPINGS.has(grouping),
  );
  const selects = [
    ...(stored.length > 0 ? [selectStoredCounts(stored)] : []),
    ...(scanned.length > 0 ? [selectCounts(scanned, condition)] : []),
  ];
  const results = await Promise.all(
    selects.map(select => db.values<[Grouping, SqlValue, number]>(select)),
  );
  return results.flat().map(([grouping, key, itemCount]) => ({
    grouping,
    key: String(key),
    itemCount,
  }));
}

export async function countItems(
  db: Database,
  query: ItemQuery,
): Promise<number> {
  const condition = buildItemCondition(query);
  if (condition) return db.$count(itemIndex, condition);
  return sumBy(await countGroups(db, {}, ['kind']), 'itemCount');
}
