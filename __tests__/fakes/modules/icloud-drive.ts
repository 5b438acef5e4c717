/** The container is a real directory. As on a phone, only iOS has the module. */

import fs from 'node:fs/promises';

import {Platform} from 'react-native';

import {openPlainDirectory} from '@/dev/server/plainDirectory';

import {toPath} from '../../support/nodeFiles';
import {createTemporaryDirectory} from '../../support/temporaryDirectory';

function createAccount() {
  return {
    identityToken: 'first-account',
    containerDirectory: createTemporaryDirectory(),
    /** Files that are in iCloud and not on this device. */
    placeholderPaths: new Set<string>(),
    uploadState: 'uploaded',
  };
}

export const icloudAccount = createAccount();

export function resetICloudAccount() {
  Object.assign(icloudAccount, createAccount());
}

function openContainer() {
  if (icloudAccount.identityToken === null) {
    throw Object.assign(new Error('No ubiquity container'), {
      code: 'ERR_ICLOUD_UNAVAILABLE',
    });
  }
  return openPlainDirectory(icloudAccount.containerDirectory);
}

async function getDownloadState(path) {
  if ((await openContainer().readFile(path)) === null) return 'missing';
  return icloudAccount.placeholderPaths.has(path)
    ? 'notDownloaded'
    : 'downloaded';
}

async function readContent(path) {
  const state = await getDownloadState(path);
  if (state !== 'downloaded') throw new Error(`Cannot read ${path}: ${state}`);
  return openContainer().readFile(path);
}

export const icloudDrive = {
  getIdentityToken: async () => icloudAccount.identityToken,
  isCurrentIdentity: async token => token === icloudAccount.identityToken,
  async listDirectory(path) {
    const entries = await openContainer().listDirectory(path);
    return entries.map(({size, ...entry}) =>
      icloudAccount.placeholderPaths.has(`${path}/${entry.name}`)
        ? entry
        : {...entry, size},
    );
  },
  getDownloadState,
  async startDownload(path) {
    icloudAccount.placeholderPaths.delete(path);
  },
  getUploadStates: paths =>
    Promise.all(
      paths.map(async path =>
        (await getDownloadState(path)) === 'missing'
          ? 'missing'
          : icloudAccount.uploadState,
      ),
    ),
  readText: async path => (await readContent(path)).toString(),
  copyFromContainer: async (path, destinationUri) =>
    fs.writeFile(toPath(destinationUri), await readContent(path), {flag: 'wx'}),
  writeText: async (path, text) => openContainer().writeFile(path, text),
  copyToContainer: async (path, sourceUri) =>
    openContainer().writeFile(path, await fs.readFile(toPath(sourceUri))),
  removeFile: async path => openContainer().removeEntry(path),
};

export default Platform.OS === 'ios' ? icloudDrive : null;
