/** As on a phone, only iOS has the module. */

import {cpSync, existsSync} from 'node:fs';

import {Platform} from 'react-native';

import {openPlainDirectory} from '@/dev/server/plainDirectory';

import {toPath} from '../../support/nodeFiles';

const coordinatedFiles = {
  async listDirectory(uri) {
    const entries = await openPlainDirectory(toPath(uri)).listDirectory('');
    return entries.map(({size, ...entry}) =>
      entry.isDirectory ? entry : {...entry, size},
    );
  },
  async copyFile(sourceUri, destinationUri) {
    if (!existsSync(toPath(sourceUri))) return false;
    cpSync(toPath(sourceUri), toPath(destinationUri));
    return true;
  },
};

export default Platform.OS === 'ios' ? coordinatedFiles : null;
