import type {
  ImageFile,
  Rect,
  RenderOptions,
} from '@/services/capabilities/media';
import {limitSize} from '@/utils/imageSize';

import {writeCacheFile} from '../storage/blobs';

/** Draws `crop` of `source` on white and saves it as a cache file. */
export async function encodeJpeg(
  source: CanvasImageSource,
  {crop, maxEdge, quality}: RenderOptions & {crop: Rect},
): Promise<ImageFile> {
  const {width, height} = limitSize(crop, maxEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context)
    throw new Error(`No 2D context for a ${width}×${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    source,
    crop.x,
    crop.y,
    crop.width,
    crop.height,
    0,
    0,
    width,
    height,
  );
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {uri: await writeCacheFile(blob, 'jpg'), width, height};
}
