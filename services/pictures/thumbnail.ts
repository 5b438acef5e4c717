import type {ImageFile, ImageProcessor} from '@/services/capabilities/media';
import {storeDerivedFile} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';

// The short edge of a 4:3 image then fills a three-column cell at 3×.
const THUMBNAIL_OPTIONS = {maxEdge: 560, quality: 0.78};

/** Renders a thumbnail of a still image to a cache file. */
export function renderThumbnail(
  images: ImageProcessor,
  imageUri: string,
): Promise<ImageFile> {
  return enqueueDecode(() => images.renderJpeg(imageUri, THUMBNAIL_OPTIONS));
}

/** Renders and stores a thumbnail of a still image, and returns its name. */
export async function createThumbnail(
  {archive, device}: Services<'images'>,
  itemId: string,
  imageUri: string,
): Promise<string> {
  const {uri} = await renderThumbnail(device.images, imageUri);
  return storeDerivedFile(archive.files, 'thumbnails', itemId, uri);
}
