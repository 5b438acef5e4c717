/** The one write path: every record change passes through `commitChanges`. */

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import {enqueueRecords} from '@/services/database/changeQueue';
import type {Database} from '@/services/database/database';
import {storeChanges} from '@/services/database/recordRows';
import {trashEntries} from '@/services/database/schema/records';
import {trackMediaChanges} from '@/services/media/mediaTracking';
import {stampRecord, type EditContext} from '@/services/merge/stampRecord';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import {
  assertValidRecord,
  filterChanges,
  type ArchiveRecord,
  type Item,
  type RecordChange,
} from '@/services/records/records';
import {updateIndex} from '@/services/search/updateIndex';

import {getTimestamp, type Archive, type ChangeOrigin} from './archive';

function stampChange(
  {previous, next}: RecordChange,
  context: EditContext,
): RecordChange[] {
  // A tombstone is no edit: it only says which edits are deleted.
  if (next.deleted) return [{previous, next}];
  const stamped = stampRecord({previous, next: normalizeRecord(next)}, context);
  if (stamped === null) return [];
  // Validated so that whatever is stored can also be restored.
  assertValidRecord(stamped);
  return [{previous, next: stamped}];
}

function finalizeChanges(
  archive: Archive,
  origin: ChangeOrigin,
  changes: RecordChange[],
): RecordChange[] {
  // A merged record keeps the stamps and content that it arrived with.
  if (origin === 'sync' || origin === 'restore') return changes;
  const context = {origin, editor: archive.editorId, nowMs: archive.getTime()};
  return changes.flatMap(change => stampChange(change, context));
}

async function updateTrashEntries(
  tx: Database,
  changes: RecordChange<Item>[],
  seenAt: string,
) {
  const getTrashTime = (item: Item | null) =>
    item && !item.deleted ? item.deletedAt : null;
  const movedItems = changes
    .filter(({previous, next}) => getTrashTime(previous) !== getTrashTime(next))
    .map(({next}) => next);
  if (movedItems.length === 0) return;
  const ids = movedItems.map(item => item.id);
  await tx.delete(trashEntries).where(isOneOf(trashEntries.itemId, ids));
  const entries = movedItems
    .filter(getTrashTime)
    .map(item => ({itemId: item.id, seenAt}));
  await insertRows(tx, trashEntries, entries);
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
    await storeChanges(tx, changes);
    await updateIndex(tx, changes);
    await updateTrashEntries(tx, itemChanges, getTimestamp(archive));
    await trackMediaChanges(tx, itemChanges);
    if (origin !== 'sync') await enqueueRecords(tx, records);
    return changes;
  });
  if (committed.length > 0) {
    archive.changeListeners.forEach(listener => listener(committed, origin));
  }
  return committed as RecordChange<Value>[];
}
