import type {ImageFile, RenderOptions} from '@/services/capabilities/media';

import {readBlob} from '../storage/blobs';
import {encodeJpeg} from './encodeJpeg';

export async function renderJpeg(
  uri: string,
  options: RenderOptions,
): Promise<ImageFile> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const {width, height} = bitmap;
  try {
    const crop = options.crop ?? {x: 0, y: 0, width, height};
    return await encodeJpeg(bitmap, {...options, crop});
  } finally {
    bitmap.close();
  }
}
