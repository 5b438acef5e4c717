import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import once from 'lodash/once';
import sharp from 'sharp';

import {drawScene} from '@/dev/sample/scenes';
import {decodeHeic} from '@/dev/standIns/media/decodeHeic';
import type {ImageFile, ImageProcessor} from '@/services/capabilities/media';

import {toPath} from './nodeFiles';

// The cache is keyed by path, and tests replace files.
sharp.cache(false);

async function saveJpeg(
  image,
  cacheUri: string,
  quality = 0.9,
): Promise<ImageFile> {
  const uri = `${cacheUri}/${randomUUID()}.jpg`;
  const {width, height} = await image
    .flatten({background: 'white'})
    .jpeg({quality: Math.round(quality * 100)})
    .toFile(toPath(uri));
  return {uri, width, height};
}

export function rasterizeSvg(cacheUri: string, svg: string) {
  return saveJpeg(sharp(Buffer.from(svg)), cacheUri);
}

/** A generated JPEG in the cache directory, as a camera would leave it. */
export function createTestPhoto(
  cacheUri: string,
  {seed = 1, width = 300, height = 400} = {},
) {
  return rasterizeSvg(cacheUri, drawScene('facade', seed, {width, height}));
}

export function limitEdge(image, maxEdge?: number | null) {
  const options = {fit: 'inside', withoutEnlargement: true};
  return maxEdge ? image.resize(maxEdge, maxEdge, options) : image;
}

// Loaded outside Jest's sandbox, whose TextDecoder lacks the UTF-16 it needs.
const getHeifDecoder = once(() => {
  const {createRequire} = process.getBuiltinModule('node:module');
  const {HeifDecoder} = createRequire(__filename)('libheif-js/wasm-bundle');
  return new HeifDecoder();
});

async function openUprightImage(filePath: string) {
  if (!filePath.endsWith('.heic')) return sharp(filePath).autoOrient();
  const bytes = await readFile(filePath);
  const {data, ...size} = await decodeHeic(getHeifDecoder(), bytes);
  return sharp(data, {raw: {...size, channels: 4}});
}

export async function readRgbaImage(image) {
  const {data, info} = await image
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, data: new Uint8Array(data)};
}

export function createNodeImages(cacheUri: string): ImageProcessor {
  return {
    async renderJpeg(uri, {rotation, crop, maxEdge, quality}) {
      const image = await openUprightImage(toPath(uri));
      if (rotation) image.rotate(rotation);
      if (crop) image.extract({...crop, left: crop.x, top: crop.y});
      return saveJpeg(limitEdge(image, maxEdge), cacheUri, quality);
    },
    async readPixels(uri, maxEdge) {
      const image = await openUprightImage(toPath(uri));
      return readRgbaImage(limitEdge(image, maxEdge));
    },
  };
}
