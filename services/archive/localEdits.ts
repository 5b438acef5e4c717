/** Tracks what was edited here, and keeps it when a merge overwrites it. */

import {and, eq} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {EDITABLE_FIELDS, isFieldEqual} from './editableFields';
import {scheduleMediaRemoval} from './mediaCleanup';
import {listMediaFiles, type MediaFile} from './mediaFiles';
import type {Item, RecordChange} from './records';
import {editConflicts, localEdits} from './schema/sync';

type LocalEdit = typeof localEdits.$inferSelect;
type NewConflict = typeof editConflicts.$inferInsert;

/** Runs in the write transaction of a user edit. */
export function trackLocalEdits(
  tx: Database,
  deviceId: string,
  changes: RecordChange<Item>[],
): Promise<void> {
  const rows = changes.flatMap(({previous, next}) => {
    if (previous === null || next.deleted) return [];
    return EDITABLE_FIELDS.filter(
      field => !isFieldEqual(field, previous, next),
    ).map(field => ({
      itemId: next.id,
      field,
      deviceId,
      editedAt: next.updatedAt,
    }));
  });
  return insertRows(tx, localEdits, rows);
}

/** The files that stay on this device for as long as `conflict` does. */
export function listConflictFiles({
  fields,
  lostVersion,
}: NewConflict): MediaFile[] {
  return fields.includes('picture') ? listMediaFiles(lostVersion) : [];
}

/** Runs in the write transaction, so that a tombstone leaves no content. */
export async function forgetPurgedEdits(
  tx: Database,
  changes: RecordChange<Item>[],
): Promise<void> {
  const ids = changes.filter(({next}) => next.deleted).map(({next}) => next.id);
  if (ids.length === 0) return;
  await tx.delete(localEdits).where(isOneOf(localEdits.itemId, ids));
  const conflicts = await tx
    .delete(editConflicts)
    .where(isOneOf(editConflicts.itemId, ids))
    .returning();
  await scheduleMediaRemoval(tx, conflicts.flatMap(listConflictFiles));
}

function getLastEditMs(item: Item, deviceId: string): number {
  const editedAt = item.basedOn[deviceId];
  return editedAt === undefined ? -Infinity : Date.parse(editedAt);
}

function hasSeenEdit(
  edit: LocalEdit,
  previous: Item,
  next: Item,
  deviceId: string,
) {
  const seenMs = getLastEditMs(next, edit.deviceId);
  // An edit under this device's id that it did not make comes from a copy of
  // the device, restored from a backup. Its stamp says nothing about `edit`.
  const isFromClone =
    edit.deviceId === deviceId && seenMs > getLastEditMs(previous, deviceId);
  return !isFromClone && seenMs >= Date.parse(edit.editedAt);
}

/** Runs in the write transaction of a merge. Returns the conflicts it stored. */
export async function keepOverwrittenEdits(
  tx: Database,
  deviceId: string,
  changes: RecordChange<Item>[],
): Promise<NewConflict[]> {
  const ids = changes.flatMap(({previous}) => previous?.id ?? []);
  if (ids.length === 0) return [];
  const edits = await tx
    .select()
    .from(localEdits)
    .where(isOneOf(localEdits.itemId, ids));
  const editsByItemId = new Map(Object.entries(groupBy(edits, 'itemId')));

  const conflicts: NewConflict[] = [];
  for (const {previous, next} of changes) {
    if (previous === null || next.deleted) continue;
    const overwrittenEdits = (editsByItemId.get(next.id) ?? []).filter(
      ({field}) => !isFieldEqual(field, previous, next),
    );
    if (overwrittenEdits.length === 0) continue;
    const overwrittenFields = overwrittenEdits.map(({field}) => field);
    await tx
      .delete(localEdits)
      .where(
        and(
          eq(localEdits.itemId, next.id),
          isOneOf(localEdits.field, overwrittenFields),
        ),
      );
    const fields = overwrittenEdits
      .filter(edit => !hasSeenEdit(edit, previous, next, deviceId))
      .map(({field}) => field);
    if (fields.length > 0) {
      conflicts.push({itemId: next.id, fields, lostVersion: previous});
    }
  }
  await insertRows(tx, editConflicts, conflicts);
  return conflicts;
}
