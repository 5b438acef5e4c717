import {Directory, File, FileMode, Paths} from 'expo-file-system';
// The legacy calls run off the JS thread; their replacements are synchronous.
import {deleteAsync, readDirectoryAsync} from 'expo-file-system/legacy';
import trimEnd from 'lodash/trimEnd';

import FileStreams from '@/modules/file-streams';
import type {FileStore} from '@/services/capabilities/storage';

import {withDiskFullCode} from './diskFullCode';

export const files: FileStore = {
  documentUri: trimEnd(Paths.document.uri, '/'),
  cacheUri: trimEnd(Paths.cache.uri, '/'),

  async getInfo(uri) {
    const file = new File(uri);
    if (!file.exists) return null;
    return {size: file.size, modifiedAtMs: file.lastModified ?? Date.now()};
  },

  createDirectory: uri =>
    withDiskFullCode(() =>
      new Directory(uri).create({intermediates: true, idempotent: true}),
    ),

  async readBytes(uri, range) {
    if (!range) return new File(uri).bytes();
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },

  write: (uri, content) =>
    withDiskFullCode(() => {
      const file = new File(uri);
      file.create({overwrite: true});
      file.write(content);
    }),

  listNames: uri => readDirectoryAsync(uri),
  readBase64: async uri => new File(uri).base64(),
  // On Android, `File.copy` makes an empty file from a provider's pipe.
  copy: (sourceUri, destinationUri) =>
    FileStreams.copyFile(sourceUri, destinationUri),
  move: (sourceUri, destinationUri) =>
    withDiskFullCode(() =>
      new File(sourceUri).move(new File(destinationUri), {overwrite: true}),
    ),
  remove: uri => deleteAsync(uri, {idempotent: true}),
  computeHash: uri => FileStreams.computeSha256(uri),
  // expo-file-system's readings are too high on Android and cached on iOS.
  getFreeBytes: () => FileStreams.getFreeBytes(),
};
