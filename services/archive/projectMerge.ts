/**
 * Of projects that share a name the newest is shown, and takes the others'
 * items. The others stay, since a rename or deletion may still be on its way.
 */

import union from 'lodash/union';
import without from 'lodash/without';

import type {Database} from '@/services/database/database';
import {findRecords} from '@/services/database/recordRows';
import type {Item, Project} from '@/services/records/records';
import {listItemIds} from '@/services/search/timeline';

import type {Archive} from './archive';
import {updateItems} from './items';
import {groupProjectsByName} from './projects';
import {updateRecords} from './recordEdits';

/** True when no user has added `item` to the project or removed it. */
function isMembershipAutomatic({stamps, projectIds}: Item, projectId: string) {
  const stamp = stamps[`projectIds/${projectId}`];
  return stamp ? stamp.revision !== undefined : !projectIds.includes(projectId);
}

async function setMembership(
  archive: Archive,
  sourceId: string,
  targetId: string,
  isMember: boolean,
) {
  const memberIds = new Set(await listItemIds(archive, {projectId: targetId}));
  const itemIds = await listItemIds(archive, {projectId: sourceId});
  function getFields(item: Item) {
    if (!isMembershipAutomatic(item, targetId)) return {};
    const otherIds = without(item.projectIds, targetId);
    return {projectIds: isMember ? [...otherIds, targetId] : otherIds};
  }
  const changedIds = itemIds.filter(id => memberIds.has(id) !== isMember);
  if (changedIds.length > 0)
    await updateItems(archive, changedIds, getFields, 'background');
}

/** For each shown project, the ids of those that it stands for. */
async function listMerges(db: Database) {
  const projects = await findRecords(db, 'project');
  const tombstoneIds = new Set(
    projects.filter(({deleted}) => deleted).map(({id}) => id),
  );
  // Release 1.0.0 made a tombstone of the project that it merged.
  const listSourceIds = (target: Project, sources: Project[]) =>
    union(
      sources.map(({id}) => id),
      target.mergedIds.filter(id => tombstoneIds.has(id)),
    );
  return groupProjectsByName(projects)
    .map(([target, ...sources]) => ({
      target,
      sourceIds: listSourceIds(target, sources),
    }))
    .filter(
      ({target, sourceIds}) => sourceIds.length + target.mergedIds.length > 0,
    );
}

/** Deterministic, so devices that merge at once write identical versions. */
export async function mergeSameNamedProjects(archive: Archive): Promise<void> {
  for (const {target, sourceIds} of await listMerges(archive.db)) {
    for (const id of without(target.mergedIds, ...sourceIds)) {
      await setMembership(archive, id, target.id, false);
    }
    await updateRecords(
      archive,
      'project',
      [target.id],
      {mergedIds: sourceIds},
      'background',
    );
    for (const id of sourceIds)
      await setMembership(archive, id, target.id, true);
  }
}
