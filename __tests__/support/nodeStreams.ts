import {constants} from 'node:fs';
import fs from 'node:fs/promises';
import {crc32} from 'node:zlib';

import type {FileStreams} from '@/services/capabilities/exports';

import {toPath} from './nodeFiles';

const CHUNK_BYTES = 1024 * 1024;

async function* readChunks(uri: string, {offset, length}) {
  const input = await fs.open(toPath(uri));
  try {
    const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, length));
    for (let start = 0; start < length; start += CHUNK_BYTES) {
      const byteCount = Math.min(CHUNK_BYTES, length - start);
      const {bytesRead} = await input.read(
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
    await input.close();
  }
}

/** `FileStreams` on real files, in chunks of the native module's size. */
export const nodeStreams: FileStreams = {
  async writePlan(uri, position, {sourceUri, parts}) {
    const flags = constants.O_WRONLY | constants.O_CREAT;
    const output = await fs.open(toPath(uri), flags);
    try {
      let end = position;
      for (const part of parts) {
        const chunks = 'offset' in part ? readChunks(sourceUri, part) : [part];
        for await (const chunk of chunks) {
          await output.write(chunk, 0, chunk.length, end);
          end += chunk.length;
        }
      }
    } finally {
      await output.close();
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
