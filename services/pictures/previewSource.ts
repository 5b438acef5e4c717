import type {ImageFile} from '@/services/capabilities/media';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';
import {readSourceGeometry, type SourceGeometry} from './readImageSize';

// Small enough for Skia to keep up with a slider.
const PREVIEW_OPTIONS = {maxEdge: 1024, quality: 0.92};

export type PreviewSource = ImageFile & SourceGeometry;

/** A small upright copy of a still, which Adjust renders its previews from. */
export async function createPreviewSource(
  {archive, device}: Services<'images'>,
  originalUri: string,
): Promise<PreviewSource> {
  const {focalLength} = await readSourceGeometry(archive.files, originalUri);
  const image = await enqueueDecode(() =>
    device.images.renderJpeg(originalUri, PREVIEW_OPTIONS),
  );
  const uri = createTemporaryUri(archive, '.jpg');
  await archive.files.move(image.uri, uri);
  return {uri, width: image.width, height: image.height, focalLength};
}
