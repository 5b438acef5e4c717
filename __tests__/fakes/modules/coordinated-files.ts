/** As on a phone, only iOS has the module. */

import fs from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

import {openPlainDirectory} from '@/dev/server/plainDirectory';

import {toPath} from '../../support/nodeFiles';

/** Files that are in the cloud and not on this device. */
export const placeholderPaths = new Set<string>();

function isReadable(uri) {
  if (placeholderPaths.has(toPath(uri)))
    throw new Error(`Reading the placeholder ${uri} would block`);
  return fs.existsSync(toPath(uri));
}

async function listEntries(uri) {
  const entries = await openPlainDirectory(toPath(uri)).listDirectory('');
  return entries.map(({size, ...entry}) =>
    entry.isDirectory ||
    placeholderPaths.has(path.join(toPath(uri), entry.name))
      ? entry
      : {...entry, size},
  );
}

export const coordinatedFiles = {
  listDirectory: listEntries,
  listKnownEntries: listEntries,
  async requestDownload(uri) {
    const wasPlaceholder = placeholderPaths.delete(toPath(uri));
    return !wasPlaceholder && fs.existsSync(toPath(uri));
  },
  readText: async uri =>
    isReadable(uri) ? fs.readFileSync(toPath(uri), 'utf8') : null,
  async writeText(uri, text) {
    fs.mkdirSync(path.dirname(toPath(uri)), {recursive: true});
    fs.writeFileSync(toPath(uri), text);
  },
  async copyFile(sourceUri, destinationUri) {
    if (!isReadable(sourceUri)) return false;
    fs.cpSync(toPath(sourceUri), toPath(destinationUri));
    return true;
  },
  removeFile: async uri => fs.rmSync(toPath(uri), {force: true}),
};

export default Platform.OS === 'ios' ? coordinatedFiles : null;
