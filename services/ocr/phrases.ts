/** Tidies a recognised phrase into the form that a person would type. */

import uniqBy from 'lodash/uniqBy';

import {foldText} from '@/utils/foldText';

const MAX_ACRONYM_LENGTH = 3;
const MIN_CAPITALS_RATIO = 8;

export const NAME_PARTICLES = new Set(
  'al bin da das de del della der di do dos du e el la le ten van von y'.split(
    ' ',
  ),
);

export const CONNECTIVES = new Set(
  'a an and as at by et for from in into of on or the to und with'.split(' '),
);

export const CAPTION_SEPARATOR = /, | (?:by|[—–·|]) /;

const LEADING_PUNCTUATION = /^[\s,.;:|·•\-–—)]+/;
// A full stop after an initial is part of the phrase.
const TRAILING_PUNCTUATION = /(?:[\s,;:|·•\-–—(]|(?<!\b\p{Lu})\.)+$/u;
const ROMAN_NUMERAL_OR_INITIALS = /^(?:[IVX]+\W*|(?:\p{Lu}\.)+)$/u;
// Lettering in the Roman manner writes U as V: ARCHITECTVRE.
const CLASSICAL_U = /(?<=[BCDFGHMNPST])V(?=[BCDGLMNPRST])/g;
const WORD_START = /(?:^\p{L}['’]|^[^\p{L}\d]*|[-–/.])\p{L}/gu;

export function isMinorWord(word: string): boolean {
  const lowerCaseWord = word.toLowerCase();
  return CONNECTIVES.has(lowerCaseWord) || NAME_PARTICLES.has(lowerCaseWord);
}

function convertWordCase(word: string, previousWord: string | undefined) {
  if (ROMAN_NUMERAL_OR_INITIALS.test(word)) return word;
  const lowerCaseWord = word.replace(CLASSICAL_U, 'U').toLowerCase();
  if (isMinorWord(word) && previousWord && !previousWord.endsWith(':')) {
    return lowerCaseWord;
  }
  return lowerCaseWord.replace(WORD_START, match => match.toUpperCase());
}

/** Allows for the odd capital that was misread as a small letter. */
export function isAllCapitals(text: string): boolean {
  const upperCaseCount = text.match(/\p{Lu}/gu)?.length ?? 0;
  const lowerCaseCount = text.match(/\p{Ll}/gu)?.length ?? 0;
  return upperCaseCount > MIN_CAPITALS_RATIO * lowerCaseCount;
}

/** Trims stray punctuation, and converts display capitals to title case. */
export function tidyPhrase(text: string): string {
  const phrase = text
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '');
  if (phrase.length <= MAX_ACRONYM_LENGTH || !isAllCapitals(phrase))
    return phrase;
  return phrase
    .split(' ')
    .map((word, index, words) => convertWordCase(word, words[index - 1]))
    .join(' ');
}

/** Tidied, in order, without repeats and without phrases that have no word. */
export function tidyPhrases(texts: string[]): string[] {
  const phrases = texts.map(tidyPhrase).filter(text => /\p{L}{2}/u.test(text));
  return uniqBy(phrases, foldText);
}
