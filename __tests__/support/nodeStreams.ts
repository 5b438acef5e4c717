import fs from 'node:fs';
import {promisify} from 'node:util';
import {crc32} from 'node:zlib';

import type {FileStreams} from '@/services/capabilities/exports';

import {toPath} from './nodeFiles';

const CHUNK_BYTES = 1024 * 1024;

// Every write is off the thread, as the native module's are. A synchronous one
// would wait for the other writes to the same file.
const read = promisify(fs.read);
const write = promisify(fs.write);

const freeBuffers: Buffer[] = [];

async function* readChunks(uri: string, {offset, length}) {
  const input = fs.openSync(toPath(uri), 'r');
  const buffer = freeBuffers.pop() ?? Buffer.allocUnsafe(CHUNK_BYTES);
  try {
    for (let start = 0; start < length; start += CHUNK_BYTES) {
      const byteCount = Math.min(CHUNK_BYTES, length - start);
      const {bytesRead} = await read(
        input,
        buffer,
        0,
        byteCount,
        offset + start,
      );
      if (bytesRead < byteCount) {
        throw new Error(`The file ends before offset ${offset + length}`);
      }
      yield buffer.subarray(0, byteCount);
    }
  } finally {
    freeBuffers.push(buffer);
    fs.closeSync(input);
  }
}

/** `FileStreams` on real files, in chunks of the native module's size. */
export const nodeStreams: FileStreams = {
  async writePlan(uri, position, {sourceUri, parts}) {
    const {O_WRONLY, O_CREAT} = fs.constants;
    const output = fs.openSync(toPath(uri), O_WRONLY | O_CREAT);
    try {
      let end = position;
      for (const part of parts) {
        const chunks = 'buffer' in part ? [part] : readChunks(sourceUri, part);
        for await (const chunk of chunks) {
          await write(output, chunk, 0, chunk.length, end);
          end += chunk.length;
        }
      }
    } finally {
      fs.closeSync(output);
    }
  },

  async computeCrc32(uri, range) {
    let checksum = 0;
    for await (const chunk of readChunks(uri, range)) {
      checksum = crc32(chunk, checksum);
    }
    return checksum;
  },
};
