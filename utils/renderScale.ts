type Size = {width: number; height: number};

/** A bitmap takes 4 bytes a pixel, and a crop or a rotation takes a second one. */
const MAX_DECODED_PIXEL_COUNT = 65_000_000;

export function getLongEdge({width, height}: Size): number {
  return Math.max(width, height);
}

/** The scale at which `source` is decoded so that `crop` fits `maxEdge`. */
export function getRenderScale(
  source: Size,
  crop = source,
  maxEdge = Infinity,
): number {
  // A decoder saves memory only when it subsamples, which it does by halves.
  let maxScale = 1;
  while (source.width * source.height * maxScale ** 2 > MAX_DECODED_PIXEL_COUNT)
    maxScale /= 2;
  return Math.min(maxScale, maxEdge / getLongEdge(crop));
}
