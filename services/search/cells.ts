/** What grids, previews and covers read about each result. */

import {sql} from 'drizzle-orm';
import zipObject from 'lodash/zipObject';

import type {Archive} from '@/services/archive/archive';
import {itemIndex} from '@/services/database/schema/search';
import {listEnabledFields} from '@/services/database/settingsRecord';
import type {Field} from '@/services/records/field';
import {ITEM_FIELDS} from '@/services/records/itemFields';
import type {Item, Project} from '@/services/records/records';

import {buildItemCondition, type ItemQuery} from './itemQuery';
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

type Page = {limit: number; offset?: number};

export async function listCells(
  {db}: Archive,
  query: ItemQuery,
  {limit, offset}: Page,
): Promise<GridItem[]> {
  const enabledFields = await listEnabledFields(db);
  const selectIfEnabled = (expression: string, switchId?: string) =>
    !switchId || enabledFields.includes(switchId) ? expression : 'NULL';
  const columns = [
    'itemId',
    selectIfEnabled('materials->>0', 'materials'),
    ...CELL_FIELDS.map(name =>
      selectIfEnabled(name, (ITEM_FIELDS[name] as Field).switchId),
    ),
  ];
  const condition = buildItemCondition(query);
  const order = getOrder(query);
  // Sorting ids first keeps the other columns out of the sorter.
  const ids = selectRange(sql`itemId`, {condition, order, limit, offset});
  const rows = await db.values<[string]>(
    selectRange(sql.raw(`json_array(${columns.join()})`), {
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

/** The thumbnails of the first `limit` results. */
export function listThumbNames(
  archive: Archive,
  query: ItemQuery,
  limit: number,
): Promise<(string | null)[]> {
  return listResults(archive, query, sql`thumbName`, limit);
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
