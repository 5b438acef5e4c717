/** Text widths from a bundled table, so that layout needs no font engine. */

import memoize from 'lodash/memoize';

import interWidths from '@/assets/interWidths.json';
import type {BoardFontWeight} from '@/constants/boardFormats';

export type Font = {weight: BoardFontWeight; size: number};

const EMOJI = /\p{Extended_Pictographic}/u;
const EMOJI_WIDTH_EM = 1.3;

const getEmWidths = memoize(
  (weight: BoardFontWeight) =>
    new Map(
      interWidths.codePoints.map((codePoint, index) => [
        String.fromCodePoint(codePoint),
        (interWidths[weight][index] ?? 0) / interWidths.unitsPerEm,
      ]),
    ),
);

/** Scripts that Inter lacks count one em a character. */
const getFallbackWidthEm = (character: string) =>
  EMOJI.test(character) ? EMOJI_WIDTH_EM : 1;

/** The length and width of the longest prefix within `maxWidth`. Ignores kerning. */
export function measurePrefix(text: string, font: Font, maxWidth: number) {
  const emWidths = getEmWidths(font.weight);
  const maxWidthEm = maxWidth / font.size;
  let length = 0;
  let widthEm = 0;
  for (const character of text) {
    const advanceEm = emWidths.get(character) ?? getFallbackWidthEm(character);
    if (widthEm + advanceEm > maxWidthEm) break;
    widthEm += advanceEm;
    length += character.length;
  }
  return {length, width: widthEm * font.size};
}

export function measureText(text: string, font: Font): number {
  return measurePrefix(text, font, Infinity).width;
}
