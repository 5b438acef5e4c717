/** Chromium has no HEIC codec, so a worker loads libheif on first use. */

type HeifImage = {
  is_primary(): boolean;
  get_width(): number;
  get_height(): number;
  display(target: ImageData, done: (result: ImageData | null) => void): void;
  free(): void;
};
type HeifDecoder = {decode(bytes: Uint8Array): HeifImage[]};

declare function importScripts(url: string): void;
declare function libheif(): {HeifDecoder: new () => HeifDecoder};

// One decoder for all files: it frees a file's context when it reads the next.
let decoder: HeifDecoder | undefined;

function loadDecoder(): HeifDecoder {
  importScripts(`${location.origin}/__dev/vendor/libheif-bundle.js`);
  return new (libheif().HeifDecoder)();
}

export async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  decoder ??= loadDecoder();
  const images = decoder.decode(bytes);
  try {
    const image = images.find(candidate => candidate.is_primary());
    if (!image) throw new Error('libheif found no primary image');
    const target = new ImageData(image.get_width(), image.get_height());
    const pixels = await new Promise<ImageData | null>(resolve =>
      image.display(target, resolve),
    );
    if (!pixels) throw new Error('libheif could not decode the primary image');
    return await createImageBitmap(pixels);
  } finally {
    images.forEach(image => image.free());
  }
}
