import {sql} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {listProjects} from '@/services/archive/projects';
import type {Database} from '@/services/database/database';
import {items, projects} from '@/services/database/schema/records';
import {itemIndex, itemProjects} from '@/services/database/schema/search';
import {countGroups} from '@/services/search/groupCounts';
import {buildItemCondition, type ItemQuery} from '@/services/search/itemQuery';
import {NEWEST_FIRST} from '@/services/search/timeline';

export type ProjectSummary = {
  id: string;
  name: string;
  itemCount: number;
  coverThumbName: string | null;
};

/** The chosen cover while it is in the project, and otherwise the newest item. */
async function getCoverThumbNames(db: Database) {
  const selectMembers = sql`
    SELECT itemId FROM ${itemProjects} JOIN ${itemIndex} USING (itemId)
    WHERE projectId = ${projects.id}`;
  const rows = await db.values<[string, string | null]>(sql`
    SELECT ${projects.id}, ${items.thumbName}
    FROM ${projects} CROSS JOIN ${items} ON ${items.id} = coalesce(
      (${selectMembers} AND itemId = ${projects.coverItemId}),
      (${selectMembers} ORDER BY ${sql.join(NEWEST_FIRST, sql`, `)} LIMIT 1))`);
  return new Map(rows);
}

/** In alphabetical order. A search or filter hides projects with no match. */
export async function listProjectSummaries(
  {db}: Archive,
  query: ItemQuery,
): Promise<ProjectSummary[]> {
  const [records, groups, coverThumbNames] = await Promise.all([
    listProjects(db),
    countGroups(db, query, ['project']),
    getCoverThumbNames(db),
  ]);
  const itemCounts = new Map(groups.map(group => [group.key, group.itemCount]));
  const isFiltered = buildItemCondition(query) !== undefined;
  return records
    .filter(({id}) => !isFiltered || itemCounts.has(id))
    .map(({id, name}) => ({
      id,
      name,
      itemCount: itemCounts.get(id) ?? 0,
      coverThumbName: coverThumbNames.get(id) ?? null,
    }));
}
