/** Decides which unreadable record files are worth another attempt. */

import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import {insertRows} from '@/services/database/bulkSql';
import {syncFiles} from '@/services/database/schema/sync';
import type {ArchiveRecord} from '@/services/records/records';

import type {UnreadFile} from './readRecords';
import {getRecordsById, listVerifiedFiles} from './recordQueries';
import type {KnownFile} from './scanBuckets';
import {getRecordPath, isDeviceBucket, parseRecordFileName} from './storePaths';
import type {SyncRun} from './syncRun';

const BATCH_SIZE = 500;

/** Left by this device, which holds that version or a later one in `record`. */
function isInterruptedWrite(
  {archive}: SyncRun,
  file: UnreadFile,
  record: ArchiveRecord,
) {
  return (
    file.state === 'torn' &&
    isDeviceBucket(file.bucketPath, archive.deviceId) &&
    file.updatedAtMs <= Date.parse(record.updatedAt)
  );
}

/** A torn file may never heal, and must not keep a purged record's files in the store. */
function isTornRemnant(file: UnreadFile, record: ArchiveRecord): boolean {
  return (
    file.state === 'torn' &&
    record.deleted &&
    Object.values(record.purgedVector ?? {}).some(at => file.updatedAtMs <= at)
  );
}

/** A device's later version of a record includes its earlier ones. */
function includesVersion(known: KnownFile, file: UnreadFile): boolean {
  const isSameWriter =
    known.bucketPath.split('/')[1] === file.bucketPath.split('/')[1];
  const isLater =
    (parseRecordFileName(known.name)?.updatedAtMs ?? 0) > file.updatedAtMs;
  return (
    known.hash === file.hash ||
    (isSameWriter && isLater && file.state === 'torn')
  );
}

async function filterBatch(
  run: SyncRun,
  files: UnreadFile[],
): Promise<UnreadFile[]> {
  const {db} = run.archive;
  const ids = files.map(file => file.recordId);
  const recordsById = await getRecordsById(db, ids);
  const verifiedFiles = groupBy(await listVerifiedFiles(db, ids), 'recordId');

  const retriedFiles: UnreadFile[] = [];
  const supersededFiles: KnownFile[] = [];
  for (const file of files) {
    const record = recordsById.get(file.recordId);
    const isSuperseded =
      verifiedFiles[file.recordId]?.some(known =>
        includesVersion(known, file),
      ) ||
      (record && isTornRemnant(file, record));
    if (isSuperseded) {
      supersededFiles.push({...file, state: 'superseded', isTombstone: false});
    } else if (record && isInterruptedWrite(run, file, record)) {
      await run.store.removeFile(getRecordPath(file));
    } else {
      retriedFiles.push(file);
    }
  }
  await insertRows(db, syncFiles, supersededFiles);
  return retriedFiles;
}

/** Returns those of `files` that the next sync must try again. */
export async function filterRetriedFiles(
  run: SyncRun,
  files: UnreadFile[],
): Promise<UnreadFile[]> {
  const retriedFiles: UnreadFile[] = [];
  for (const batch of chunk(files, BATCH_SIZE)) {
    retriedFiles.push(...(await filterBatch(run, batch)));
  }
  return retriedFiles;
}

/** Tells the later steps and the user what could not be read. */
export async function reportUnreadFiles(
  run: SyncRun,
  files: UnreadFile[],
): Promise<void> {
  const tornIds = files
    .filter(file => file.state === 'torn')
    .map(file => file.recordId);
  const recordsById = await getRecordsById(run.archive.db, tornIds);
  for (const {recordId, hash, state, updatedAtMs} of files) {
    run.unreadRecordIds.add(recordId);
    const record = recordsById.get(recordId);
    if (state === 'downloading') {
      run.downloadingHashes.add(hash);
      run.result.transferringCount += 1;
    } else if (!record || updatedAtMs > Date.parse(record.updatedAt)) {
      run.result.tornRecordCount += 1;
    }
  }
}
