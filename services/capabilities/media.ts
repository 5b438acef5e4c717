export type Size = {width: number; height: number};
export type Rect = Size & {x: number; y: number};

/** A file in the cache directory. The caller moves or removes it. */
export type ImageFile = Size & {uri: string};

/** Rows from the top, with 4 bytes a pixel and no padding. Alpha is 255. */
export type RgbaImage = Size & {data: Uint8Array};

export type RenderOptions = {
  /** Clockwise degrees, applied to the upright source before `crop`. */
  rotation?: 0 | 90 | 180 | 270;
  /** In pixels of the upright, rotated source. */
  crop?: Rect;
  /** Limits the longer edge after cropping. An image is never enlarged. */
  maxEdge?: number;
  /** JPEG quality, 0 to 1. */
  quality: number;
};

export type ImageProcessor = {
  /**
   * Re-encodes any still the system decodes: upright sRGB on white, no
   * metadata. A source of over 65 megapixels is first reduced to half its edges.
   */
  renderJpeg(uri: string, options: RenderOptions): Promise<ImageFile>;
  /** Upright sRGB on white, reduced so that the longer edge fits `maxEdge`. */
  readPixels(uri: string, maxEdge: number): Promise<RgbaImage>;
};

/** How `PdfRenderer` rejects a file that needs a password or does not parse. */
export class UnreadablePdfError extends Error {
  readonly reason: 'locked' | 'damaged';

  constructor(reason: 'locked' | 'damaged', cause: unknown) {
    super(`The PDF is ${reason}`, {cause});
    this.reason = reason;
  }
}

export type PdfRenderOptions = {
  /** The result's longer edge, in pixels. */
  longEdge: number;
  /** JPEG quality, 0 to 1. */
  quality: number;
};

/** `uri` is a local file, not a `content:` URI. `pageIndex` starts at 0. */
export type PdfRenderer = {
  countPages(uri: string): Promise<number>;
  /** In points, as the page is shown: cropped and rotated. */
  getPageSize(uri: string, pageIndex: number): Promise<Size>;
  /** A JPEG of the page on white. */
  renderPage(
    uri: string,
    pageIndex: number,
    options: PdfRenderOptions,
  ): Promise<ImageFile>;
};

export type VideoFrame = ImageFile & {durationSec: number};

export type VideoProcessor = {
  /** The first frame as an upright, full-size JPEG. */
  extractFrame(uri: string): Promise<VideoFrame>;
};

export type MediaCapabilities = {
  images: ImageProcessor;
  videos: VideoProcessor;
};
