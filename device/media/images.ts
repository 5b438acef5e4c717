/**
 * Only `bitmap-decoder` decodes and reduces. expo-image-manipulator would decode
 * at full size, keep a wide colour space, turn transparency black and, on
 * Android, alias fine patterns.
 */

import clamp from 'lodash/clamp';

import BitmapDecoder from '@/modules/bitmap-decoder';
import type {
  ImageFile,
  Rect,
  RenderOptions,
  RgbaImage,
  Size,
} from '@/services/capabilities/media';
import {readImageSize} from '@/services/pictures/readImageSize';
import {getLongEdge, getRenderScale} from '@/utils/renderScale';

import {files} from '../storage/files';
import {consumeNativeObject, saveJpeg} from './saveJpeg';

/** Up to this edge no bitmap is too large, whatever the size of its source. */
const MAX_UNCHECKED_EDGE = 4096;

/** `crop` is in pixels of the bitmap that is decoded at `decodeEdge`. */
async function planDecode(uri: string, {crop, maxEdge}: RenderOptions) {
  if (!crop && maxEdge && maxEdge <= MAX_UNCHECKED_EDGE) {
    return {decodeEdge: Math.round(maxEdge)};
  }
  const source = await readImageSize(files, uri);
  const scale = getRenderScale(source, crop, maxEdge);
  const scaleLength = (length: number) => Math.round(length * scale);
  return {
    decodeEdge: scaleLength(getLongEdge(source)),
    crop: crop && {
      x: scaleLength(crop.x),
      y: scaleLength(crop.y),
      width: scaleLength(crop.width),
      height: scaleLength(crop.height),
    },
  };
}

/** Rounding can leave `crop` a pixel outside, which the manipulator rejects. */
function clampCrop(crop: Rect, bitmap: Size, rotation = 0): Rect {
  const [maxWidth, maxHeight] =
    rotation % 180 === 0
      ? [bitmap.width, bitmap.height]
      : [bitmap.height, bitmap.width];
  const width = clamp(crop.width, 1, maxWidth);
  const height = clamp(crop.height, 1, maxHeight);
  const x = Math.min(crop.x, maxWidth - width);
  const y = Math.min(crop.y, maxHeight - height);
  return {x, y, width, height};
}

export async function renderJpeg(
  uri: string,
  options: RenderOptions,
): Promise<ImageFile> {
  const {rotation, quality} = options;
  const {decodeEdge, crop} = await planDecode(uri, options);
  const bitmap = await BitmapDecoder.decode(uri, decodeEdge);
  return consumeNativeObject(bitmap, () =>
    saveJpeg(bitmap, {
      rotation,
      crop: crop && clampCrop(crop, bitmap, rotation),
      quality,
    }),
  );
}

export async function readPixels(
  uri: string,
  maxEdge: number,
): Promise<RgbaImage> {
  const bitmap = await BitmapDecoder.decode(uri, Math.round(maxEdge));
  return consumeNativeObject(bitmap, async ({width, height}) => ({
    width,
    height,
    data: await BitmapDecoder.copyPixels(bitmap),
  }));
}
