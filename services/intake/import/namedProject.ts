import union from 'lodash/union';

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import {
  createProject,
  getProjectNameKey,
  listProjects,
} from '@/services/archive/projects';
import {runInBatches} from '@/services/database/batches';

/** Creates the project unless one has that name, and returns its id. */
export async function addToNamedProject(
  archive: Archive,
  name: string,
  itemIds: string[],
): Promise<string> {
  const nameKey = getProjectNameKey(name);
  const project = (await listProjects(archive.db)).find(
    other => getProjectNameKey(other.name) === nameKey,
  );
  const projectId = project?.id ?? (await createProject(archive, name));
  await runInBatches(itemIds, ids =>
    updateItems(archive, ids, item => ({
      projectIds: union(item.projectIds, [projectId]),
    })),
  );
  return projectId;
}
