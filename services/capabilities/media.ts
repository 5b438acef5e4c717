export type Size = {width: number; height: number};
export type Rect = Size & {x: number; y: number};

/** A file in the cache directory. The caller moves or removes it. */
export type ImageFile = Size & {uri: string};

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
  /** Re-encodes any still the system decodes: upright sRGB on white, no metadata. */
  renderJpeg(uri: string, options: RenderOptions): Promise<ImageFile>;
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
