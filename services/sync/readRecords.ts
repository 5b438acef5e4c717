/** Reads new record files and merges them into the archive. */

import chunk from 'lodash/chunk';
import orderBy from 'lodash/orderBy';

import {mergeRecords} from '@/services/archive/mergeRecords';
import {insertRows} from '@/services/database/bulkSql';
import {syncFiles, type SyncFileState} from '@/services/database/schema/sync';
import {
  parseRecord,
  RECORD_VERSION,
  type ArchiveRecord,
} from '@/services/records/records';
import {getSupersededMs, hashText} from '@/services/records/recordText';

import type {RecordFile} from './scanBuckets';
import {getRecordPath} from './storePaths';
import {deferFileError, mapConcurrently, type SyncRun} from './syncRun';

const READ_BATCH_SIZE = 100;

type SettledFile = RecordFile & {state: SyncFileState; record?: ArchiveRecord};
export type UnreadFile = RecordFile & {state: 'downloading' | 'torn'};

type ReadSummary = {
  unreadFiles: UnreadFile[];
  /** The buckets that held a version later than this device's. */
  winningBucketPaths: Set<string>;
};

function isUnread(file: SettledFile | UnreadFile): file is UnreadFile {
  return file.state === 'downloading' || file.state === 'torn';
}

/** Null for a newer format, which may or may not fit this release's schema. */
function parseSupportedRecord(text: string): ArchiveRecord | null {
  try {
    const record = parseRecord(JSON.parse(text));
    return record.version > RECORD_VERSION ? null : record;
  } catch {
    return null;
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
  const record = parseSupportedRecord(text);
  return record?.id === file.recordId
    ? {...file, state: 'verified', record}
    : {...file, state: 'unsupported'};
}

/** Reads the newest files first, so that earlier versions need no reading. */
export async function readRecordFiles(
  run: SyncRun,
  files: RecordFile[],
): Promise<ReadSummary> {
  const summary: ReadSummary = {unreadFiles: [], winningBucketPaths: new Set()};
  const supersededMsById = new Map<string, number>();
  const isSuperseded = ({recordId, updatedAtMs}: RecordFile) =>
    updatedAtMs <= (supersededMsById.get(recordId) ?? -Infinity);
  let remainingCount = files.length;

  for (const batch of chunk(
    orderBy(files, 'updatedAtMs', 'desc'),
    READ_BATCH_SIZE,
  )) {
    run.onProgress?.({phase: 'receiving', remainingCount});
    remainingCount -= batch.length;
    const outcomes = await mapConcurrently(run, batch, async file =>
      isSuperseded(file)
        ? {...file, state: 'superseded' as const}
        : readRecordFile(run, file),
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

    const winners = new Set(changes.map(({next}) => next));
    for (const {record, bucketPath} of settledFiles) {
      if (!record) continue;
      if (winners.has(record)) summary.winningBucketPaths.add(bucketPath);
      if (!supersededMsById.has(record.id))
        supersededMsById.set(record.id, getSupersededMs(record));
    }
    summary.unreadFiles.push(...outcomes.filter(isUnread));
  }
  return summary;
}
