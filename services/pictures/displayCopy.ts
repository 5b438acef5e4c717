import {MAX_DISPLAY_EDGE} from '@/constants/limits';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import type {Services} from '@/services/services';

const RENDER_OPTIONS = {maxEdge: MAX_DISPLAY_EDGE, quality: 0.9};

/** Renders a temporary JPEG of a still that the image view cannot decode. */
export async function createDisplayCopy(
  {archive, device}: Services<'images'>,
  sourceUri: string,
): Promise<string> {
  const {uri} = await enqueueDecode(() =>
    device.images.renderJpeg(sourceUri, RENDER_OPTIONS),
  );
  const copyUri = createTemporaryUri(archive, '.jpg');
  await archive.files.move(uri, copyUri);
  return copyUri;
}
