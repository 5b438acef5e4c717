/** The one write path: every record change passes through `commitChanges`. */

import {and} from 'drizzle-orm';
import isEqual from 'lodash/isEqual';

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {RECORD_TYPES, storeRecords} from '@/services/database/recordRows';
import {changeQueue, trashEntries} from '@/services/database/schema/records';
import {trackMediaChanges} from '@/services/media/mediaTracking';
import {normalizeItem} from '@/services/records/filing';
import {
  filterChanges,
  parseRecord,
  type ArchiveRecord,
  type Item,
  type RecordChange,
} from '@/services/records/records';
import {updateIndex} from '@/services/search/updateIndex';

import {getTimestamp, type Archive, type ChangeOrigin} from './archive';
import {forgetPurgedEdits, trackLocalEdits} from './localEdits';

function normalizeChange({previous, next}: RecordChange): RecordChange {
  return {previous, next: next.record === 'item' ? normalizeItem(next) : next};
}

/**
 * A user edit takes the later of now and the previous stamp plus 1 ms.
 * Background work takes only the latter, so it never beats an edit elsewhere.
 * Neither does a purge: the user's edit was the move to the trash.
 */
function stampChange(
  archive: Archive,
  origin: 'user' | 'background',
  {previous, next}: RecordChange,
): RecordChange {
  const base = previous ?? next;
  const earliestMs = Date.parse(base.updatedAt) + 1;
  const isPurge = next.record === 'item' && next.deleted;
  const isUserEdit = origin === 'user' && !isPurge;
  const updatedAt = new Date(
    isUserEdit ? Math.max(archive.getTime(), earliestMs) : earliestMs,
  ).toISOString();
  const basedOn = isUserEdit
    ? {...base.basedOn, [archive.deviceId]: updatedAt}
    : base.basedOn;
  // Validated so that whatever is stored can also be restored.
  return {previous, next: parseRecord({...next, updatedAt, basedOn})};
}

function finalizeChanges(
  archive: Archive,
  origin: ChangeOrigin,
  changes: RecordChange[],
): RecordChange[] {
  // A merged record keeps the stamp and content that it arrived with.
  if (origin === 'sync' || origin === 'restore') return changes;
  return changes
    .map(normalizeChange)
    .filter(({previous, next}) => !isEqual(previous, next))
    .map(change => stampChange(archive, origin, change));
}

async function updateTrashEntries(
  tx: Database,
  changes: RecordChange<Item>[],
  seenAt: string,
) {
  const movedItems = changes
    .filter(
      ({previous, next}) => (previous?.deletedAt ?? null) !== next.deletedAt,
    )
    .map(({next}) => next);
  if (movedItems.length === 0) return;
  const ids = movedItems.map(item => item.id);
  await tx.delete(trashEntries).where(isOneOf(trashEntries.itemId, ids));
  const entries = movedItems
    .filter(item => item.deletedAt !== null)
    .map(item => ({itemId: item.id, seenAt}));
  await insertRows(tx, trashEntries, entries);
}

function enqueueForSync(tx: Database, records: ArchiveRecord[]) {
  const entries = records.map(({record, id, updatedAt}) => ({
    recordType: record,
    recordId: id,
    updatedAt,
  }));
  return insertRows(tx, changeQueue, entries);
}

/** An unpublished version that a synced one has beaten needs no publishing. */
async function dequeueReplaced(tx: Database, changes: RecordChange[]) {
  const ids = changes.flatMap(({previous}) => previous?.id ?? []);
  if (ids.length === 0) return;
  await tx
    .delete(changeQueue)
    .where(
      and(
        isOneOf(changeQueue.recordType, RECORD_TYPES),
        isOneOf(changeQueue.recordId, ids),
      ),
    );
}

/**
 * In one transaction, runs `prepareChanges`, then stamps, stores, indexes and
 * queues its result. Returns what was stored, without changes that were no-ops.
 */
export async function commitChanges<Value extends ArchiveRecord>(
  archive: Archive,
  origin: ChangeOrigin,
  prepareChanges: (
    tx: Database,
  ) => RecordChange<Value>[] | Promise<RecordChange<Value>[]>,
): Promise<RecordChange<Value>[]> {
  const committed = await archive.runTransaction(async tx => {
    const changes = finalizeChanges(archive, origin, await prepareChanges(tx));
    const records = changes.map(({next}) => next);
    const itemChanges = filterChanges(changes, 'item');
    await storeRecords(tx, records);
    await updateIndex(tx, changes);
    await updateTrashEntries(tx, itemChanges, getTimestamp(archive));
    await trackMediaChanges(tx, itemChanges);
    await forgetPurgedEdits(tx, changes);
    if (origin === 'user') await trackLocalEdits(tx, archive.deviceId, changes);
    if (origin === 'sync') await dequeueReplaced(tx, changes);
    else await enqueueForSync(tx, records);
    return changes;
  });
  if (committed.length > 0) {
    archive.changeListeners.forEach(listener => listener(committed, origin));
  }
  return committed as RecordChange<Value>[];
}
