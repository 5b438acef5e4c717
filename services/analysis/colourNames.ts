/** Names a pixel's colour by its lightness, chroma and hue in OKLCH. */

import {convertRgbToOklab} from 'culori';

import type {Colour} from '@/constants/colours';
import {toDegrees} from '@/utils/angles';

/** Channels are cut to their top five bits, so that names can be cached. */
const DROPPED_BIT_COUNT = 3;
const LEVEL_COUNT = 256 >> DROPPED_BIT_COUNT;

const cachedNames = new Map<number, Colour>();

function nameNeutral(lightness: number): Colour {
  if (lightness < 0.32) return 'black';
  return lightness > 0.81 ? 'white' : 'grey';
}

/** Brown has no hue of its own: it is a dark or dull red, orange or yellow. */
function nameWarmColour(
  lightness: number,
  chroma: number,
  hue: number,
): Colour {
  if (hue >= 36 && hue < 76 && chroma > 0.12 && lightness > 0.58)
    return 'orange';
  if (hue < 42 || hue > 320) return chroma > 0.065 ? 'red' : 'brown';
  return hue >= 76 && chroma > 0.065 && lightness > 0.62 ? 'yellow' : 'brown';
}

function nameColour(lightness: number, chroma: number, hue: number): Colour {
  if (lightness < 0.2) return 'black';
  if (lightness > 0.9 && chroma < 0.07) return 'white';
  // Shade tints stone blue and lamps tint plaster warm, but nothing tints it green.
  if (hue >= 108 && hue < 200)
    return chroma > 0.025 ? 'green' : nameNeutral(lightness);
  if (hue >= 200 && hue <= 320)
    return chroma > 0.025 + 0.05 * lightness ? 'blue' : nameNeutral(lightness);
  return chroma > 0.018 + 0.028 * lightness
    ? nameWarmColour(lightness, chroma, hue)
    : nameNeutral(lightness);
}

/** `offset` is the index of the pixel's red byte in the sRGB `data`. */
export function namePixel(data: Uint8Array, offset: number): Colour {
  const red = (data[offset] ?? 0) >> DROPPED_BIT_COUNT;
  const green = (data[offset + 1] ?? 0) >> DROPPED_BIT_COUNT;
  const blue = (data[offset + 2] ?? 0) >> DROPPED_BIT_COUNT;
  const key = (red * LEVEL_COUNT + green) * LEVEL_COUNT + blue;
  let name = cachedNames.get(key);
  if (!name) {
    const {l, a, b} = convertRgbToOklab({
      r: (red + 0.5) / LEVEL_COUNT,
      g: (green + 0.5) / LEVEL_COUNT,
      b: (blue + 0.5) / LEVEL_COUNT,
    });
    const hue = (toDegrees(Math.atan2(b, a)) + 360) % 360;
    name = nameColour(l, Math.hypot(a, b), hue);
    cachedNames.set(key, name);
  }
  return name;
}
