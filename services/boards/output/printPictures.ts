/** Resamples a PDF's pictures one at a time, inside the file size limit. */

import sumBy from 'lodash/sumBy';

import {POINTS_PER_INCH} from '@/constants/boardFormats';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import type {PlacedPicture} from '../layout/page';
import {renderPlate, type RenderServices} from './renderPlate';

type PrintLimits = {maxPpi: number; maxBytes: number};

/** From best to smallest. `relativeSize` estimates the size of the result. */
const QUALITY_LEVELS = [
  {ppi: 300, quality: 0.85, relativeSize: 1},
  {ppi: 250, quality: 0.8, relativeSize: 0.62},
  {ppi: 200, quality: 0.78, relativeSize: 0.4},
  {ppi: 200, quality: 0.6, relativeSize: 0.27},
  {ppi: 200, quality: 0.35, relativeSize: 0},
] as const;

type QualityLevel = (typeof QUALITY_LEVELS)[number];

const getArea = ({frame}: PlacedPicture) => frame.width * frame.height;

/** Steps down the levels until the result is within `limits.maxBytes`. */
async function encodePicture(
  services: RenderServices,
  picture: PlacedPicture,
  limits: PrintLimits,
  level: QualityLevel = QUALITY_LEVELS[0],
): Promise<Uint8Array> {
  const {files} = services.archive;
  const {uri} = await renderPlate(services, picture, {
    scale: Math.min(level.ppi, limits.maxPpi) / POINTS_PER_INCH,
    quality: level.quality,
  });
  const jpeg = await files.readBytes(uri).finally(() => files.remove(uri));

  const excessFactor = jpeg.length / limits.maxBytes;
  const smallerLevel = QUALITY_LEVELS.find(
    ({relativeSize}) => relativeSize * excessFactor < level.relativeSize,
  );
  return excessFactor > 1 && smallerLevel
    ? encodePicture(services, picture, limits, smallerLevel)
    : jpeg;
}

/** JPEGs, in order. Each gets its area's share of the bytes that remain. */
export async function encodePrintPictures(
  services: RenderServices,
  pictures: PlacedPicture[],
  {maxPpi, maxBytes}: PrintLimits,
  {signal, onProgress}: JobOptions = {},
): Promise<Uint8Array[]> {
  const encoded: Uint8Array[] = [];
  for (const [index, picture] of pictures.entries()) {
    throwIfCancelled(signal);
    const remainingBytes = Math.max(1, maxBytes - sumBy(encoded, 'length'));
    const share = getArea(picture) / sumBy(pictures.slice(index), getArea);
    const limits = {maxPpi, maxBytes: share * remainingBytes};
    encoded.push(await encodePicture(services, picture, limits));
    onProgress?.({completed: encoded.length, total: pictures.length});
  }
  return encoded;
}
