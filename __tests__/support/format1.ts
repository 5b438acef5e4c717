/** What release 1.0.0 stored on two devices, in their sync folder and in an export. */

import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {unzipSync} from 'fflate';

import {openPlainDirectory} from '@/dev/server/plainDirectory';

import {toPath} from './nodeFiles';
import {createTemporaryDirectory} from './temporaryDirectory';

const ENTRIES = unzipSync(
  readFileSync(path.join(__dirname, '../fixtures/format-1.zip')),
);

/** `name` is phone, tablet, sync or export. */
export function extractFormat1(
  name: string,
  directory = createTemporaryDirectory(),
) {
  for (const [entryPath, bytes] of Object.entries(ENTRIES)) {
    if (!entryPath.startsWith(`${name}/`)) continue;
    const filePath = path.join(directory, entryPath.slice(name.length));
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, bytes);
  }
  return directory;
}

export function readFormat1Record(id: string) {
  const entryPath = Object.keys(ENTRIES).find(
    name => name.startsWith('sync/records/') && name.includes(`.${id}.`),
  );
  return JSON.parse(Buffer.from(ENTRIES[entryPath]).toString());
}

export function openDirectoryStore(rootDirectory: string) {
  const {listDirectory, readFile, writeFile, removeEntry} =
    openPlainDirectory(rootDirectory);
  return {
    getStatus: async () => ({pauseReason: null, pendingPaths: []}),
    listDirectory,
    putRecord: writeFile,
    putFile: (filePath, uri) => writeFile(filePath, readFileSync(toPath(uri))),
    getRecord: async filePath => (await readFile(filePath))?.toString() ?? null,
    async getFile(filePath, uri) {
      const bytes = await readFile(filePath);
      if (bytes) writeFileSync(toPath(uri), bytes);
      return bytes !== null;
    },
    removeFile: removeEntry,
  };
}
