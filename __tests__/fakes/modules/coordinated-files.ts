/** As on a phone, only iOS has the module. */

import fs from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

import {listEntries} from '../../support/listEntries';
import {toPath, toUri} from '../../support/nodeFiles';
import {takeChosenDirectory} from '../pickerState';

/** Files that are in the cloud and not on this device. */
export const placeholderPaths = new Set<string>();

function isReadable(uri) {
  if (placeholderPaths.has(toPath(uri)))
    throw new Error(`Reading the placeholder ${uri} would block`);
  return fs.existsSync(toPath(uri));
}

async function listKnownEntries(uri) {
  return listEntries(toPath(uri)).map(entry =>
    placeholderPaths.has(path.join(toPath(uri), entry.name))
      ? {name: entry.name, isDirectory: false}
      : entry,
  );
}

/** The current path of each picked directory, by key. */
export const bookmarkedPaths = new Map<string, string>();

export const coordinatedFiles = {
  async pickDirectory() {
    const directory = takeChosenDirectory();
    if (!directory) return null;
    const uri = `${toUri(directory)}/`;
    bookmarkedPaths.set(uri, directory);
    return {uri, name: path.basename(directory)};
  },
  async resolveBookmark(key) {
    const directory = bookmarkedPaths.get(key) ?? '';
    return fs.existsSync(directory) ? `${toUri(directory)}/` : null;
  },
  listDirectory: listKnownEntries,
  listKnownEntries,
  async requestDownload(uri) {
    const wasPlaceholder = placeholderPaths.delete(toPath(uri));
    return !wasPlaceholder && fs.existsSync(toPath(uri));
  },
  async evictFile(uri) {
    placeholderPaths.add(toPath(uri));
    return true;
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
