/** React Native Skia's own API over its WebAssembly build. */

import {TextDecoder} from 'node:util';

import once from 'lodash/once';

import {drawPicture} from '@/services/pictures/drawPicture';

export const loadSkia = once(async () => {
  const {
    JsiSkApi,
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
  // CanvasKit creates a UTF-16 decoder as it starts, which Expo's cannot be.
  const phoneDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, {TextDecoder});
  const canvasKit = initCanvasKit();
  Object.assign(globalThis, {TextDecoder: phoneDecoder});
  return JsiSkApi(await canvasKit);
});

export async function renderPicture(jpeg, plan) {
  return drawPicture(await loadSkia(), jpeg, plan);
}
