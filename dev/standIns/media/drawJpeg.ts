import type {Rect, RenderOptions, Size} from '@/services/capabilities/media';
import {limitSize} from '@/utils/imageSize';

export type DrawOptions = RenderOptions & {crop: Rect};
export type JpegBlob = Size & {blob: Blob};

export function createCanvasContext({width, height}: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context) return context;
  throw new Error(`No 2D context for a ${width}×${height} canvas`);
}

/** Runs on the page and in a worker. */
export function drawOnWhite(
  source: CanvasImageSource,
  crop: Rect,
  maxEdge?: number,
) {
  const {width, height} = limitSize(crop, maxEdge);
  const context = createCanvasContext({width, height});
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  const sourceRect = [crop.x, crop.y, crop.width, crop.height] as const;
  context.drawImage(source, ...sourceRect, 0, 0, width, height);
  return context;
}

export async function drawJpeg(
  source: CanvasImageSource,
  {crop, maxEdge, quality}: DrawOptions,
): Promise<JpegBlob> {
  const {canvas} = drawOnWhite(source, crop, maxEdge);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {blob, width: canvas.width, height: canvas.height};
}
