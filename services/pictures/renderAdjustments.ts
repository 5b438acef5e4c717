import {createTemporaryUri} from '@/services/archive/mediaFiles';
import type {ImageFile} from '@/services/capabilities/media';
import type {Services} from '@/services/services';

import {enqueueDecode} from './decodeQueue';
import {NO_EDITS, type Adjustments} from './edits';
import {getOutputRect} from './geometry';
import {createRenderPlan, DEVELOPED_QUALITY} from './renderPlan';

const MAX_SKIA_EDGE = 4096;
const INTERMEDIATE_QUALITY = 0.98;

/** `source` must be an upright JPEG of at most `MAX_SKIA_EDGE` pixels a side. */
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
export function renderAdjustments(
  services: Services<'images' | 'renderPicture'>,
  originalUri: string,
  adjustments: Adjustments,
): Promise<ImageFile> {
  const {archive, device} = services;
  const edits = adjustments.edits ?? NO_EDITS;
  // A plain crop bypasses Skia, which would drop the colour profile.
  const needsSkia =
    adjustments.look !== null ||
    edits.perspective !== 0 ||
    edits.rotation !== 0;

  return enqueueDecode(async () => {
    const upright = await device.images.renderJpeg(originalUri, {
      maxEdge: needsSkia ? MAX_SKIA_EDGE : undefined,
      quality: INTERMEDIATE_QUALITY,
    });
    try {
      if (needsSkia)
        return await renderWithSkia(services, upright, adjustments);
      return await device.images.renderJpeg(upright.uri, {
        crop: getOutputRect(upright, edits),
        quality: DEVELOPED_QUALITY,
      });
    } finally {
      await archive.files.remove(upright.uri);
    }
  });
}
