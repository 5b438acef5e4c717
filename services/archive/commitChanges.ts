/** The one write path: every record change passes through `commitChanges`. */

import {enqueueRecords} from '@/services/database/changeQueue';
import type {Database} from '@/services/database/database';
import {storeChanges} from '@/services/database/recordRows';
import {trackMediaChanges} from '@/services/media/mediaTracking';
import {stampRecord, type EditContext} from '@/services/merge/stampRecord';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import {
  assertValidRecord,
  filterChanges,
  type ArchiveRecord,
  type RecordChange,
} from '@/services/records/records';
import {updateIndex} from '@/services/search/updateIndex';

import {getTimestamp, type Archive, type ChangeOrigin} from './archive';
import {listSubjectChanges} from './labelText';
import {updateTrashEntries} from './trashEntries';

const isMerge = (origin: ChangeOrigin) =>
  origin === 'sync' || origin === 'restore';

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
  if (isMerge(origin)) return changes;
  const context = {origin, editor: archive.editorId, nowMs: archive.getTime()};
  return changes.flatMap(change => stampChange(change, context));
}

async function writeChanges(
  archive: Archive,
  tx: Database,
  origin: ChangeOrigin,
  changes: RecordChange[],
) {
  if (changes.length === 0) return;
  const records = changes.map(({next}) => next);
  await storeChanges(tx, changes);
  await updateIndex(tx, changes);
  await updateTrashEntries(tx, changes, getTimestamp(archive));
  await trackMediaChanges(tx, filterChanges(changes, 'item'));
  if (origin !== 'sync') await enqueueRecords(tx, records);
}

/**
 * In one transaction, runs `prepareChanges`, then stamps, stores, indexes and
 * queues its result. Returns what was stored, without changes that were no-ops.
 * The text of a changed label's subject is updated too, but not returned.
 */
export async function commitChanges<Value extends ArchiveRecord>(
  archive: Archive,
  origin: ChangeOrigin,
  prepareChanges: (
    tx: Database,
  ) => RecordChange<Value>[] | Promise<RecordChange<Value>[]>,
): Promise<RecordChange<Value>[]> {
  const {changes, subjectChanges} = await archive.runTransaction(async tx => {
    const changes = finalizeChanges(archive, origin, await prepareChanges(tx));
    await writeChanges(archive, tx, origin, changes);
    if (isMerge(origin)) return {changes, subjectChanges: []};
    const subjectChanges = finalizeChanges(
      archive,
      'background',
      await listSubjectChanges(tx, filterChanges(changes, 'item')),
    );
    await writeChanges(archive, tx, origin, subjectChanges);
    return {changes, subjectChanges};
  });
  if (changes.length > 0) {
    const allChanges = [...changes, ...subjectChanges];
    archive.changeListeners.forEach(listener => listener(allChanges, origin));
  }
  return changes as RecordChange<Value>[];
}
