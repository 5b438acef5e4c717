import type {
  ImageFile,
  ImageProcessor,
  Size,
} from '@/services/capabilities/media';
import {storeDerivedFile} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';
import {readImageSize} from './readImageSize';

// The short edge of a 4:3 image then fills a three-column cell at 3×.
const THUMBNAIL_EDGE = 560;
/** Beyond this ratio the long edge grows, so that the short edge stays sharp. */
const MAX_ORDINARY_RATIO = 3 / 2;
const MAX_THUMBNAIL_EDGE = 6144;
const THUMBNAIL_QUALITY = 0.78;

/** The long edge of the thumbnail of an image of `size`. */
export function getThumbnailEdge({width, height}: Size): number {
  const longEdge = Math.max(width, height);
  const ratio = longEdge / Math.min(width, height);
  const edge = Math.round(
    THUMBNAIL_EDGE * Math.max(1, ratio / MAX_ORDINARY_RATIO),
  );
  return Math.min(edge, longEdge, MAX_THUMBNAIL_EDGE);
}

/** Renders a thumbnail of a still image to a cache file. */
export function renderThumbnail(
  images: ImageProcessor,
  imageUri: string,
  size: Size,
): Promise<ImageFile> {
  const options = {maxEdge: getThumbnailEdge(size), quality: THUMBNAIL_QUALITY};
  return enqueueDecode(() => images.renderJpeg(imageUri, options));
}

/** Renders and stores a thumbnail of a still image, and returns its name. */
export async function createThumbnail(
  {archive, device}: Services<'images'>,
  itemId: string,
  imageUri: string,
): Promise<string> {
  const size = await readImageSize(archive.files, imageUri);
  const {uri} = await renderThumbnail(device.images, imageUri, size);
  return storeDerivedFile(archive.files, 'thumbnails', itemId, uri);
}
