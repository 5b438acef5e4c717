/** What grids, previews and covers read about each result. */

import {sql} from 'drizzle-orm';
import zipObject from 'lodash/zipObject';

import type {Archive} from '@/services/archive/archive';
import {itemIndex} from '@/services/database/schema/search';
import type {Field} from '@/services/records/field';
import {ITEM_FIELDS} from '@/services/records/itemFields';
import type {Item, Project} from '@/services/records/records';

import {buildItemCondition, type ItemQuery} from './itemQuery';
import {buildEnabledCondition} from './switchConditions';
import {getOrder, listResults, selectRange} from './timeline';

const CELL_FIELDS = [
  'kind',
  'thumbName',
  'durationSec',
  'status',
  'category',
  'value',
  'title',
  'author',
  'year',
  'yearEnd',
  'placeName',
] as const;

/** Disabled fields are null. */
export type GridItem = Pick<Item, 'id' | (typeof CELL_FIELDS)[number]> & {
  /** The id of its first material. */
  material?: string | null;
};

const selectIfEnabled = (expression: string, {switchId}: Partial<Field>) =>
  switchId
    ? sql`iif(${buildEnabledCondition(switchId)}, ${sql.raw(expression)}, NULL)`
    : sql.raw(expression);

const CELL_COLUMNS = [
  sql`itemId`,
  selectIfEnabled('materials->>0', {switchId: 'materials'}),
  ...CELL_FIELDS.map(name => selectIfEnabled(name, ITEM_FIELDS[name])),
];

type Page = {limit: number; offset?: number};

export async function listCells(
  {db}: Archive,
  query: ItemQuery,
  {limit, offset}: Page,
): Promise<GridItem[]> {
  const condition = buildItemCondition(query);
  const order = getOrder(query);
  // Sorting ids first keeps the other columns out of the sorter.
  const ids = selectRange(sql`itemId`, {condition, order, limit, offset});
  const rows = await db.values<[string]>(
    selectRange(sql`json_array(${sql.join(CELL_COLUMNS, sql`, `)})`, {
      condition: sql`itemId IN (${ids})`,
      order,
      limit,
    }),
  );
  const names = ['id', 'material', ...CELL_FIELDS];
  return rows.map(
    ([json]) => zipObject(names, JSON.parse(json) as unknown[]) as GridItem,
  );
}

/** Width over height of every result, or 0 where the size is not known yet. */
export async function listAspectRatios(
  archive: Archive,
  query: ItemQuery,
): Promise<number[]> {
  // Integers are far quicker to write as JSON.
  const permille = sql`coalesce(width * 1000 / height, 0)`;
  const ratios = await listResults<number>(archive, query, permille);
  return ratios.map(ratio => ratio / 1000);
}

/** For each query, the thumbnails of its first `limit` results. */
export async function listThumbNames(
  {db}: Archive,
  queries: ItemQuery[],
  limit: number,
): Promise<(string | null)[][]> {
  const selects = queries.map(query => {
    const range = {
      condition: buildItemCondition(query),
      order: getOrder(query),
      limit,
    };
    return sql`SELECT json_group_array(result) FROM (${selectRange(sql`thumbName`, range)})`;
  });
  const rows = await db.values<[string]>(sql.join(selects, sql` UNION ALL `));
  return rows.map(([json]) => JSON.parse(json) as (string | null)[]);
}

/** For each project, its chosen cover while that is in it, or else its newest item. */
export async function getCoverThumbNames(
  {db}: Archive,
  projects: Project[],
): Promise<Map<string, string | null>> {
  const covers = projects.map(({id, coverItemId}) => [id, coverItemId]);
  const selectMembers = sql`
    SELECT thumbName FROM ${itemIndex} WHERE instr(projectIds, quotedId)`;
  const rows = await db.values<[string, string | null]>(sql`
    WITH covers AS MATERIALIZED (
      SELECT value->>0 AS projectId, value->0 AS quotedId, value->>1 AS coverId
      FROM json_each(${JSON.stringify(covers)}))
    SELECT projectId, coalesce(
      (${selectMembers} AND itemId = coverId),
      (${selectMembers} ORDER BY ${sql.join(getOrder({}), sql`, `)} LIMIT 1))
    FROM covers`);
  return new Map(rows);
}
