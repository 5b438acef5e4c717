/**
 * Like the library: iOS takes points, rounds the bitmap up and returns a path.
 * Android takes pixels and returns a URI.
 */

import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';

import {PixelRatio, Platform} from 'react-native';
import sharp from 'sharp';

import {toPath} from '../../support/nodeFiles';
import {sandboxFiles} from '../phoneState';

const isIos = Platform.OS === 'ios';

const toPixels = (length: number) =>
  isIos ? Math.ceil(length * PixelRatio.get()) : Math.trunc(length);

export async function captureRef(view, {width, height}) {
  if (!view) throw new Error('findNodeHandle failed to resolve view=null');
  const uri = `${sandboxFiles.cacheUri}/${randomUUID()}.png`;
  await sharp({
    create: {
      width: toPixels(width),
      height: toPixels(height),
      channels: 4,
      background: 'white',
    },
  }).toFile(toPath(uri));
  return isIos ? toPath(uri) : uri;
}

export function releaseCapture(result: string) {
  rmSync(isIos ? result : toPath(result));
}
