/** The canonical text of a record. */

import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import stringify from 'safe-stable-stringify';

import type {ArchiveRecord} from './records';

/** How many hex digits of its SHA-256 a file has in its name. */
export const NAME_HASH_LENGTH = 16;

/** JSON with sorted keys: equal records give equal text on every device. */
export function serializeRecord({
  unknownType,
  ...record
}: ArchiveRecord): string {
  return stringify({
    ...record,
    record: unknownType ?? record.record,
  } as object);
}

export function hashText(text: string): string {
  return bytesToHex(sha256(text)).slice(0, NAME_HASH_LENGTH);
}

export function hashRecord(record: ArchiveRecord): string {
  return hashText(serializeRecord(record));
}
