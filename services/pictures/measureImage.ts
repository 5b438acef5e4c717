import type {Size} from '@/services/capabilities/media';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';

/** The upright size of a still, as the system decodes it. */
export async function measureImage(
  {archive, device}: Services<'images'>,
  imageUri: string,
): Promise<Size> {
  const {uri, width, height} = await enqueueDecode(() =>
    device.images.renderJpeg(imageUri, {quality: 0.1}),
  );
  await archive.files.remove(uri);
  return {width, height};
}
