import trimEnd from 'lodash/trimEnd';

import type {CoordinatedFilesModule} from '@/modules/coordinated-files';
import type {ICloudDriveModule} from '@/modules/icloud-drive';
import {
  SyncPausedError,
  type StoreStatus,
  type SyncProvider,
  type SyncStore,
} from '@/services/capabilities/sync';
import {UserFacingError} from '@/utils/errors';
import {joinUri} from '@/utils/uri';

async function getContainerUri(drive: ICloudDriveModule): Promise<string> {
  const uri = await drive.getContainerUri();
  if (uri === null) throw new SyncPausedError('signedOut');
  return trimEnd(uri, '/');
}

/** The Files app shows only the container's Documents directory. */
function getDocumentUri(containerUri: string, path: string): string {
  return joinUri(containerUri, 'Documents', ...path.split('/'));
}

async function getUploadStatus(
  drive: ICloudDriveModule,
  paths: string[],
): Promise<StoreStatus> {
  const containerUri = await getContainerUri(drive);
  const states = await drive.getUploadStates(
    paths.map(path => getDocumentUri(containerUri, path)),
  );
  const pendingPaths = paths.filter(
    (_, index) => states[index] !== 'uploaded' && states[index] !== 'absent',
  );
  if (states.includes('quotaExceeded'))
    return {pauseReason: 'full', pendingPaths};
  return {
    pauseReason: states.includes('serverUnavailable') ? 'offline' : null,
    pendingPaths,
  };
}

function openStore(
  drive: ICloudDriveModule,
  files: CoordinatedFilesModule,
  identityToken: string,
): SyncStore {
  const resolveUri = async (path: string) =>
    getDocumentUri(await getContainerUri(drive), path);

  return {
    // The archive must never be copied into an account that signs in later.
    getStatus: async paths =>
      (await drive.isCurrentIdentity(identityToken))
        ? getUploadStatus(drive, paths)
        : {pauseReason: 'signedOut', pendingPaths: paths},

    async listDirectory(path) {
      const entries = await files.listKnownEntries(await resolveUri(path));
      return entries.map(entry => ({...entry, size: entry.size ?? null}));
    },

    // Reading a file that is not downloaded would block with no timeout.
    async getRecord(path) {
      const uri = await resolveUri(path);
      return (await files.requestDownload(uri)) ? files.readText(uri) : null;
    },

    async getFile(path, destinationUri) {
      const uri = await resolveUri(path);
      const isDownloaded = await files.requestDownload(uri);
      return isDownloaded && files.copyFile(uri, destinationUri);
    },

    putRecord: async (path, text) =>
      files.writeText(await resolveUri(path), text),

    async putFile(path, sourceUri) {
      const isCopied = await files.copyFile(sourceUri, await resolveUri(path));
      if (!isCopied)
        throw new Error(`No file exists at sourceUri ${sourceUri}`);
    },

    evictFile: async path => files.evictFile(await resolveUri(path)),
    removeFile: async path => files.removeFile(await resolveUri(path)),
  };
}

export function createICloudProvider(
  drive: ICloudDriveModule,
  files: CoordinatedFilesModule,
): SyncProvider {
  return {
    kind: 'icloud',
    async chooseLocation() {
      const identityToken = await drive.getIdentityToken();
      if (identityToken === null) {
        throw new UserFacingError(
          'Sign in to iCloud and turn on iCloud Drive for Spolia in the Settings app, then try again.',
        );
      }
      return {id: identityToken, name: 'iCloud Drive'};
    },
    openStore: location => openStore(drive, files, location.id),
  };
}
