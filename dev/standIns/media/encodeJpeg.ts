import type {ImageFile} from '@/services/capabilities/media';

import {writeCacheFile} from '../storage/blobs';
import {drawJpeg, type DrawOptions, type JpegBlob} from './drawJpeg';

export async function saveJpeg({blob, ...size}: JpegBlob): Promise<ImageFile> {
  return {...size, uri: await writeCacheFile(blob, 'jpg')};
}

/** Draws `crop` of `source` on white and saves it as a cache file. */
export async function encodeJpeg(
  source: CanvasImageSource,
  options: DrawOptions,
): Promise<ImageFile> {
  return saveJpeg(await drawJpeg(source, options));
}
