/** The colours that cover much of a picture, with its sky counted for little. */

import orderBy from 'lodash/orderBy';
import sum from 'lodash/sum';

import type {Colour} from '@/constants/colours';
import type {RgbaImage} from '@/services/capabilities/media';

import {namePixel} from './colourNames';
import {listSamplePositions} from './sampling';

const SAMPLES_PER_EDGE = 36;
const SKY_WEIGHT = 0.15;
/** Summed over the channels. A larger step from one sample to the next is a skyline. */
const MAX_SKY_STEP = 110;
const NEUTRALS: Colour[] = ['white', 'grey', 'black'];
const MIN_SHARE = 0.15;
// Nearly every photo has some shadow, glare and paving.
const MIN_NEUTRAL_SHARE = 0.25;

function measureStep(data: Uint8Array, first: number, second: number): number {
  let step = 0;
  for (let channel = 0; channel < 3; channel++) {
    step += Math.abs(
      (data[first + channel] ?? 0) - (data[second + channel] ?? 0),
    );
  }
  return step;
}

/** Sky is the smooth blue or white that runs down from the top edge. */
function weighColours({data, width, height}: RgbaImage): Map<Colour, number> {
  const weights = new Map<Colour, number>();
  const rows = listSamplePositions(height, SAMPLES_PER_EDGE);
  for (const x of listSamplePositions(width, SAMPLES_PER_EDGE)) {
    let isSky = true;
    let offsetAbove = x * 4;
    for (const y of rows) {
      const offset = (y * width + x) * 4;
      const colour = namePixel(data, offset);
      isSky &&=
        (colour === 'blue' || colour === 'white') &&
        measureStep(data, offset, offsetAbove) <= MAX_SKY_STEP;
      weights.set(
        colour,
        (weights.get(colour) ?? 0) + (isSky ? SKY_WEIGHT : 1),
      );
      offsetAbove = offset;
    }
  }
  return weights;
}

/** The largest share first. */
export function findMainColours(image: RgbaImage): Colour[] {
  const weights = weighColours(image);
  const totalWeight = sum([...weights.values()]);
  return orderBy([...weights], ([, weight]) => weight, 'desc')
    .filter(
      ([colour, weight]) =>
        weight / totalWeight >=
        (NEUTRALS.includes(colour) ? MIN_NEUTRAL_SHARE : MIN_SHARE),
    )
    .map(([colour]) => colour);
}
