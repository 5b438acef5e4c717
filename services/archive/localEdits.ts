/** Tracks what was edited here, and keeps it when a merge overwrites it. */

import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import takeRightWhile from 'lodash/takeRightWhile';

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {editConflicts, localEdits} from '@/services/database/schema/sync';
import {scheduleMediaRemoval} from '@/services/media/mediaCleanup';
import {listMediaFiles, type MediaFile} from '@/services/media/mediaFiles';
import {listChangedFields} from '@/services/merge/editableFields';
import type {ArchiveRecord, RecordChange} from '@/services/records/records';

type LocalEdit = typeof localEdits.$inferSelect;
type NewConflict = typeof editConflicts.$inferInsert;

/** Runs in the write transaction of a user edit. */
export function trackLocalEdits(
  tx: Database,
  deviceId: string,
  changes: RecordChange[],
): Promise<void> {
  const rows = changes.flatMap(({previous, next}) => {
    if (previous === null || next.deleted) return [];
    return {
      recordId: next.id,
      editedAt: next.updatedAt,
      deviceId,
      fields: listChangedFields(previous, next),
    };
  });
  return insertRows(tx, localEdits, rows);
}

/** The files that stay on this device for as long as `conflict` does. */
export function listConflictFiles({
  fields,
  lostVersion,
}: NewConflict): MediaFile[] {
  return lostVersion.record === 'item' && fields.includes('picture')
    ? listMediaFiles(lostVersion)
    : [];
}

/** A project that was merged into another keeps its content, and can return. */
function isErased(record: ArchiveRecord): boolean {
  return record.deleted && !('mergedIntoId' in record);
}

/** Runs in the write transaction, so that a tombstone leaves no content. */
export async function forgetPurgedEdits(
  tx: Database,
  changes: RecordChange[],
): Promise<void> {
  const ids = changes.flatMap(({next}) => (isErased(next) ? next.id : []));
  if (ids.length === 0) return;
  await tx.delete(localEdits).where(isOneOf(localEdits.recordId, ids));
  const conflicts = await tx
    .delete(editConflicts)
    .where(isOneOf(editConflicts.recordId, ids))
    .returning();
  await scheduleMediaRemoval(tx, conflicts.flatMap(listConflictFiles));
}

/**
 * Only the exact stamp of an edit made here counts as seen. A later one can be
 * from a copy of this device, restored from a backup, that has the same id.
 */
function listUnseenFields(version: ArchiveRecord, edits: LocalEdit[]) {
  return takeRightWhile(
    edits,
    ({deviceId, editedAt}) => version.basedOn[deviceId] !== editedAt,
  ).flatMap(edit => edit.fields);
}

/** Runs in the write transaction of a merge. Returns the conflicts it stored. */
export async function keepOverwrittenEdits(
  tx: Database,
  changes: RecordChange[],
): Promise<NewConflict[]> {
  const ids = changes.flatMap(({previous}) => previous?.id ?? []);
  if (ids.length === 0) return [];
  const rows = await tx
    .select()
    .from(localEdits)
    .where(isOneOf(localEdits.recordId, ids))
    .orderBy(localEdits.editedAt);
  const editsByRecordId = new Map(Object.entries(groupBy(rows, 'recordId')));

  const updatedEdits: LocalEdit[] = [];
  const conflicts: NewConflict[] = [];
  for (const {previous, next} of changes) {
    const edits = editsByRecordId.get(next.id);
    if (!previous || !edits || isErased(next)) continue;
    const changedFields = listChangedFields(previous, next);
    for (const edit of edits) {
      updatedEdits.push({
        ...edit,
        fields: difference(edit.fields, changedFields),
      });
    }
    const fields = intersection(changedFields, listUnseenFields(next, edits));
    if (fields.length > 0) {
      conflicts.push({recordId: next.id, fields, lostVersion: previous});
    }
  }
  await insertRows(tx, localEdits, updatedEdits);
  await insertRows(tx, editConflicts, conflicts);
  return conflicts;
}
