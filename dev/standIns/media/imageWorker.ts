/** Decodes and resizes off the page's thread, as the phone's modules do. */

import type {RenderOptions, RgbaImage} from '@/services/capabilities/media';
import {getLongEdge, getRenderScale} from '@/utils/renderScale';

import {decodeHeic, type HeifDecoder} from './decodeHeic';
import {
  createCanvasContext,
  drawJpeg,
  drawOnWhite,
  type JpegBlob,
} from './drawJpeg';

export type RenderOutput =
  {kind: 'jpeg'; options: RenderOptions} | {kind: 'pixels'; maxEdge: number};
export type RenderRequest = {
  blob: Blob;
  /** Set for a HEIC, whose pixels libheif returns unconverted. */
  heicColorSpace: PredefinedColorSpace | null;
  /** The EXIF orientation that the decoder leaves unapplied. */
  orientation: number;
  output: RenderOutput;
};
export type RenderResponse = JpegBlob | RgbaImage | {error: string};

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

async function renderJpeg(upright: ImageBitmap, options: RenderOptions) {
  const bitmap = rotateBitmap(upright, options.rotation);
  const {width, height} = bitmap;
  const crop = options.crop ?? {x: 0, y: 0, width, height};
  const maxEdge =
    getLongEdge(crop) * getRenderScale(bitmap, crop, options.maxEdge);
  try {
    return await drawJpeg(bitmap, {...options, crop, maxEdge});
  } finally {
    bitmap.close();
  }
}

function readPixels(bitmap: ImageBitmap, maxEdge: number): RgbaImage {
  const crop = {x: 0, y: 0, width: bitmap.width, height: bitmap.height};
  const context = drawOnWhite(bitmap, crop, maxEdge);
  bitmap.close();
  const {width, height} = context.canvas;
  const {buffer} = context.getImageData(0, 0, width, height).data;
  return {width, height, data: new Uint8Array(buffer)};
}

async function renderBlob(request: RenderRequest) {
  const {blob, heicColorSpace, orientation, output} = request;
  const decoded = await (heicColorSpace
    ? createHeicBitmap(blob, heicColorSpace)
    : createImageBitmap(blob));
  const upright = rotateBitmap(
    decoded,
    ORIENTATION_DEGREES[orientation - 1],
    MIRRORED_ORIENTATIONS.includes(orientation),
  );
  return output.kind === 'jpeg'
    ? renderJpeg(upright, output.options)
    : readPixels(upright, output.maxEdge);
}

addEventListener('message', ({data}: MessageEvent<RenderRequest>) => {
  renderBlob(data).then(
    result => postMessage(result),
    (error: unknown) => postMessage({error: String(error)}),
  );
});
