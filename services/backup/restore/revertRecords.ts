/** The user edits that put a backup's version in place, and their Undo. */

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {listReplacedFiles} from '@/services/archive/mergeRecords';
import {mergeSameNamedProjects} from '@/services/archive/projectMerge';
import {runInBatches} from '@/services/database/batches';
import {revertChanges} from '@/services/editing/undo';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {getUndevelopedNames} from '@/services/media/mediaFiles';
import {TRASH_GROUP} from '@/services/records/field';
import type {ArchiveRecord, RecordChange} from '@/services/records/records';
import {
  diffRegisters,
  readRegisters,
  writeRegisters,
  type RegisterChange,
} from '@/services/records/registers';
import {getRecordsById} from '@/services/sync/recordQueries';

export type Reversion = {id: string; changes: RegisterChange[]};
export type RecordEdit = [
  id: string,
  getNext: (current: ArchiveRecord) => ArchiveRecord,
];

export async function commitEdits(
  archive: Archive,
  edits: RecordEdit[],
): Promise<RecordChange[]> {
  if (edits.length === 0) return [];
  const committed = await commitChanges(archive, 'user', async tx => {
    const storedById = await getRecordsById(
      tx,
      edits.map(([id]) => id),
    );
    const changes = edits.flatMap(([id, getNext]) => {
      const previous = storedById.get(id);
      return previous ? {previous, next: getNext(previous)} : [];
    });
    await scheduleMediaRemoval(tx, listReplacedFiles(changes));
    return changes;
  });
  await removeScheduledMedia(archive);
  return committed;
}

/** A copy of `target` in which the registers `keys` are those of `source`. */
export function copyRegisters(
  source: ArchiveRecord,
  target: ArchiveRecord,
  keys: string[],
): ArchiveRecord {
  const registers = readRegisters(source);
  return writeRegisters(
    target,
    keys.map(key => ({key, value: registers.get(key)})),
  );
}

/** A record in Recently deleted keeps the edits made since the backup. */
export function reviveRecord(
  backup: ArchiveRecord,
  current: ArchiveRecord,
): ArchiveRecord {
  return current.deleted
    ? backup
    : copyRegisters(backup, current, [TRASH_GROUP]);
}

function undoChanges(current: ArchiveRecord, changes: RegisterChange[]) {
  if (current.deleted) return current;
  const next = revertChanges(current, changes);
  const hasNewPicture = diffRegisters(current, next).some(
    ({key}) => key === 'picture',
  );
  // The files of the replaced picture are gone, and developing makes them again.
  return next.record === 'item' && hasNewPicture
    ? {...next, ...getUndevelopedNames(next)}
    : next;
}

/** Keeps any change made after the restore. */
export async function undoReversions(
  archive: Archive,
  reversions: Reversion[],
): Promise<void> {
  const edits = reversions.map(({id, changes}): RecordEdit => [
    id,
    record => undoChanges(record, changes),
  ]);
  await runInBatches(edits, batch => commitEdits(archive, batch));
  await mergeSameNamedProjects(archive);
}
