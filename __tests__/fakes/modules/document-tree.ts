/** Each tree is a real directory. As on a phone, only Android has the module. */

import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import {Platform} from 'react-native';

import {openPlainDirectory} from '@/dev/server/plainDirectory';

import {listEntries} from '../../support/listEntries';
import {toPath} from '../../support/nodeFiles';
import {createCodedError} from '../phoneState';
import {takeChosenDirectory} from '../pickerState';

const TREE_URI_PREFIX = 'content://com.android.externalstorage.documents/tree/';

export function getTreeDirectory(treeUri: string) {
  return decodeURIComponent(treeUri.slice(TREE_URI_PREFIX.length));
}

function createTree(directory: string) {
  return {
    uri: TREE_URI_PREFIX + encodeURIComponent(directory),
    name: path.basename(directory),
  };
}

const openTree = treeUri => openPlainDirectory(getTreeDirectory(treeUri));

export const documentTree = {
  pickTree: jest.fn(async () => {
    const directory = takeChosenDirectory();
    return directory && createTree(directory);
  }),
  refreshTree: jest.fn(async treeUri => existsSync(getTreeDirectory(treeUri))),
  listDirectory: jest.fn(async (treeUri, entryPath) => {
    const rootDirectory = getTreeDirectory(treeUri);
    if (!existsSync(rootDirectory)) {
      throw createCodedError('ERR_PROVIDER_UNAVAILABLE');
    }
    return listEntries(path.join(rootDirectory, entryPath));
  }),
  readText: jest.fn(async (treeUri, entryPath) => {
    const content = await openTree(treeUri).readFile(entryPath);
    return content?.toString() ?? null;
  }),
  copyFromTree: jest.fn(async (treeUri, entryPath, destinationUri) => {
    const content = await openTree(treeUri).readFile(entryPath);
    if (content) await fs.writeFile(toPath(destinationUri), content);
    return content !== null;
  }),
  writeText: jest.fn((treeUri, entryPath, text) =>
    openTree(treeUri).writeFile(entryPath, text),
  ),
  copyToTree: jest.fn(async (treeUri, entryPath, sourceUri) =>
    openTree(treeUri).writeFile(
      entryPath,
      await fs.readFile(toPath(sourceUri)),
    ),
  ),
  removeEntry: jest.fn((treeUri, entryPath) =>
    openTree(treeUri).removeEntry(entryPath),
  ),
};

export default Platform.OS === 'android' ? documentTree : null;
