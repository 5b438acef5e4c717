import type {ImageFile} from '@/services/capabilities/media';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';
import {NO_EDITS, type Adjustments} from './edits';
import {getOutputRect, isStraightened} from './geometry';
import {readImageSize} from './readImageSize';
import {createRenderPlan, DEVELOPED_QUALITY} from './renderPlan';

// Skia has no HEIC codec, and holds the source and the result in memory.
const SKIA_SOURCE_OPTIONS = {maxEdge: 4096, quality: 0.98};

/**
 * `source` must be an upright JPEG of at most 4096 pixels a side, in sRGB: on a
 * phone, Skia's surface neither converts a colour profile nor writes one.
 */
export async function renderWithSkia(
  {archive, device}: Services<'renderPicture'>,
  source: ImageFile,
  adjustments: Adjustments,
): Promise<ImageFile> {
  const plan = createRenderPlan(source, adjustments);
  const jpeg = await archive.files.readBytes(source.uri);
  const uri = createTemporaryUri(archive, '.jpg');
  await archive.files.write(uri, await device.renderPicture(jpeg, plan));
  return {uri, width: plan.width, height: plan.height};
}

/** Renders any still that the system decodes, at full size, to a cache file. */
export async function renderAdjustments(
  services: Services<'images' | 'renderPicture'>,
  originalUri: string,
  adjustments: Adjustments,
): Promise<ImageFile> {
  const {files} = services.archive;
  const {images} = services.device;
  const edits = adjustments.edits ?? NO_EDITS;

  // Cropping and rotating bypass Skia, and so keep the full size.
  if (adjustments.look === null && !isStraightened(edits)) {
    const crop = getOutputRect(await readImageSize(files, originalUri), edits);
    const options = {
      rotation: edits.rotation,
      crop,
      quality: DEVELOPED_QUALITY,
    };
    return enqueueDecode(() => images.renderJpeg(originalUri, options));
  }

  return enqueueDecode(async () => {
    const source = await images.renderJpeg(originalUri, SKIA_SOURCE_OPTIONS);
    try {
      return await renderWithSkia(services, source, adjustments);
    } finally {
      await files.remove(source.uri);
    }
  });
}
