/** The container is a real directory. As on a phone, only iOS has the module. */

import {existsSync} from 'node:fs';

import {Platform} from 'react-native';

import {toPath, toUri} from '../../support/nodeFiles';
import {createTemporaryDirectory} from '../../support/temporaryDirectory';

function createAccount() {
  return {
    identityToken: 'first-account',
    containerDirectory: createTemporaryDirectory(),
    uploadState: 'uploaded',
  };
}

export const icloudAccount = createAccount();

export function resetICloudAccount() {
  Object.assign(icloudAccount, createAccount());
}

export const icloudDrive = {
  getIdentityToken: async () => icloudAccount.identityToken,
  isCurrentIdentity: async token => token === icloudAccount.identityToken,
  getContainerUri: async () =>
    icloudAccount.identityToken === null
      ? null
      : `${toUri(icloudAccount.containerDirectory)}/`,
  getUploadStates: async uris =>
    uris.map(uri =>
      existsSync(toPath(uri)) ? icloudAccount.uploadState : 'absent',
    ),
};

export default Platform.OS === 'ios' ? icloudDrive : null;
