/** A directory chosen in the browser is the library. Its directories are albums. */

import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import {usePermissionControls} from '@/dev/controls/systemControls';
import type {LibraryAsset, PhotoLibrary} from '@/services/capabilities/imports';

import {chooseFiles, toIncomingFile} from './chooseFiles';

const PHOTO_NAME = /\.(jpe?g|hei[cf]|png|webp|avif|gif|tiff?)$/i;
const VIDEO_NAME = /\.(mov|mp4)$/i;

let entries: {albumId: string; asset: LibraryAsset}[] = [];

function assertPermission(): void {
  if (usePermissionControls.getState().photos !== 'granted') {
    throw new Error('The photos permission is not granted');
  }
}

function toEntry(file: File) {
  const asset: LibraryAsset = {
    assetId: toIncomingFile(file).uri,
    name: file.name,
    kind: VIDEO_NAME.test(file.name) ? 'video' : 'photo',
    createdAtMs: file.lastModified,
  };
  return {albumId: file.webkitRelativePath.split('/').at(-2) ?? '', asset};
}

export const photoLibrary: PhotoLibrary = {
  async listAlbums() {
    assertPermission();
    const files = await chooseFiles({webkitdirectory: true});
    if (files.length > 0) {
      entries = orderBy(files, 'lastModified', 'desc')
        .filter(({name}) => PHOTO_NAME.test(name) || VIDEO_NAME.test(name))
        .map(toEntry);
    }
    return Object.entries(groupBy(entries, 'albumId')).map(([id, group]) => ({
      id,
      title: id,
      assetCount: group.length,
    }));
  },

  async listAssets({albumId, limit}) {
    assertPermission();
    return entries
      .filter(entry => albumId === undefined || entry.albumId === albumId)
      .slice(0, limit)
      .map(entry => entry.asset);
  },

  async getFileUri(assetId) {
    assertPermission();
    if (entries.some(({asset}) => asset.assetId === assetId)) return assetId;
    throw new Error(`No asset has assetId ${assetId}`);
  },
};
