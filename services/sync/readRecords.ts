/** Reads new record files and merges them into the archive. */

import chunk from 'lodash/chunk';
import orderBy from 'lodash/orderBy';

import {mergeRecords} from '@/services/archive/mergeRecords';
import {insertRows} from '@/services/database/bulkSql';
import {
  receivedItems,
  syncFiles,
  type SyncFileState,
} from '@/services/database/schema/sync';
import {filterChanges, type ArchiveRecord} from '@/services/records/records';
import {hashText} from '@/services/records/recordText';
import {
  NewerFormatError,
  upgradeRecord,
} from '@/services/records/upgradeRecord';
import {logError} from '@/utils/errors';

import type {RecordFile} from './scanBuckets';
import {getRecordPath} from './storePaths';
import {deferFileError, mapConcurrently, type SyncRun} from './syncRun';

const READ_BATCH_SIZE = 500;

type SettledFile = RecordFile & {state: SyncFileState; record?: ArchiveRecord};
export type UnreadFile = RecordFile & {state: 'downloading' | 'torn'};

type ReadSummary = {
  unreadFiles: UnreadFile[];
  /** The buckets that held a version of a record that the merge changed. */
  changedBucketPaths: Set<string>;
};

function isUnread(file: SettledFile | UnreadFile): file is UnreadFile {
  return file.state === 'downloading' || file.state === 'torn';
}

function parseRecordFile(file: RecordFile, text: string): SettledFile {
  try {
    const record = upgradeRecord(JSON.parse(text));
    if (record.id === file.recordId)
      return {...file, state: 'verified', record};
    throw new Error(`id ${record.id} differs from the file's name`);
  } catch (error) {
    if (error instanceof NewerFormatError)
      return {...file, state: 'unsupported'};
    logError(`Record file ${getRecordPath(file)} is invalid`, error);
    return {...file, state: 'invalid'};
  }
}

async function readRecordFile(
  run: SyncRun,
  file: RecordFile,
): Promise<SettledFile | UnreadFile> {
  const text = await run.store
    .getRecord(getRecordPath(file))
    .catch((error: unknown) => {
      deferFileError(run, error);
      return null;
    });
  if (text === null) return {...file, state: 'downloading'};
  if (hashText(text) !== file.hash) return {...file, state: 'torn'};
  return parseRecordFile(file, text);
}

/** Newest first, so that most earlier versions change nothing. */
export async function readRecordFiles(
  run: SyncRun,
  files: RecordFile[],
): Promise<ReadSummary> {
  const summary: ReadSummary = {unreadFiles: [], changedBucketPaths: new Set()};
  let remainingCount = files.length;

  for (const batch of chunk(
    orderBy(files, 'updatedAtMs', 'desc'),
    READ_BATCH_SIZE,
  )) {
    run.onProgress?.({phase: 'receiving', remainingCount});
    remainingCount -= batch.length;
    const outcomes = await mapConcurrently(run, batch, file =>
      readRecordFile(run, file),
    );
    const settledFiles: SettledFile[] = outcomes.filter(
      file => !isUnread(file),
    );
    const records = settledFiles.flatMap(({record}) => record ?? []);

    // Merged before the files are recorded: an interruption only repeats a read.
    const changes = await mergeRecords(run.archive, records, 'sync');
    await insertRows(
      run.archive.db,
      syncFiles,
      settledFiles.map(file => ({
        ...file,
        isTombstone: file.record?.deleted ?? false,
      })),
    );

    const newItems = filterChanges(changes, 'item')
      .filter(({previous}) => previous === null)
      .map(({next}) => ({itemId: next.id}));
    await insertRows(run.archive.db, receivedItems, newItems);

    const changedIds = new Set(changes.map(({next}) => next.id));
    for (const {recordId, bucketPath} of settledFiles) {
      if (changedIds.has(recordId)) summary.changedBucketPaths.add(bucketPath);
    }
    summary.unreadFiles.push(...outcomes.filter(isUnread));
  }
  return summary;
}
