/** Lists a ZIP file from its central directory, without reading its entries. */

import type {ByteRange, FileStore} from '@/services/capabilities/storage';
import {toDataView} from '@/services/metadata/containers/bytes';

import {
  CENTRAL_HEADER,
  END_RECORD,
  FLAG_ENCRYPTED,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './zipFormat';
import {decodeDosTime, decodeEntryName} from './zipText';

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 128 * 1024 * 1024;
const ZIP64_EXTRA_ID = 1;
const UNICODE_PATH_EXTRA_ID = 0x7075;
const ZIP64_MARKER = 0xffffffff;

export type ZipEntry = {
  path: string;
  method: number;
  isEncrypted: boolean;
  crc32: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
  /** Undefined where the writer had no date. */
  modifiedAtMs?: number;
};

export class ZipFormatError extends Error {}

/** Rejects unless the file has all of `range`. */
export async function readZipRange(
  files: FileStore,
  uri: string,
  range: ByteRange,
): Promise<DataView> {
  const bytes = await files.readBytes(uri, range);
  if (bytes.length < range.length) {
    throw new ZipFormatError(`The file ends in the record at ${range.offset}`);
  }
  return toDataView(bytes);
}

function getUint64(view: DataView, offset: number) {
  const highWord = view.getUint32(offset + 4, true);
  return highWord * 2 ** 32 + view.getUint32(offset, true);
}

async function locateDirectory(files: FileStore, uri: string) {
  const size = (await files.getInfo(uri))?.size ?? 0;
  const length = Math.min(
    size,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH,
  );
  const tail = await readZipRange(files, uri, {offset: size - length, length});
  let end = length - END_RECORD.length;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD.signature) {
    end -= 1;
  }
  if (end < 0) throw new ZipFormatError('The file has no end record');

  const locator = end - ZIP64_LOCATOR.length;
  if (
    locator < 0 ||
    tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature
  ) {
    return {
      length: tail.getUint32(end + 12, true),
      offset: tail.getUint32(end + 16, true),
    };
  }
  const record = await readZipRange(files, uri, {
    offset: getUint64(tail, locator + 8),
    length: ZIP64_END_RECORD.length,
  });
  return {length: getUint64(record, 40), offset: getUint64(record, 48)};
}

/** The data of the extra field `id`. Empty if `extraFields` lacks it. */
function findExtraField(extraFields: Uint8Array, id: number): Uint8Array {
  const view = toDataView(extraFields);
  for (let start = 0; start + 4 <= extraFields.length;) {
    const end = start + 4 + view.getUint16(start + 2, true);
    if (view.getUint16(start, true) === id)
      return extraFields.subarray(start + 4, end);
    start = end;
  }
  return new Uint8Array();
}

/** Yields the 64-bit values that replace a header's overflowed fields. */
function* readZip64Values(extraFields: Uint8Array) {
  const view = toDataView(findExtraField(extraFields, ZIP64_EXTRA_ID));
  for (let offset = 0; offset + 8 <= view.byteLength; offset += 8) {
    yield getUint64(view, offset);
  }
  throw new ZipFormatError('The extra fields lack a ZIP64 value');
}

/** Windows archivers add the UTF-8 name to one in the system's code page. */
function readPath(name: Uint8Array, extraFields: Uint8Array): string {
  // The name follows a version byte and a checksum.
  const unicodeName = findExtraField(
    extraFields,
    UNICODE_PATH_EXTRA_ID,
  ).subarray(5);
  return decodeEntryName(unicodeName.length > 0 ? unicodeName : name);
}

function parseDirectory(view: DataView, maxCount: number): ZipEntry[] {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const entries: ZipEntry[] = [];
  for (let start = 0; start < bytes.length && entries.length < maxCount;) {
    if (view.getUint32(start, true) !== CENTRAL_HEADER.signature) {
      throw new ZipFormatError(`No central header at offset ${start}`);
    }
    const nameStart = start + CENTRAL_HEADER.length;
    const nameEnd = nameStart + view.getUint16(start + 28, true);
    const extraEnd = nameEnd + view.getUint16(start + 30, true);
    const extraFields = bytes.subarray(nameEnd, extraEnd);
    const zip64Values = readZip64Values(extraFields);
    const readSize = (offset: number) => {
      const value = view.getUint32(offset, true);
      return value === ZIP64_MARKER ? Number(zip64Values.next().value) : value;
    };
    entries.push({
      path: readPath(bytes.subarray(nameStart, nameEnd), extraFields),
      modifiedAtMs: decodeDosTime(view.getUint32(start + 12, true)),
      isEncrypted: (view.getUint16(start + 8, true) & FLAG_ENCRYPTED) !== 0,
      method: view.getUint16(start + 10, true),
      crc32: view.getUint32(start + 16, true),
      // ZIP64 stores these three in this order.
      size: readSize(start + 24),
      compressedSize: readSize(start + 20),
      headerOffset: readSize(start + 42),
    });
    start = extraEnd + view.getUint16(start + 32, true);
  }
  return entries;
}

/** At most the first `maxCount` entries. */
export async function listZipEntries(
  files: FileStore,
  uri: string,
  maxCount = Infinity,
): Promise<ZipEntry[]> {
  const range = await locateDirectory(files, uri);
  if (range.length > MAX_DIRECTORY_BYTES) {
    throw new ZipFormatError(`The central directory has ${range.length} bytes`);
  }
  const view = await readZipRange(files, uri, range);
  try {
    return parseDirectory(view, maxCount);
  } catch (cause) {
    throw new ZipFormatError('The central directory is malformed', {cause});
  }
}
