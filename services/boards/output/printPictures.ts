/** Resamples a PDF's pictures one at a time, inside the file size limit. */

import sumBy from 'lodash/sumBy';

import {POINTS_PER_INCH} from '@/constants/boardFormats';
import type {JobOptions} from '@/utils/cancellation';

import {getArea} from '../layout/block';
import type {PlacedPicture} from '../layout/page';
import {mapPictures} from './mapPictures';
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
export function encodePrintPictures(
  services: RenderServices,
  pictures: PlacedPicture[],
  {maxPpi, maxBytes}: PrintLimits,
  options: JobOptions = {},
): Promise<Uint8Array[]> {
  let remainingBytes = maxBytes;
  let remainingArea = sumBy(pictures, ({frame}) => getArea(frame));
  return mapPictures(pictures, options, async picture => {
    const area = getArea(picture.frame);
    const budget = Math.max(1, (remainingBytes * area) / remainingArea);
    remainingBytes -= budget;
    remainingArea -= area;
    const jpeg = await encodePicture(services, picture, {
      maxPpi,
      maxBytes: budget,
    });
    remainingBytes += budget - jpeg.length;
    return jpeg;
  });
}
