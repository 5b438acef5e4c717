import {createHash} from 'node:crypto';
import {
  closeSync,
  createReadStream,
  fstatSync,
  mkdirSync,
  openSync,
  readSync,
  statSync,
} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

import type {FileStore} from '@/services/capabilities/storage';

export const toPath = (uri: string) => fileURLToPath(uri);
export const toUri = (filePath: string) => pathToFileURL(filePath).href;

/** A `FileStore` on real files, with its two directories in `rootDirectory`. */
export function createNodeFiles(rootDirectory: string): FileStore {
  function createRoot(name: string) {
    mkdirSync(path.join(rootDirectory, name), {recursive: true});
    return toUri(path.join(rootDirectory, name));
  }

  return {
    documentUri: createRoot('documents'),
    cacheUri: createRoot('cache'),
    async getInfo(uri) {
      const stats = statSync(toPath(uri), {throwIfNoEntry: false});
      return stats?.isFile()
        ? {size: stats.size, modifiedAtMs: stats.mtimeMs}
        : null;
    },
    listNames: uri => fs.readdir(toPath(uri)),
    async createDirectory(uri) {
      await fs.mkdir(toPath(uri), {recursive: true});
    },
    // Synchronous inside, as a ranged read is on a phone.
    async readBytes(uri, {offset, length} = {offset: 0, length: Infinity}) {
      const descriptor = openSync(toPath(uri), 'r');
      try {
        const {size} = fstatSync(descriptor);
        const bytes = new Uint8Array(
          Math.max(0, Math.min(length, size - offset)),
        );
        readSync(descriptor, bytes, 0, bytes.length, offset);
        return bytes;
      } finally {
        closeSync(descriptor);
      }
    },
    readBase64: uri => fs.readFile(toPath(uri), 'base64'),
    write: (uri, content) => fs.writeFile(toPath(uri), content),
    copy: (source, destination) =>
      fs.copyFile(toPath(source), toPath(destination)),
    move: (source, destination) =>
      fs.rename(toPath(source), toPath(destination)),
    remove: uri => fs.rm(toPath(uri), {recursive: true, force: true}),
    async computeHash(uri) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(toPath(uri)))
        hash.update(chunk);
      return hash.digest('hex');
    },
    async getFreeBytes() {
      const {bavail, bsize} = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
