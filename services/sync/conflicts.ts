/** Edits that lost to another device's, and the two ways to resolve one. */

import {desc, eq} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {copyField, isFieldEqual} from '@/services/archive/editableFields';
import {getItem} from '@/services/archive/items';
import {listConflictFiles} from '@/services/archive/localEdits';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/archive/mediaCleanup';
import {listMediaFiles} from '@/services/archive/mediaFiles';
import {getRecords} from '@/services/archive/recordRows';
import {editConflicts} from '@/services/archive/schema/sync';

export type EditConflict = typeof editConflicts.$inferSelect;

/** The latest conflict of an item, with only the fields that still differ. */
export async function getConflict(
  archive: Archive,
  itemId: string,
): Promise<EditConflict | null> {
  const conflicts = await archive.db
    .select()
    .from(editConflicts)
    .where(eq(editConflicts.itemId, itemId))
    .orderBy(desc(editConflicts.id));
  const item = conflicts.length > 0 ? await getItem(archive, itemId) : null;
  if (item === null) return null;
  for (const conflict of conflicts) {
    const fields = conflict.fields.filter(
      field => !isFieldEqual(field, conflict.lostVersion, item),
    );
    if (fields.length > 0) return {...conflict, fields};
  }
  return null;
}

/** Writes the lost values as a new edit. Other fields keep their values. */
export async function restoreConflict(
  archive: Archive,
  {id, itemId, fields, lostVersion}: EditConflict,
): Promise<void> {
  await commitChanges(archive, 'user', async tx => {
    const [previous] = await getRecords(tx, 'item', [itemId]);
    const removedRows = await tx
      .delete(editConflicts)
      .where(eq(editConflicts.id, id))
      .returning({id: editConflicts.id});
    if (!previous || removedRows.length === 0) return [];
    if (fields.includes('picture')) {
      await scheduleMediaRemoval(tx, listMediaFiles(previous));
    }
    const next = fields.reduce(
      (item, field) => copyField(field, lostVersion, item),
      previous,
    );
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
