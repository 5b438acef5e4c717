import type {Size} from '@/services/capabilities/media';

/** What the stand-in camera is pointed at. */
export type Scene = {
  element: HTMLImageElement | HTMLVideoElement;
  /** The element's own pixel size. */
  sourceSize: Size;
  photoSize: Size;
};

export type Optics = {zoom: number; exposureBias: number};

/** One EV doubles the light, and sRGB has a gamma of about 2.2. */
export function getExposureFilter(exposureBias: number): string {
  return exposureBias === 0
    ? 'none'
    : `brightness(${2 ** (exposureBias / 2.2)})`;
}

/** Draws `scene` so that it covers the canvas, as the preview shows it. */
export function drawFrame(
  canvas: HTMLCanvasElement,
  {element, sourceSize}: Scene,
  {zoom, exposureBias}: Optics,
): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The frame canvas has no 2D context');
  const scale =
    zoom *
    Math.max(
      canvas.width / sourceSize.width,
      canvas.height / sourceSize.height,
    );
  const width = sourceSize.width * scale;
  const height = sourceSize.height * scale;
  const x = (canvas.width - width) / 2;
  const y = (canvas.height - height) / 2;
  context.filter = getExposureFilter(exposureBias);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(element, x, y, width, height);
}

export function createCanvas({width, height}: Size): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), {width, height});
}
