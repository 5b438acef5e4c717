import {Unzlib} from 'fflate';

import {MONTH_NAMES} from '@/utils/dates';

import {createByteCursor} from '../containers/byteCursor';
import {
  assertInBounds,
  MalformedFileError,
  readPrefix,
  type ByteReader,
} from '../containers/byteReader';
import {concatBytes, decodeUtf8, hasSignature} from '../containers/bytes';
import {listPngChunks, PNG_XMP_KEYWORD, type PngChunk} from '../containers/png';
import {
  parseOptionalBlock,
  parseTimestamp,
  type ContainerContents,
} from './fields';
import {MAX_XMP_BYTES} from './xmp';

/** The standard puts XMP in iTXt, and libvips puts it in the other two. */
const TEXT_CHUNK_TYPES = ['iTXt', 'tEXt', 'zTXt'];

const INFLATE_STEP_BYTES = 1024;

/** "Wed, 2 Nov 2016 08:15:00 +0100" */
const RFC_1123_DATE =
  /\b(\d\d?) (\w{3}) (\d{4}) ([\d:]{5,8})(?: (?![AP]M)(\S+))?$/;

/** Inflates in steps, so that a chunk of gigabytes stops at the XMP limit. */
function inflateText(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let length = 0;
  const stream = new Unzlib(part => {
    length += part.length;
    assertInBounds({offset: 0, length}, MAX_XMP_BYTES);
    parts.push(part);
  });
  for (let start = 0; start < bytes.length; start += INFLATE_STEP_BYTES) {
    const end = start + INFLATE_STEP_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return concatBytes(parts);
}

function parseTextChunk(type: string, payload: Uint8Array): Uint8Array {
  const cursor = createByteCursor(payload);
  cursor.readString(); // Keyword
  if (type === 'tEXt') return cursor.readBytes();
  if (type === 'zTXt') return inflateText(cursor.readBytes().subarray(1));
  const isCompressed = cursor.readUint(1) === 1;
  cursor.readUint(1); // Compression method
  cursor.readString(); // Language
  cursor.readString(); // Translated keyword
  return isCompressed ? inflateText(cursor.readBytes()) : cursor.readBytes();
}

async function readTextChunk(
  reader: ByteReader,
  chunks: PngChunk[],
  keyword: string,
) {
  for (const {type, payload} of chunks) {
    if (!TEXT_CHUNK_TYPES.includes(type)) continue;
    if (payload.length > MAX_XMP_BYTES) continue;
    if (
      hasSignature(await readPrefix(reader, payload, keyword.length), keyword)
    ) {
      const bytes = await reader.read(payload);
      return parseOptionalBlock(() => parseTextChunk(type, bytes));
    }
  }
  return undefined;
}

/** The standard suggests RFC 1123's form. Most tools write EXIF's or ISO's. */
function parseCreationTime(bytes: Uint8Array): string | undefined {
  const text = decodeUtf8(bytes).trim();
  const [, day, monthName = '', year, time, zone] =
    RFC_1123_DATE.exec(text) ?? [];
  if (!day) return parseTimestamp(text);
  const month = MONTH_NAMES.findIndex(name => name.startsWith(monthName)) + 1;
  const date = [year, month, day].map(part => String(part).padStart(2, '0'));
  return parseTimestamp(
    `${date.join('-')} ${time}`,
    zone?.replace(/GMT|UTC?/, 'Z'),
  );
}

export async function readPngContents(
  reader: ByteReader,
): Promise<ContainerContents> {
  const chunks = await listPngChunks(reader);
  if (chunks[0]?.type !== 'IHDR') {
    throw new MalformedFileError('PNG does not start with an IHDR chunk');
  }
  const header = createByteCursor(await reader.read(chunks[0].payload));
  const exifChunk = chunks.find(chunk => chunk.type === 'eXIf');
  const xmpPacket = await readTextChunk(reader, chunks, PNG_XMP_KEYWORD);
  const creationTime = await readTextChunk(reader, chunks, 'Creation Time');
  return {
    size: {width: header.readUint(4), height: header.readUint(4)},
    exifBlock: exifChunk && (await reader.read(exifChunk.payload)),
    xmpPackets: xmpPacket && [xmpPacket],
    pngCreatedAt: creationTime && parseCreationTime(creationTime),
  };
}
