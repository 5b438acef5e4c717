/**
 * Like the library: iOS takes points, rounds the bitmap up, draws in the screen's
 * Display P3 and returns a path. Android takes pixels and returns a URI.
 */

import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';

import {PixelRatio, Platform} from 'react-native';

import {drawDisplayP3Red} from '../../support/displayP3';
import {toPath} from '../../support/nodeFiles';
import {sandboxFiles} from '../phoneState';

const isIos = Platform.OS === 'ios';

const toPixels = (length: number) =>
  isIos ? Math.ceil(length * PixelRatio.get()) : Math.trunc(length);

export async function captureRef(view, {width, height}) {
  if (!view) throw new Error('findNodeHandle failed to resolve view=null');
  const uri = `${sandboxFiles.cacheUri}/${randomUUID()}.png`;
  await drawDisplayP3Red({width: toPixels(width), height: toPixels(height)})
    .withIccProfile(isIos ? 'p3' : 'srgb')
    .toFile(toPath(uri));
  return isIos ? toPath(uri) : uri;
}

export function releaseCapture(result: string) {
  rmSync(isIos ? result : toPath(result));
}
