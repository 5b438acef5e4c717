import union from 'lodash/union';

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import {
  createProject,
  getProjectNameKey,
  listProjects,
} from '@/services/archive/projects';
import {runInBatches} from '@/services/database/batches';
import {listUndoEntries, type UndoEntry} from '@/services/editing/undo';

import type {ImportedProject} from './outcomes';

/** Creates the project unless one has that name. */
export async function addToNamedProject(
  archive: Archive,
  name: string,
  itemIds: string[],
): Promise<Pick<ImportedProject, 'id' | 'isNew' | 'itemEdits'>> {
  const nameKey = getProjectNameKey(name);
  const project = (await listProjects(archive.db)).find(
    other => getProjectNameKey(other.name) === nameKey,
  );
  const projectId = project?.id ?? (await createProject(archive, name));
  const itemEdits: UndoEntry[] = [];
  await runInBatches(itemIds, async ids => {
    const changes = await updateItems(archive, ids, item => ({
      projectIds: union(item.projectIds, [projectId]),
    }));
    itemEdits.push(...listUndoEntries(changes));
  });
  return {id: projectId, isNew: !project, itemEdits};
}
