/** Turns a look and edits into the numbers that `drawPicture` needs. */

import {getLook} from '@/constants/looks';
import type {RenderPlan} from '@/services/capabilities/capture';
import type {Size} from '@/services/capabilities/media';

import {NO_EDITS, type Adjustments} from './edits';
import {getOutputRect, getTransform} from './geometry';

export const DEVELOPED_QUALITY = 0.92;

const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
const ALPHA_ROW = [0, 0, 0, 1, 0];
const GRAINS_ON_LONG_EDGE = 1500;
// Perlin noise is zero at whole multiples of its period.
const MAX_GRAIN_FREQUENCY = 0.73;

function createSaturationMatrix(saturation: number): number[] {
  const createRow = (channel: number) => [
    ...LUMA_WEIGHTS.map(
      (weight, index) =>
        weight * (1 - saturation) + (index === channel ? saturation : 0),
    ),
    0,
    0,
  ];
  return [...createRow(0), ...createRow(1), ...createRow(2), ...ALPHA_ROW];
}

export function createRenderPlan(
  source: Size,
  adjustments: Adjustments,
): RenderPlan {
  const {saturation, contrast, tint, blackLevel, grain} = getLook(
    adjustments.look,
  );
  const edits = adjustments.edits ?? NO_EDITS;
  const {width, height} = getOutputRect(source, edits);
  const longEdge = Math.max(source.width, source.height);
  return {
    width,
    height,
    transform: getTransform(source, edits),
    colorMatrix: createSaturationMatrix(saturation),
    contrast,
    tint,
    blackLevel,
    grain,
    grainFrequency: Math.min(
      MAX_GRAIN_FREQUENCY,
      GRAINS_ON_LONG_EDGE / longEdge,
    ),
    quality: DEVELOPED_QUALITY,
  };
}
