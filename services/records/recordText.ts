/** The canonical text of a record, and the order of its versions. */

import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import stringify from 'safe-stable-stringify';

import {NAME_HASH_LENGTH} from '@/services/media/mediaFiles';

import type {ArchiveRecord} from './records';

// Background work adds 1 ms a step, so a longer gap is an edit in its own right.
const MAX_BACKGROUND_OFFSET_MS = 1000;

/** JSON with sorted keys: equal records give equal text on every device. */
export function serializeRecord(record: ArchiveRecord): string {
  return stringify(record);
}

export function hashText(text: string): string {
  return bytesToHex(sha256(text)).slice(0, NAME_HASH_LENGTH);
}

export function hashRecord(record: ArchiveRecord): string {
  return hashText(serializeRecord(record));
}

/** `updatedAt` without the milliseconds that background work has added. */
function getEditMs({updatedAt, basedOn}: ArchiveRecord): number {
  const updatedAtMs = Date.parse(updatedAt);
  const lastEditMs = Math.max(
    updatedAtMs - MAX_BACKGROUND_OFFSET_MS,
    ...Object.values(basedOn).map(Date.parse),
  );
  return Math.min(lastEditMs, updatedAtMs);
}

function isPurgedItem(record: ArchiveRecord): boolean {
  return record.record === 'item' && record.deleted;
}

function compareHashes(a: string, b: string): number {
  if (a === b) return 0;
  return a > b ? 1 : -1;
}

/**
 * Positive when `a` wins. The latest `updatedAt` wins and ties go by hash,
 * except that background work beats neither a user edit nor a purge. The order
 * is total, so devices agree whatever order the versions arrive in.
 */
export function compareVersions(a: ArchiveRecord, b: ArchiveRecord): number {
  return (
    getEditMs(a) - getEditMs(b) ||
    Number(isPurgedItem(a)) - Number(isPurgedItem(b)) ||
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
    compareHashes(hashRecord(a), hashRecord(b))
  );
}

/** `record` beats every version whose `updatedAt` is at most this. */
export function getSupersededMs(record: ArchiveRecord): number {
  return Math.min(getEditMs(record), Date.parse(record.updatedAt) - 1);
}
