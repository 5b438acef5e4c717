import type {Size} from '@/services/capabilities/media';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';
import {readImageSize} from './readImageSize';

/** Android refuses to draw a bitmap over 100 MB, such as 48 MP. */
const MAX_DISPLAY_PIXEL_COUNT = 4096 * 3072;
/** The largest texture on many phones. */
const MAX_DISPLAY_EDGE = 8192;
const DISPLAY_QUALITY = 0.9;

/** The long edge to decode at. Area limits it, so a long screenshot stays legible. */
export function getDisplayEdge({width, height}: Size): number {
  const ratio =
    Math.max(width, height, 1) / Math.max(Math.min(width, height), 1);
  return Math.min(
    Math.round(Math.sqrt(MAX_DISPLAY_PIXEL_COUNT * ratio)),
    MAX_DISPLAY_EDGE,
  );
}

/** Renders a temporary JPEG of a still that the image view cannot decode. */
export async function createDisplayCopy(
  {archive, device}: Services<'images'>,
  sourceUri: string,
): Promise<string> {
  const maxEdge = getDisplayEdge(await readImageSize(archive.files, sourceUri));
  const {uri} = await enqueueDecode(() =>
    device.images.renderJpeg(sourceUri, {maxEdge, quality: DISPLAY_QUALITY}),
  );
  const copyUri = createTemporaryUri(archive, '.jpg');
  await archive.files.move(uri, copyUri);
  return copyUri;
}
