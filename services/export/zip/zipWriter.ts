/**
 * Writes a ZIP file of stored entries. A ZIP library would pass every byte
 * through JavaScript; here JavaScript writes only the headers around each plan.
 */

import type {BytePlan, FileStreams} from '@/services/capabilities/exports';
import {concatBytes} from '@/services/metadata/containers/bytes';
import {
  encodeUints,
  encodeUtf8,
  getTotalLength,
} from '@/services/metadata/write/encoding';
import {UserFacingError} from '@/utils/errors';

import {planBytes, writePlan} from '../writePlan';
import {
  CENTRAL_HEADER,
  DOS_EPOCH_YEAR,
  END_RECORD,
  FLAG_UTF8_NAME,
  LOCAL_HEADER,
  METHOD_STORED,
} from './zipFormat';

const MAX_ZIP_BYTES = 2_000_000_000;
const MAX_ENTRY_COUNT = 0xfffe;
const VERSION = 20;
// Info-ZIP converts the names of an archive made on DOS, even UTF-8 ones.
const MADE_ON_UNIX = 0x0300;
const REGULAR_FILE_MODE = 0o100644;

export function assertFitsInZip(byteCount: number, entryCount: number): void {
  if (byteCount > MAX_ZIP_BYTES || entryCount > MAX_ENTRY_COUNT) {
    throw new UserFacingError(
      'A ZIP holds up to 2 GB and 65,000 files. Choose Folder instead.',
    );
  }
}

function encodeLittleEndian(width: number, ...values: number[]) {
  return encodeUints(width, values.reverse()).reverse();
}

function encodeDosTime(date: Date) {
  const year = Math.max(0, date.getFullYear() - DOS_EPOCH_YEAR);
  return encodeLittleEndian(
    2,
    (date.getHours() << 11) | (date.getMinutes() << 5),
    (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate(),
  );
}

type Entry = {path: string; offset: number; length: number; crc32: number};

function encodeHeaders({path, offset, length, crc32}: Entry, date: Date) {
  const name = encodeUtf8(path);
  const sharedFields = concatBytes([
    encodeLittleEndian(2, VERSION, FLAG_UTF8_NAME, METHOD_STORED),
    encodeDosTime(date),
    encodeLittleEndian(4, crc32, length, length),
    encodeLittleEndian(2, name.length, 0),
  ]);
  return {
    local: concatBytes([
      encodeLittleEndian(4, LOCAL_HEADER.signature),
      sharedFields,
      name,
    ]),
    central: concatBytes([
      encodeLittleEndian(4, CENTRAL_HEADER.signature),
      encodeLittleEndian(2, MADE_ON_UNIX | VERSION),
      sharedFields,
      // Comment length, disk number, internal and DOS attributes, Unix mode.
      encodeLittleEndian(2, 0, 0, 0, 0, REGULAR_FILE_MODE),
      encodeLittleEndian(4, offset),
      name,
    ]),
  };
}

export function createZipWriter(
  streams: FileStreams,
  uri: string,
  {modifiedAt, signal}: {modifiedAt: Date; signal?: AbortSignal},
) {
  const centralHeaders: Uint8Array[] = [];
  let entryCount = 0;
  let end = 0;

  return {
    /** Calls may overlap, since each reserves its range before it writes. */
    async addEntry(path: string, plan: BytePlan): Promise<void> {
      const offset = end;
      const position = offset + LOCAL_HEADER.length + encodeUtf8(path).length;
      const length = getTotalLength(plan.parts);
      const entryIndex = entryCount;
      entryCount += 1;
      end = position + length;
      assertFitsInZip(end, entryCount);
      // The header holds the checksum of the data, so it is written second.
      await writePlan(streams, uri, plan, {position, signal});
      const crc32 = await streams.computeCrc32(uri, {offset: position, length});
      const headers = encodeHeaders({path, offset, length, crc32}, modifiedAt);
      await streams.writePlan(uri, offset, planBytes(headers.local));
      centralHeaders[entryIndex] = headers.central;
    },

    async finish(): Promise<void> {
      const directory = concatBytes([
        ...centralHeaders,
        encodeLittleEndian(4, END_RECORD.signature),
        encodeLittleEndian(2, 0, 0, entryCount, entryCount),
        encodeLittleEndian(4, getTotalLength(centralHeaders), end),
        encodeLittleEndian(2, 0),
      ]);
      await streams.writePlan(uri, end, planBytes(directory));
    },
  };
}
