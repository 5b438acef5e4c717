import {readAlbums} from './expo-media-library';

export async function getAlbumsAsync() {
  const albums = await readAlbums();
  return albums.map(({id, assets}) => ({
    id,
    title: id,
    assetCount: assets.length,
  }));
}
