import type {Size} from '@/services/capabilities/media';
import type {ByteRange} from '@/services/capabilities/storage';

import {
  assertInBounds,
  assertPartCount,
  getRangeEnd,
  type ByteReader,
} from '../containers/byteReader';
import {decodeSignature, toDataView} from '../containers/bytes';
import type {ContainerContents} from './fields';

const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_BYTES = 8;
const LOW_14_BITS = 0x3fff;

async function readChunk(reader: ByteReader, offset: number) {
  const header = await reader.read({offset, length: CHUNK_HEADER_BYTES});
  const payload = {
    offset: offset + CHUNK_HEADER_BYTES,
    length: toDataView(header).getUint32(4, true),
  };
  assertInBounds(payload, reader.size);
  return {type: decodeSignature(header, 0, 4), payload};
}

/** The extended, lossless and lossy headers each pack the size differently. */
async function readCanvasSize(reader: ByteReader): Promise<Size> {
  const {type, payload} = await readChunk(reader, FIRST_CHUNK_OFFSET);
  async function readUint32(fieldOffset: number) {
    const range = {offset: payload.offset + fieldOffset, length: 4};
    return toDataView(await reader.read(range)).getUint32(0, true);
  }
  if (type === 'VP8X') {
    return {
      width: ((await readUint32(3)) >>> 8) + 1,
      height: ((await readUint32(6)) >>> 8) + 1,
    };
  }
  if (type === 'VP8L') {
    const bits = await readUint32(1);
    return {
      width: (bits & LOW_14_BITS) + 1,
      height: ((bits >>> 14) & LOW_14_BITS) + 1,
    };
  }
  const bits = await readUint32(6);
  return {width: bits & LOW_14_BITS, height: (bits >>> 16) & LOW_14_BITS};
}

export async function readWebpContents(
  reader: ByteReader,
): Promise<ContainerContents> {
  const size = await readCanvasSize(reader);
  const end = getRangeEnd((await readChunk(reader, 0)).payload);
  const payloads = new Map<string, ByteRange>();
  let offset = FIRST_CHUNK_OFFSET;
  for (let count = 1; offset + CHUNK_HEADER_BYTES <= end; count += 1) {
    assertPartCount(count);
    const {type, payload} = await readChunk(reader, offset);
    payloads.set(type, payload);
    // Chunks are padded to an even length.
    offset = getRangeEnd(payload) + (payload.length % 2);
  }
  const exifRange = payloads.get('EXIF');
  const xmpRange = payloads.get('XMP ');
  return {
    size,
    exifBlock: exifRange && (await reader.read(exifRange)),
    xmpPackets: xmpRange && [await reader.read(xmpRange)],
  };
}
