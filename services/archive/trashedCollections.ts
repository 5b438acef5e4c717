/** The projects and Boards in Recently deleted. */

import {desc, inArray} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import {getRecords} from '@/services/database/recordRows';
import {trashEntries} from '@/services/database/schema/records';

import type {Archive} from './archive';
import {mergeSameNamedProjects} from './projectMerge';
import {updateRecords} from './recordEdits';
import {getRemainingDays} from './trashExpiry';

export type TrashedCollection = {
  type: 'project' | 'board';
  /** Projects of one name are shown, deleted and restored as one. */
  ids: string[];
  name: string;
  remainingDays: number;
};

/** Projects, then Boards, each with the most recently deleted first. */
export async function listTrashedCollections(
  archive: Archive,
): Promise<TrashedCollection[]> {
  const {db} = archive;
  const entries = await db
    .select()
    .from(trashEntries)
    .where(inArray(trashEntries.recordType, ['project', 'board']))
    .orderBy(desc(trashEntries.seenAt));
  const daysById = new Map(
    entries.map(({recordId, seenAt}) => [
      recordId,
      getRemainingDays(archive, seenAt),
    ]),
  );
  const projects = await getRecords(db, 'project', [...daysById.keys()]);
  const boards = await getRecords(db, 'board', [...daysById.keys()]);
  return [
    ...Object.entries(groupBy(projects, 'name')).map(([name, group]) => ({
      type: 'project' as const,
      ids: group.map(({id}) => id),
      name,
    })),
    ...boards.map(({id, title}) => ({
      type: 'board' as const,
      ids: [id],
      name: title || 'Untitled Board',
    })),
  ].map(collection => ({
    ...collection,
    remainingDays: Math.min(...collection.ids.map(id => daysById.get(id) ?? 0)),
  }));
}

/** A project whose name has been used again joins the project of that name. */
export async function untrashCollections(
  archive: Archive,
  collections: Pick<TrashedCollection, 'type' | 'ids'>[],
): Promise<void> {
  if (collections.length === 0) return;
  for (const {type, ids} of collections) {
    await updateRecords(archive, type, ids, {deletedAt: null});
  }
  await mergeSameNamedProjects(archive);
}
