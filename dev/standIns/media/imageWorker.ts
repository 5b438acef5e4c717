/** Decodes and resizes off the page's thread, as the phone's modules do. */

import type {RenderOptions} from '@/services/capabilities/media';

import {decodeHeic, type HeifDecoder} from './decodeHeic';
import {createCanvasContext, drawJpeg, type JpegBlob} from './drawJpeg';

export type RenderRequest = {
  blob: Blob;
  /** Set for a HEIC, whose pixels libheif returns unconverted. */
  heicColorSpace: PredefinedColorSpace | null;
  /** The EXIF orientation that the decoder leaves unapplied. */
  orientation: number;
  options: RenderOptions;
};
export type RenderResponse = JpegBlob | {error: string};

declare function importScripts(url: string): void;
declare function libheif(): {HeifDecoder: new () => HeifDecoder};

const ORIENTATION_DEGREES = [0, 0, 180, 180, 270, 90, 90, 270];
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

let heifDecoder: HeifDecoder | undefined;

async function createHeicBitmap(
  blob: Blob,
  colorSpace: PredefinedColorSpace,
): Promise<ImageBitmap> {
  if (!heifDecoder) {
    importScripts(`${location.origin}/__dev/vendor/libheif-bundle.js`);
    heifDecoder = new (libheif().HeifDecoder)();
  }
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const {data, width, height} = await decodeHeic(heifDecoder, bytes);
  return createImageBitmap(new ImageData(data, width, height, {colorSpace}));
}

/** Mirrors first. Closes `bitmap` unless it is returned. */
function rotateBitmap(
  bitmap: ImageBitmap,
  degrees = 0,
  isMirrored = false,
): ImageBitmap {
  if (degrees === 0 && !isMirrored) return bitmap;
  const {width, height} = bitmap;
  const size =
    degrees % 180 === 0 ? {width, height} : {width: height, height: width};
  const context = createCanvasContext(size);
  context.translate(size.width / 2, size.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  if (isMirrored) context.scale(-1, 1);
  context.drawImage(bitmap, -width / 2, -height / 2);
  bitmap.close();
  return context.canvas.transferToImageBitmap();
}

async function renderBlob(request: RenderRequest) {
  const {blob, heicColorSpace, orientation, options} = request;
  const decoded = await (heicColorSpace
    ? createHeicBitmap(blob, heicColorSpace)
    : createImageBitmap(blob));
  const upright = rotateBitmap(
    decoded,
    ORIENTATION_DEGREES[orientation - 1],
    MIRRORED_ORIENTATIONS.includes(orientation),
  );
  const bitmap = rotateBitmap(upright, options.rotation);
  const {width, height} = bitmap;
  try {
    const crop = options.crop ?? {x: 0, y: 0, width, height};
    return await drawJpeg(bitmap, {...options, crop});
  } finally {
    bitmap.close();
  }
}

addEventListener('message', ({data}: MessageEvent<RenderRequest>) => {
  renderBlob(data).then(
    jpeg => postMessage(jpeg),
    (error: unknown) => postMessage({error: String(error)}),
  );
});
