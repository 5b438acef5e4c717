/** Neither Chromium nor sharp has a HEIC codec, so both use libheif. */

import type {Size} from '@/services/capabilities/media';

type RgbaImage = Size & {data: Uint8ClampedArray<ArrayBuffer>};

type HeifImage = {
  is_primary(): boolean;
  get_width(): number;
  get_height(): number;
  display(target: RgbaImage, done: (result: RgbaImage | null) => void): void;
  free(): void;
};

/** Reuse one for all files: it frees a file's memory when it reads the next. */
export type HeifDecoder = {decode(bytes: Uint8Array): HeifImage[]};

export async function decodeHeic(
  decoder: HeifDecoder,
  bytes: Uint8Array,
): Promise<RgbaImage> {
  const images = decoder.decode(bytes);
  try {
    const image = images.find(candidate => candidate.is_primary());
    if (!image) throw new Error('libheif found no primary image');
    const width = image.get_width();
    const height = image.get_height();
    const data = new Uint8ClampedArray(width * height * 4);
    const pixels = await new Promise<RgbaImage | null>(resolve =>
      image.display({data, width, height}, resolve),
    );
    if (!pixels) throw new Error('libheif could not decode the primary image');
    return pixels;
  } finally {
    images.forEach(image => image.free());
  }
}
