import {Directory} from 'expo-file-system';
import get from 'lodash/get';
import trimEnd from 'lodash/trimEnd';

import type {CoordinatedFilesModule} from '@/modules/coordinated-files';
import type {ExternalFiles} from '@/services/capabilities/exports';
import {joinUri} from '@/utils/uri';

const CANCELLED_CODE = 'ERR_FILE_PICKING_CANCELLED';

function resolveUri(rootUri: string, path: string) {
  return joinUri(rootUri, ...path.split('/'));
}

export function createIosExternalFiles(
  files: CoordinatedFilesModule,
): ExternalFiles {
  return {
    // The picker opens the directory's security scope and leaves it open.
    async pickDirectory() {
      try {
        const {uri, name} = await Directory.pickDirectoryAsync();
        return {uri: trimEnd(uri, '/'), name};
      } catch (error) {
        if (get(error, 'code') === CANCELLED_CODE) return null;
        throw error;
      }
    },

    async listDirectory(rootUri, path) {
      const entries = await files.listDirectory(resolveUri(rootUri, path));
      return entries.map(entry => ({...entry, size: entry.size ?? null}));
    },

    readFile: (rootUri, path, destinationUri) =>
      files.copyFile(resolveUri(rootUri, path), destinationUri),

    async writeFile(rootUri, path, sourceUri) {
      if (!(await files.copyFile(sourceUri, resolveUri(rootUri, path)))) {
        throw new Error(`No file exists at sourceUri ${sourceUri}`);
      }
    },
  };
}
