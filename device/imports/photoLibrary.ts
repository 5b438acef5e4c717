import {copyAsync} from 'expo-file-system/legacy';
import {
  Album,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
} from 'expo-media-library';
// `Album.getAll` has no counts, and on iOS it omits the albums inside folders.
import {getAlbumsAsync} from 'expo-media-library/legacy';
import {Platform} from 'react-native';

import type {LibraryAsset, PhotoLibrary} from '@/services/capabilities/imports';
import {getExtension} from '@/utils/uri';

import {createCacheUri} from '../storage/createCacheUri';
import {withDiskFullCode} from '../storage/diskFullCode';
import {files} from '../storage/files';
import {MEDIA_TYPES} from '../system/permissions';

// On Android, a picture without an EXIF date has no creation time.
const SORT_KEY =
  Platform.OS === 'android'
    ? AssetField.MODIFICATION_TIME
    : AssetField.CREATION_TIME;

async function isAccessLimited(): Promise<boolean> {
  const {accessPrivileges} = await getPermissionsAsync(false, MEDIA_TYPES);
  return accessPrivileges === 'limited';
}

async function copyToCache({assetId, name}: LibraryAsset): Promise<string> {
  const uri = createCacheUri(getExtension(name));
  try {
    await withDiskFullCode(() => copyAsync({from: assetId, to: uri}));
    return uri;
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
}

export const photoLibrary: PhotoLibrary = {
  isAccessLimited,

  async listAlbums() {
    if (Platform.OS === 'ios' && (await isAccessLimited())) return [];
    const albums = await getAlbumsAsync({includeSmartAlbums: true});
    return albums
      .filter(album => album.assetCount > 0)
      .map(({id, title, assetCount}) => ({id, title, assetCount}));
  },

  async listAssets({albumId, limit}) {
    let query = new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .orderBy({key: SORT_KEY, ascending: false});
    if (albumId !== undefined) query = query.album(new Album(albumId));
    if (limit !== undefined) query = query.limit(limit);
    const assets = await query.exeForMetadata();
    return assets.map(asset => ({
      assetId: asset.id,
      name: asset.filename ?? asset.id,
      kind: asset.mediaType === MediaType.VIDEO ? 'video' : 'photo',
      createdAtMs: asset.creationTime ?? asset.modificationTime ?? undefined,
    }));
  },

  async getFile(asset) {
    const {assetId, name, kind, createdAtMs} = asset;
    // iOS withdraws access to a video's own file before JavaScript has its URI.
    const isTemporary = Platform.OS === 'ios' && kind === 'video';
    const uri = isTemporary
      ? await copyToCache(asset)
      : await new Asset(assetId).getUri();
    return {name, uri, modifiedAtMs: createdAtMs, isTemporary};
  },

  // The legacy `saveToLibraryAsync` re-encodes on iOS, which drops metadata.
  async saveFile(uri) {
    await Asset.create(uri);
  },
};
