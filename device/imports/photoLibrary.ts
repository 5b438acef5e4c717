import {Album, Asset, AssetField, MediaType, Query} from 'expo-media-library';
// `Album.getAll` has no counts, and on iOS it omits the albums inside folders.
import {getAlbumsAsync} from 'expo-media-library/legacy';

import type {PhotoLibrary} from '@/services/capabilities/imports';

export const photoLibrary: PhotoLibrary = {
  async listAlbums() {
    const albums = await getAlbumsAsync({includeSmartAlbums: true});
    return albums
      .filter(album => album.assetCount > 0)
      .map(({id, title, assetCount}) => ({id, title, assetCount}));
  },

  async listAssets({albumId, limit}) {
    let query = new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .orderBy({key: AssetField.CREATION_TIME, ascending: false});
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

  getFileUri: async assetId => new Asset(assetId).getUri(),
};
