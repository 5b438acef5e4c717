import {updateItems} from '@/services/archive/items';
import {removeUnreferencedMedia} from '@/services/media/mediaCleanup';
import {
  getDisplayFile,
  getMediaUri,
  type MediaFile,
} from '@/services/media/mediaFiles';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {getLongEdge} from '@/utils/renderScale';

import {readImageSize} from './readImageSize';
import {createThumbnail, getThumbnailEdge} from './thumbnail';

/** Decoders round sizes differently, and a near miss looks the same. */
const MIN_EDGE_SHARE = 0.9;

/** Renders `thumbnail` of the photo `item` again if it is too small for a cell. */
export async function enlargeThumbnail(
  services: Services<'images'>,
  item: Item,
  thumbnail: MediaFile,
): Promise<void> {
  const {archive} = services;
  const {files} = archive;
  const pictureUri = getMediaUri(files, getDisplayFile(item));
  const expectedEdge = getThumbnailEdge(await readImageSize(files, pictureUri));
  const size = await readImageSize(files, getMediaUri(files, thumbnail));
  if (getLongEdge(size) >= expectedEdge * MIN_EDGE_SHARE) return;

  const thumbName = await createThumbnail(services, item.id, pictureUri);
  await updateItems(
    archive,
    [item.id],
    current => (current.thumbName === thumbnail.name ? {thumbName} : {}),
    'background',
  );
  await removeUnreferencedMedia(archive, [
    thumbnail,
    {...thumbnail, name: thumbName},
  ]);
}
