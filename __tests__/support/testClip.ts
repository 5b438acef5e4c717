import {randomUUID} from 'node:crypto';

import type {FileStore} from '@/services/capabilities/storage';

const TIMESCALE = 600;

/** A cache file with just enough of a movie header to state its duration. */
export async function createTestClip(files: FileStore, durationSec = 3) {
  const header = Buffer.alloc(28);
  header.writeUInt32BE(header.length, 0);
  header.write('mvhd', 4);
  header.writeUInt32BE(TIMESCALE, 20);
  header.writeUInt32BE(durationSec * TIMESCALE, 24);
  const uri = `${files.cacheUri}/${randomUUID()}.mov`;
  await files.write(uri, header);
  return uri;
}
