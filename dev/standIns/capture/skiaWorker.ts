/** Runs the app's Skia code on CanvasKit, off the page's thread. */

import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import type {CanvasKit, CanvasKitInitOptions} from 'canvaskit-wasm';

import type {RenderPlan} from '@/services/capabilities/capture';
import {drawPicture, type SkiaApi} from '@/services/pictures/drawPicture';

declare function importScripts(url: string): void;
declare function CanvasKitInit(
  options: CanvasKitInitOptions,
): Promise<CanvasKit>;

type RenderRequest = MessageEvent<{jpeg: Uint8Array; plan: RenderPlan}>;

const getVendorUrl = (name: string) =>
  `${location.origin}/__dev/vendor/${name}`;

async function loadSkia(): Promise<SkiaApi> {
  importScripts(getVendorUrl('canvaskit.js'));
  const canvasKit = await CanvasKitInit({locateFile: getVendorUrl});
  // The package declares its enums twice, and the two copies are incompatible.
  return JsiSkApi(canvasKit) as unknown as SkiaApi;
}

const loadedSkia = loadSkia();

addEventListener('message', ({data, ports: [replyPort]}: RenderRequest) => {
  loadedSkia
    .then(skia => drawPicture(skia, data.jpeg, data.plan))
    .then(
      jpeg => replyPort?.postMessage(jpeg),
      (error: unknown) => replyPort?.postMessage(new Error(String(error))),
    );
});
