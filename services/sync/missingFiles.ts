/** A missing file never deletes anything: its record is published again. */

import {and, eq} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type {Archive} from '@/services/archive/archive';
import {isOneOf} from '@/services/database/bulkSql';
import {requeueRecords} from '@/services/database/changeQueue';
import type {Database} from '@/services/database/database';
import {syncBuckets, syncFiles} from '@/services/database/schema/sync';
import {requestMediaCheck} from '@/services/media/mediaTracking';
import {hashRecord} from '@/services/records/recordText';

import {getRecordsById} from './recordQueries';
import type {KnownFile} from './scanBuckets';

export async function deleteFileRows(
  db: Database,
  files: KnownFile[],
): Promise<void> {
  for (const [bucketPath, bucketFiles] of Object.entries(
    groupBy(files, 'bucketPath'),
  )) {
    const names = bucketFiles.map(file => file.name);
    await db
      .delete(syncFiles)
      .where(
        and(
          eq(syncFiles.bucketPath, bucketPath),
          isOneOf(syncFiles.name, names),
        ),
      );
  }
}

export async function requeueMissingFiles(
  archive: Archive,
  missingFiles: KnownFile[],
): Promise<void> {
  if (missingFiles.length === 0) return;
  await archive.runTransaction(async tx => {
    await deleteFileRows(tx, missingFiles);
    await requeueRecords(
      tx,
      missingFiles.map(file => file.recordId),
    );
  });
}

/**
 * A device that could not read a version may have removed it under an older
 * tombstone. That version is a restore, or the current tombstone.
 */
export async function requeueWronglyRemovedFiles(
  archive: Archive,
  removedFiles: KnownFile[],
): Promise<void> {
  const recordsById = await getRecordsById(
    archive.db,
    removedFiles.map(file => file.recordId),
  );
  await requeueMissingFiles(
    archive,
    removedFiles.filter(({recordId, hash}) => {
      const record = recordsById.get(recordId);
      if (!record?.purgedVector) return false;
      return !record.deleted || hashRecord(record) === hash;
    }),
  );
}

/** The ids of `missingFiles` whose removal no tombstone in the store explains. */
export async function listLostRecordIds(
  db: Database,
  missingFiles: KnownFile[],
): Promise<string[]> {
  if (missingFiles.length === 0) return [];
  const ids = missingFiles.map(file => file.recordId);
  const tombstones = await db
    .select({recordId: syncFiles.recordId})
    .from(syncFiles)
    .where(
      and(isOneOf(syncFiles.recordId, ids), eq(syncFiles.isTombstone, true)),
    );
  const deletedIds = new Set(tombstones.map(row => row.recordId));
  return ids.filter(id => !deletedIds.has(id));
}

/** Where one file was lost others may be, so everything is listed again. */
export function requestFullListing(
  archive: Archive,
  lostIds: string[],
): Promise<void> {
  return archive.runTransaction(async tx => {
    // A duplicate that was never read may now be the only copy.
    await tx
      .delete(syncFiles)
      .where(
        and(
          isOneOf(syncFiles.recordId, lostIds),
          eq(syncFiles.state, 'superseded'),
        ),
      );
    await tx.update(syncBuckets).set({isComplete: false});
    await requestMediaCheck(tx);
  });
}
