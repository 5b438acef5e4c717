import memoize from 'lodash/memoize';

import type {ImageFile} from '@/services/capabilities/media';

import {writeCacheFile} from '../storage/blobs';
import {createCanvas, drawFrame, type Optics, type Scene} from './frames';

/** The start-of-image marker and the JFIF segment that Chromium writes. */
const JPEG_HEADER_LENGTH = 20;

function encodeFrame(scene: Scene, optics: Optics): Promise<Blob> {
  const canvas = createCanvas(scene.photoSize);
  drawFrame(canvas, scene, optics);
  return new Promise((resolve, reject) => {
    const handleBlob = (blob: Blob | null) =>
      blob ? resolve(blob) : reject(new Error('toBlob returned null'));
    canvas.toBlob(handleBlob, 'image/jpeg', 0.92);
  });
}

// Encoding 12 MP is slow, and a still scene gives the same frame every time.
const encodeStillFrame = memoize(encodeFrame, (scene, optics) =>
  JSON.stringify([scene.element.currentSrc, scene.photoSize, optics]),
);

/** No two real shots have the same bytes, so neither do these. */
function insertUniqueComment(jpeg: Blob): Blob {
  const comment = crypto.randomUUID();
  return new Blob([
    jpeg.slice(0, JPEG_HEADER_LENGTH),
    Uint8Array.of(0xff, 0xfe, 0, comment.length + 2),
    comment,
    jpeg.slice(JPEG_HEADER_LENGTH),
  ]);
}

export async function takePhoto(
  scene: Scene,
  optics: Optics,
): Promise<ImageFile> {
  const isStill = scene.element instanceof HTMLImageElement;
  const jpeg = await (isStill ? encodeStillFrame : encodeFrame)(scene, optics);
  const uri = await writeCacheFile(insertUniqueComment(jpeg), 'jpg');
  return {uri, ...scene.photoSize};
}
