/** Auto: the edits that make a photo's verticals upright. */

import inRange from 'lodash/inRange';
import round from 'lodash/round';

import type {RgbaImage, Size} from '@/services/capabilities/media';
import {
  getMediaUri,
  getOriginalFile,
  type MediaNames,
} from '@/services/media/mediaFiles';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import {setStraightening} from '@/services/pictures/edits';
import {getKeystone, MAX_PITCH} from '@/services/pictures/keystone';
import {readSourceGeometry} from '@/services/pictures/readImageSize';
import type {Edits} from '@/services/records/records';
import type {Services} from '@/services/services';
import {getLongEdge} from '@/utils/renderScale';

import {findTilt} from './findTilt';

const ANALYSED_PIXEL_COUNT = 800 * 600;
/** In degrees. Resampling costs more sharpness than a smaller correction is worth. */
const MIN_TILT = 0.25;
/** In degrees. Lines that meet nearer below are more often a soffit than a wall. */
const MIN_PITCH = -32;
/** In diagonals from the centre. A nearer vanishing point leaves only a sliver. */
const MIN_VANISHING_DISTANCE = 0.6;

export type AutoOutcome =
  'straightened' | 'alreadyStraight' | 'noVerticals' | 'tooSteep';

/** `edits` is unchanged for `noVerticals` and `tooSteep`. */
export type AutoResult = {outcome: AutoOutcome; edits: Edits};

async function readSmallCopy(
  {archive, device: {images}}: Services<'images'>,
  uri: string,
  source: Size,
  rotation: Edits['rotation'],
): Promise<RgbaImage> {
  const scale = Math.sqrt(
    ANALYSED_PIXEL_COUNT / (source.width * source.height),
  );
  const maxEdge = Math.round(getLongEdge(source) * scale);
  if (rotation === 0) return images.readPixels(uri, maxEdge);
  const rotated = await images.renderJpeg(uri, {
    rotation,
    maxEdge,
    quality: 0.98,
  });
  try {
    return await images.readPixels(rotated.uri, maxEdge);
  } finally {
    await archive.files.remove(rotated.uri);
  }
}

function isTooSteep(source: Size, edits: Edits): boolean {
  const {convergence} = getKeystone(source, edits);
  return (
    !inRange(edits.perspective * MAX_PITCH, MIN_PITCH, MAX_PITCH) ||
    Math.abs(convergence) > 1 / MIN_VANISHING_DISTANCE
  );
}

/** Looks at the original of `item`, turned as `edits` says, and stores nothing. */
export async function findAutoEdits(
  services: Services<'images'>,
  item: MediaNames,
  edits: Edits,
  signal?: AbortSignal,
): Promise<AutoResult> {
  const {files} = services.archive;
  const uri = getMediaUri(files, getOriginalFile(item));
  const {focalLength, ...source} = await readSourceGeometry(files, uri);
  const image = await enqueueDecode(() =>
    readSmallCopy(services, uri, source, edits.rotation),
  );
  const tilt = await findTilt(image, focalLength, signal);

  if (!tilt) return {outcome: 'noVerticals', edits};
  if (Math.hypot(tilt.roll, tilt.pitch) < MIN_TILT) {
    return {
      outcome: 'alreadyStraight',
      edits: setStraightening(source, edits, {horizon: 0, perspective: 0}),
    };
  }
  const straightened = setStraightening(source, edits, {
    horizon: round(tilt.roll, 2),
    perspective: round(tilt.pitch / MAX_PITCH, 3),
    focalLength,
  });
  return isTooSteep(source, straightened)
    ? {outcome: 'tooSteep', edits}
    : {outcome: 'straightened', edits: straightened};
}
