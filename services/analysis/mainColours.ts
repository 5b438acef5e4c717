/** The colours that cover much of a picture, with its sky counted for little. */

import orderBy from 'lodash/orderBy';
import sum from 'lodash/sum';

import type {Colour} from '@/constants/colours';
import type {RgbaImage} from '@/services/capabilities/media';

import {namePixel} from './colourNames';
import {listSamplePositions} from './sampling';

const SAMPLES_PER_EDGE = 30;
const SKY_WEIGHT = 0.2;
/** So that a small detail against the sky does not become a main colour. */
const MIN_TOTAL_WEIGHT = SAMPLES_PER_EDGE ** 2 / 2;
/** Summed over the channels. A larger step from one sample to the next is a skyline. */
const MAX_SKY_STEP = 110;
const MIN_SHARE = 0.13;
// Nearly every photo has some sky, glare, paving and shadow.
const HIGHER_MIN_SHARES: Partial<Record<Colour, number>> = {
  blue: 0.2,
  white: 0.25,
  grey: 0.25,
  black: 0.25,
};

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
  const totalWeight = Math.max(sum([...weights.values()]), MIN_TOTAL_WEIGHT);
  return orderBy([...weights], ([, weight]) => weight, 'desc')
    .filter(
      ([colour, weight]) =>
        weight / totalWeight >= (HIGHER_MIN_SHARES[colour] ?? MIN_SHARE),
    )
    .map(([colour]) => colour);
}
