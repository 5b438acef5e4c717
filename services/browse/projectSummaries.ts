import type {Archive} from '@/services/archive/archive';
import {listProjects} from '@/services/archive/projects';
import {getCoverThumbNames} from '@/services/search/cells';
import {countGroups} from '@/services/search/groupCounts';
import {buildItemCondition, type ItemQuery} from '@/services/search/itemQuery';

export type ProjectSummary = {
  id: string;
  name: string;
  itemCount: number;
  coverThumbName: string | null;
};

/** In alphabetical order. A search or filter hides projects with no match. */
export async function listProjectSummaries(
  archive: Archive,
  query: ItemQuery,
): Promise<ProjectSummary[]> {
  const [projects, groups] = await Promise.all([
    listProjects(archive.db),
    countGroups(archive.db, query, ['projectIds']),
  ]);
  const itemCounts = new Map(groups.map(group => [group.key, group.itemCount]));
  const matchingProjects = projects.filter(({id}) => itemCounts.has(id));
  const coverThumbNames = await getCoverThumbNames(archive, matchingProjects);
  const isFiltered = buildItemCondition(query) !== undefined;
  return (isFiltered ? matchingProjects : projects).map(({id, name}) => ({
    id,
    name,
    itemCount: itemCounts.get(id) ?? 0,
    coverThumbName: coverThumbNames.get(id) ?? null,
  }));
}
