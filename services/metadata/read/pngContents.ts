import {unzlibSync} from 'fflate';

import {createByteCursor} from '../containers/byteCursor';
import {
  MalformedFileError,
  readPrefix,
  type ByteReader,
} from '../containers/byteReader';
import {hasSignature} from '../containers/bytes';
import {listPngChunks, PNG_XMP_KEYWORD, type PngChunk} from '../containers/png';
import type {ContainerContents} from './fields';
import {MAX_XMP_BYTES} from './xmp';

/** The standard puts XMP in iTXt, and libvips puts it in the other two. */
const TEXT_CHUNK_TYPES = ['iTXt', 'tEXt', 'zTXt'];

function inflateText(bytes: Uint8Array): Uint8Array {
  try {
    // A fixed output buffer bounds the memory that a crafted chunk can take.
    return unzlibSync(bytes, {out: new Uint8Array(MAX_XMP_BYTES)});
  } catch (cause) {
    throw new MalformedFileError('PNG text chunk is not zlib data', {cause});
  }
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

async function readXmpPackets(reader: ByteReader, chunks: PngChunk[]) {
  for (const {type, payload} of chunks) {
    if (!TEXT_CHUNK_TYPES.includes(type)) continue;
    if (payload.length > MAX_XMP_BYTES) continue;
    const keyword = await readPrefix(reader, payload, PNG_XMP_KEYWORD.length);
    if (hasSignature(keyword, PNG_XMP_KEYWORD)) {
      return [parseTextChunk(type, await reader.read(payload))];
    }
  }
  return [];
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
  return {
    size: {width: header.readUint(4), height: header.readUint(4)},
    exifBlock: exifChunk && (await reader.read(exifChunk.payload)),
    xmpPackets: await readXmpPackets(reader, chunks),
  };
}
