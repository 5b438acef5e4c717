/** Tells words from misreadings by their shape, as recognisers give no confidence. */

import {foldText} from '@/utils/foldText';

import {isMinorWord} from './phrases';

// Texture and ornament are read as one short word, or several very short ones.
const SUBSTANTIAL_TEXT = /\p{L}{4}|\p{L}{3}.* \p{L}{3}|\p{Lo}{2}/u;
const WORD = /\p{L}{3}|\p{Lo}/u;
const TWO_LETTERS = /^[^\p{L}\d]*([\p{Lu}\p{Ll}]{1,2})[^\p{L}\d]*$/u;
const SHORT_WORD = /^(?:[ivx]+|is|it|my|no|up|us|we)$/i;
const STRAY_SYMBOL = /#(?!\d)|[$%*<=>@[\\\]^_{|}~©®°¢£¥§«»]/;
// A capital after a small letter is right only after a prefix, as in McKim.
const MIXED_CASE = /(?<!\b(?:M|Ma|D|L|Va|Fit))\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}{2}/u;
const MARK_IN_WORD = /[\p{Lu}\p{Ll}][\d!?;()]+[\p{Lu}\p{Ll}]/u;
const UNPRONOUNCEABLE_WORD = /\b[b-df-hj-np-tv-xz]{4,}\b|([a-hj-wyz])\1\1/;

/** A line of one or two letters that is no word, such as a speck read as "Ta". */
export function isStrayLine(text: string): boolean {
  const letters = TWO_LETTERS.exec(text)?.[1];
  return (
    letters !== undefined && !isMinorWord(letters) && !SHORT_WORD.test(letters)
  );
}

export function isNoise(text: string): boolean {
  return !SUBSTANTIAL_TEXT.test(text);
}

/** False for a phrase that shows signs of having been misread. */
export function isLegible(text: string): boolean {
  return (
    WORD.test(text) &&
    ![STRAY_SYMBOL, MIXED_CASE, MARK_IN_WORD].some(pattern =>
      pattern.test(text),
    ) &&
    !UNPRONOUNCEABLE_WORD.test(foldText(text))
  );
}
