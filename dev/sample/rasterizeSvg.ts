import {encodeJpeg} from '@/dev/standIns/media/encodeJpeg';
import type {ImageFile} from '@/services/capabilities/media';

export function toSvgUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export async function rasterizeSvg(svg: string): Promise<ImageFile> {
  const image = new Image();
  image.src = toSvgUrl(svg);
  await image.decode();
  const crop = {x: 0, y: 0, width: image.width, height: image.height};
  return encodeJpeg(image, {crop, quality: 0.88});
}
