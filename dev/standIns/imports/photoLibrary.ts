/** A directory chosen in the browser is the library. Its directories are albums. */

import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import {
  useLibraryControls,
  usePermissionControls,
} from '@/dev/controls/systemControls';
import type {LibraryAsset, PhotoLibrary} from '@/services/capabilities/imports';
import type {PermissionName} from '@/services/capabilities/system';

import {downloadFile} from '../system/downloadFile';
import {chooseFiles, toIncomingFile} from './chooseFiles';

const PHOTO_NAME = /\.(jpe?g|hei[cf]|png|webp|avif|gif|tiff?)$/i;
const VIDEO_NAME = /\.(mov|mp4)$/i;

let entries: {albumId: string; asset: LibraryAsset}[] = [];

function assertPermission(name: PermissionName = 'photos'): void {
  if (usePermissionControls.getState()[name] !== 'granted') {
    throw new Error(`The ${name} permission is not granted`);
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

async function chooseLibrary() {
  const files = await chooseFiles({webkitdirectory: true});
  if (files.length === 0) return;
  entries = orderBy(files, 'lastModified', 'desc')
    .filter(({name}) => PHOTO_NAME.test(name) || VIDEO_NAME.test(name))
    .map(toEntry);
}

async function isAccessLimited() {
  return useLibraryControls.getState().access === 'limited';
}

export const photoLibrary: PhotoLibrary = {
  isAccessLimited,

  async listAlbums() {
    assertPermission();
    if (await isAccessLimited()) return [];
    await chooseLibrary();
    return Object.entries(groupBy(entries, 'albumId')).map(([id, group]) => ({
      id,
      title: id,
      assetCount: group.length,
    }));
  },

  async listAssets({albumId, limit}) {
    assertPermission();
    if (entries.length === 0) await chooseLibrary();
    return entries
      .filter(entry => albumId === undefined || entry.albumId === albumId)
      .slice(0, limit)
      .map(entry => entry.asset);
  },

  async getFile({assetId, name, createdAtMs}) {
    assertPermission();
    if (!entries.some(({asset}) => asset.assetId === assetId)) {
      throw new Error(`No asset has assetId ${assetId}`);
    }
    return {name, uri: assetId, modifiedAtMs: createdAtMs, isTemporary: false};
  },

  async saveFile(uri) {
    assertPermission('libraryWrite');
    await downloadFile(uri, 'application/octet-stream');
  },
};
