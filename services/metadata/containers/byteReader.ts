/** Random access to a file of any size through one small buffer. */

import type {ByteRange, FileStore} from '@/services/capabilities/storage';

const BUFFER_BYTES = 64 * 1024;

/** A corrupt length field cannot cause a larger allocation than this. */
export const MAX_READ_BYTES = 16 * 1024 * 1024;

const MAX_PART_COUNT = 200_000;

/** The bytes break the rules of their format. */
export class MalformedFileError extends Error {}

export type ByteReader = {
  size: number;
  /**
   * Exactly the bytes of `range`, or a `MalformedFileError`. The result may be
   * a view of the buffer, so copy it before changing it.
   */
  read(range: ByteRange): Promise<Uint8Array>;
};

/** A segment, chunk or box. `range` includes its header and any checksum. */
export type ContainerPart = {range: ByteRange; payload: ByteRange};

export function getRangeEnd({offset, length}: ByteRange): number {
  return offset + length;
}

/** `range` without its first `byteCount` bytes. */
export function skipBytes(range: ByteRange, byteCount: number): ByteRange {
  return {offset: range.offset + byteCount, length: range.length - byteCount};
}

export function assertInBounds({offset, length}: ByteRange, end: number): void {
  if (!(offset >= 0 && length >= 0 && offset + length <= end)) {
    throw new MalformedFileError(
      `Range at offset ${offset} with length ${length} exceeds end ${end}`,
    );
  }
}

/** Bounds the time and memory that a file of empty parts can take. */
export function assertPartCount(partCount: number): void {
  if (partCount > MAX_PART_COUNT) {
    throw new MalformedFileError(`partCount exceeds ${MAX_PART_COUNT}`);
  }
}

/** At most the first `maxLength` bytes of `range`. */
export function readPrefix(
  reader: ByteReader,
  {offset, length}: ByteRange,
  maxLength: number,
): Promise<Uint8Array> {
  return reader.read({offset, length: Math.min(length, maxLength)});
}

export async function openByteReader(
  files: Pick<FileStore, 'getInfo' | 'readBytes'>,
  uri: string,
): Promise<ByteReader> {
  const info = await files.getInfo(uri);
  if (!info) throw new Error(`No file exists at uri ${uri}`);
  let buffer: Uint8Array = new Uint8Array();
  let bufferOffset = 0;

  async function read(range: ByteRange, size: number) {
    const {offset, length} = range;
    assertInBounds(range, Math.min(size, offset + MAX_READ_BYTES));
    const start = offset - bufferOffset;
    if (start >= 0 && start + length <= buffer.length) {
      return buffer.subarray(start, start + length);
    }
    buffer = await files.readBytes(uri, {
      offset,
      length: Math.min(Math.max(length, BUFFER_BYTES), size - offset),
    });
    bufferOffset = offset;
    assertInBounds(range, offset + buffer.length);
    return buffer.subarray(0, length);
  }

  return {size: info.size, read: range => read(range, info.size)};
}
