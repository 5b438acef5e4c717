import {storeDerivedFile} from '@/services/archive/mediaFiles';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';

// The short edge of a 4:3 image then fills a three-column cell at 3×.
const THUMBNAIL_OPTIONS = {maxEdge: 560, quality: 0.78};

/** Renders and stores a thumbnail of a still image, and returns its name. */
export async function createThumbnail(
  {archive, device}: Services<'images'>,
  itemId: string,
  imageUri: string,
): Promise<string> {
  const {uri} = await enqueueDecode(() =>
    device.images.renderJpeg(imageUri, THUMBNAIL_OPTIONS),
  );
  return storeDerivedFile(archive.files, 'thumbnails', itemId, uri);
}
