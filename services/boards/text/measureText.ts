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

/** Ignores kerning. Scripts that Inter lacks count one em a character. */
export function measureText(text: string, {weight, size}: Font): number {
  const emWidths = getEmWidths(weight);
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      emWidths.get(character) ?? (EMOJI.test(character) ? EMOJI_WIDTH_EM : 1);
  }
  return widthEm * size;
}
