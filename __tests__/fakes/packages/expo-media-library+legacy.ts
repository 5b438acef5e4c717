import {Platform} from 'react-native';

import {library, readAlbums} from './expo-media-library';

export async function getAlbumsAsync() {
  if (Platform.OS === 'ios' && library.isAccessLimited) {
    throw new Error('MEDIA_LIBRARY permission is required');
  }
  const albums = await readAlbums();
  return albums.map(({id, assets}) => ({
    id,
    title: id,
    assetCount: assets.length,
  }));
}
