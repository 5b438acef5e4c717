/** Edits that lost to another device's, and the two ways to resolve one. */

import {desc, eq} from 'drizzle-orm';
import intersection from 'lodash/intersection';

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {listConflictFiles} from '@/services/archive/localEdits';
import {assertNameAvailable} from '@/services/archive/projects';
import type {Database} from '@/services/database/database';
import {getRecords} from '@/services/database/recordRows';
import {editConflicts} from '@/services/database/schema/sync';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {listMediaFiles} from '@/services/media/mediaFiles';
import {copyFields, listChangedFields} from '@/services/merge/editableFields';

export type EditConflict = typeof editConflicts.$inferSelect;

async function getCurrentVersion(db: Database, {lostVersion}: EditConflict) {
  const [record] = await getRecords(db, lostVersion.record, [lostVersion.id]);
  return record && !record.deleted ? record : null;
}

/** The latest conflict of a record, with only the fields that still differ. */
export async function getConflict(
  {db}: Archive,
  recordId: string,
): Promise<EditConflict | null> {
  const conflicts = await db
    .select()
    .from(editConflicts)
    .where(eq(editConflicts.recordId, recordId))
    .orderBy(desc(editConflicts.id));
  for (const conflict of conflicts) {
    const record = await getCurrentVersion(db, conflict);
    if (record === null) return null;
    const fields = intersection(
      conflict.fields,
      listChangedFields(conflict.lostVersion, record),
    );
    if (fields.length > 0) return {...conflict, fields};
  }
  return null;
}

/** Writes the lost values as a new edit. Other fields keep their values. */
export async function restoreConflict(
  archive: Archive,
  conflict: EditConflict,
): Promise<void> {
  const {id, fields, lostVersion} = conflict;
  await commitChanges(archive, 'user', async tx => {
    const previous = await getCurrentVersion(tx, conflict);
    const removedRows = await tx
      .delete(editConflicts)
      .where(eq(editConflicts.id, id))
      .returning({id: editConflicts.id});
    if (!previous || removedRows.length === 0) return [];
    if (previous.record === 'item' && fields.includes('picture')) {
      await scheduleMediaRemoval(tx, listMediaFiles(previous));
    }
    const next = copyFields(fields, lostVersion, previous);
    if (next.record === 'project') await assertNameAvailable(tx, next);
    return [{previous, next}];
  });
  await removeScheduledMedia(archive);
}

export async function discardConflict(
  archive: Archive,
  {id}: EditConflict,
): Promise<void> {
  await archive.runTransaction(async tx => {
    const conflicts = await tx
      .delete(editConflicts)
      .where(eq(editConflicts.id, id))
      .returning();
    await scheduleMediaRemoval(tx, conflicts.flatMap(listConflictFiles));
  });
  await removeScheduledMedia(archive);
}
