/** The layout of the sync store. docs/sync.md describes it in full. */

import type {MediaFile} from '@/services/media/mediaFiles';
import {getMediaShard} from '@/services/media/mediaTracking';
import {NAME_HASH_LENGTH} from '@/services/records/recordText';

export const RECORDS_PATH = 'records';
export const MEDIA_PATH = 'media';
export const BUCKET_SIZE = 256;

// A provider names a conflict copy by adding text before or after ".json".
const RECORD_FILE_NAME = new RegExp(
  `^(\\d+)\\.([\\w-]+)\\.(-?\\d+)\\.([0-9a-f]{${NAME_HASH_LENGTH}}).*\\.json`,
);
const MARKER_FILE_NAME = /^(\d+)\.[0-9a-f]+\.removed$/;

export type RecordFileName = {
  sequenceNumber: number;
  recordId: string;
  updatedAtMs: number;
  hash: string;
};

export function formatRecordFileName({
  sequenceNumber,
  recordId,
  updatedAtMs,
  hash,
}: RecordFileName): string {
  return `${sequenceNumber}.${recordId}.${updatedAtMs}.${hash}.json`;
}

/** Null for any other file. */
export function parseRecordFileName(name: string): RecordFileName | null {
  const [, sequenceNumber, recordId, updatedAtMs, hash] =
    RECORD_FILE_NAME.exec(name) ?? [];
  if (recordId === undefined || hash === undefined) return null;
  return {
    sequenceNumber: Number(sequenceNumber),
    recordId,
    updatedAtMs: Number(updatedAtMs),
    hash,
  };
}

/** The empty file that keeps the number of a removed record file occupied. */
export function getMarkerName({
  name,
  hash,
}: {
  name: string;
  hash: string;
}): string {
  return `${Number.parseInt(name, 10)}.${hash}.removed`;
}

/** The numbers that the record files and markers among `entries` occupy. */
export function getUsedNumbers(entries: {name: string}[]): Set<number> {
  return new Set(
    entries
      .filter(
        ({name}) => RECORD_FILE_NAME.test(name) || MARKER_FILE_NAME.test(name),
      )
      .map(({name}) => Number.parseInt(name, 10)),
  );
}

export function getDevicePath(deviceId: string): string {
  return `${RECORDS_PATH}/${deviceId}`;
}

export function isDeviceBucket(bucketPath: string, deviceId: string): boolean {
  return bucketPath.startsWith(`${getDevicePath(deviceId)}/`);
}

export function getRecordPath(file: {
  bucketPath: string;
  name: string;
}): string {
  return `${file.bucketPath}/${file.name}`;
}

export function getShardPath(shard: string): string {
  return `${MEDIA_PATH}/${shard}`;
}

export function getMediaPath(file: MediaFile): string {
  return `${getShardPath(getMediaShard(file))}/${file.name}`;
}
