import type {ICloudDriveModule} from '@/modules/icloud-drive';
import type {
  StoreStatus,
  SyncProvider,
  SyncStore,
} from '@/services/capabilities/sync';
import {UserFacingError} from '@/utils/errors';

import {rethrowNativeError} from './nativeErrors';

async function getUploadStatus(
  drive: ICloudDriveModule,
  paths: string[],
): Promise<StoreStatus> {
  const states = await drive.getUploadStates(paths).catch(rethrowNativeError);
  const pendingPaths = paths.filter(
    (_, index) => states[index] !== 'uploaded' && states[index] !== 'missing',
  );
  if (states.includes('quotaExceeded'))
    return {pauseReason: 'full', pendingPaths};
  return {
    pauseReason: states.includes('serverUnavailable') ? 'offline' : null,
    pendingPaths,
  };
}

function openStore(drive: ICloudDriveModule, identityToken: string): SyncStore {
  // Reading a file that is not downloaded would block with no timeout.
  async function requestDownload(path: string) {
    const state = await drive.getDownloadState(path).catch(rethrowNativeError);
    if (state === 'notDownloaded') await drive.startDownload(path);
    return state === 'downloaded';
  }

  return {
    // The archive must never be copied into an account that signs in later.
    getStatus: async paths =>
      (await drive.isCurrentIdentity(identityToken))
        ? getUploadStatus(drive, paths)
        : {pauseReason: 'signedOut', pendingPaths: paths},

    async listDirectory(path) {
      const entries = await drive.listDirectory(path).catch(rethrowNativeError);
      return entries.map(entry => ({...entry, size: entry.size ?? null}));
    },

    getRecord: async path =>
      (await requestDownload(path)) ? drive.readText(path) : null,

    async getFile(path, destinationUri) {
      const isDownloaded = await requestDownload(path);
      if (isDownloaded) await drive.copyFromContainer(path, destinationUri);
      return isDownloaded;
    },

    putRecord: (path, text) =>
      drive.writeText(path, text).catch(rethrowNativeError),
    putFile: (path, sourceUri) =>
      drive.copyToContainer(path, sourceUri).catch(rethrowNativeError),
    removeFile: path => drive.removeFile(path).catch(rethrowNativeError),
  };
}

export function createICloudProvider(drive: ICloudDriveModule): SyncProvider {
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
    openStore: location => openStore(drive, location.id),
  };
}
