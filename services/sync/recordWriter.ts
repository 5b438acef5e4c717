/** Writes record files into this device's buckets, leaving no gaps. */

import range from 'lodash/range';

import {insertRows} from '@/services/database/bulkSql';
import {pendingUploads, syncFiles} from '@/services/database/schema/sync';
import type {ArchiveRecord} from '@/services/records/records';

import {openBuckets, type KnownFile} from './scanBuckets';
import {
  formatRecordFileName,
  getDevicePath,
  getRecordPath,
  getUsedNumbers,
} from './storePaths';
import {mapConcurrently, type SyncRun} from './syncRun';

export type SerializedRecord = {
  record: ArchiveRecord;
  text: string;
  hash: string;
};

type Bucket = {index: number; path: string; freeNumbers: number[]};

async function readBucket(run: SyncRun, index: number): Promise<Bucket> {
  const path = `${getDevicePath(run.archive.deviceId)}/${index}`;
  const usedNumbers = getUsedNumbers(await run.store.listDirectory(path));
  const freeNumbers = range(
    index * run.bucketSize,
    (index + 1) * run.bucketSize,
  ).filter(sequenceNumber => !usedNumbers.has(sequenceNumber));
  return {index, path, freeNumbers};
}

/** Asks the store, since a counter would be stale in a restored database. */
async function readLastBucket(run: SyncRun): Promise<Bucket> {
  const entries = await run.store.listDirectory(
    getDevicePath(run.archive.deviceId),
  );
  const indexes = entries
    .filter(({name}) => /^\d+$/.test(name))
    .map(({name}) => Number(name));
  return readBucket(run, Math.max(0, ...indexes));
}

function describeFile(
  bucketPath: string,
  sequenceNumber: number,
  {record, text, hash}: SerializedRecord,
): KnownFile {
  const updatedAtMs = Date.parse(record.updatedAt);
  return {
    bucketPath,
    name: formatRecordFileName({
      sequenceNumber,
      recordId: record.id,
      updatedAtMs,
      hash,
    }),
    size: new TextEncoder().encode(text).length,
    recordId: record.id,
    hash,
    state: 'verified',
    isTombstone: record.deleted,
  };
}

/** Writes as many of `records` as `bucket` has room for, and returns the rest. */
async function fillBucket(
  run: SyncRun,
  bucket: Bucket,
  records: SerializedRecord[],
) {
  const writes = bucket.freeNumbers
    .splice(0, records.length)
    .flatMap((sequenceNumber, index) => {
      const record = records[index];
      return record
        ? {
            text: record.text,
            file: describeFile(bucket.path, sequenceNumber, record),
          }
        : [];
    });
  const writtenFiles: KnownFile[] = [];
  try {
    await mapConcurrently(run, writes, async ({file, text}) => {
      await run.store.putRecord(getRecordPath(file), text);
      writtenFiles.push(file);
    });
  } finally {
    await run.archive.runTransaction(async tx => {
      await openBuckets(tx, [bucket.path]);
      await insertRows(tx, syncFiles, writtenFiles);
      await insertRows(
        tx,
        pendingUploads,
        writtenFiles.map(file => ({
          path: getRecordPath(file),
          recordId: file.recordId,
          isMedia: false,
        })),
      );
    });
  }
  return records.slice(writes.length);
}

export function createRecordWriter(run: SyncRun) {
  let bucket: Bucket | undefined;
  return async function writeRecords(
    records: SerializedRecord[],
  ): Promise<void> {
    let remainingRecords = records;
    while (remainingRecords.length > 0) {
      bucket ??= await readLastBucket(run);
      if (bucket.freeNumbers.length === 0) {
        bucket = await readBucket(run, bucket.index + 1);
      }
      remainingRecords = await fillBucket(run, bucket, remainingRecords);
    }
  };
}
