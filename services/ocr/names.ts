/** What a person's name looks like. */

import {foldText} from '@/utils/foldText';

import {
  CAPTION_SEPARATOR,
  CONNECTIVES,
  NAME_PARTICLES,
  tidyPhrase,
} from './phrases';

const MAX_NAME_WORD_COUNT = 6;

/** Imprints, rights and credit lines: neither a title nor an author. */
export const BOILERPLATE =
  /©|\b(?:copyright|all rights|(?:re-?)?printed|published|publish(?:ers?|ing)|press|verlag|company|ltd|inc|editions?|editor(?:[aei]|ial)|isbn|gift of|lent by|on loan|courtesy|bequest|purchased?|acquired|photo(?:graph)?(?::| by)|scale 1)\b/i;

// Architect, artist, author and designer, in western European languages.
export const ROLE =
  'ar(?:ch|k|qu)ite[ckt]?t(?:[aeio]?s?|e[nr]|in)|artist[ae]?|künstler(?:in)?|auth?or[ae]?|auteur|designer';
const HONORIFIC =
  /^(?:mr|mrs|ms|miss|dr|prof|professor|sir|dame|rev)\b[.,]?\s*/i;
// A speck above the full stop of an initial makes it a colon or the like.
const MISREAD_INITIAL = /\b([A-Z])[:;!] ?/g;
export const CONJUNCTION = / (?:[&+]|and) /i;

// Words that mark a capitalised phrase as a title or a place, not a person.
const SUBJECT_WORD =
  /\b(?:architectur\w*|buildings?|house|housing|\w*haus|villa|casa|maison|palazzo|palace|hall|tower|church|chapel|cathedral|temple|museum|gallery|library|school|university|institute|pavilion|bridge|station|theat(?:re|er)|cent(?:re|er)|garden|city|town|street|chair|plan|section|elevation|model|design|works|history|modern|new|space|form|art|study|chapter|volume|series|untitled|\w{3,}(?:tions?|ism|ness|ology|scapes?))\b/;

export function isNameWord(word: string): boolean {
  const foldedWord = foldText(word);
  if (NAME_PARTICLES.has(foldedWord)) return true;
  return (
    /^[\p{Lu}\p{Lo}][\p{L}.'’-]*$/u.test(word) && !CONNECTIVES.has(foldedWord)
  );
}

export function hasOnlyNameWords(text: string): boolean {
  const words = text.split(CONJUNCTION).flatMap(part => part.split(' '));
  return (
    words.length <= MAX_NAME_WORD_COUNT &&
    words.every(isNameWord) &&
    !SUBJECT_WORD.test(foldText(text)) &&
    !BOILERPLATE.test(text)
  );
}

/** True for two or more capitalised words that could be a person's name. */
export function isNameShaped(text: string): boolean {
  const phrase = tidyPhrase(text);
  // "Charles and Ray Eames" is a name, and "Boston and London" is not.
  const hasFullName = phrase
    .split(CONJUNCTION)
    .some(part => part.includes(' '));
  return hasFullName && hasOnlyNameWords(phrase);
}

/** The text before any qualification, place or date that follows a name. */
export function extractLeadingName(text: string): string {
  const [name = ''] = text
    .replace(HONORIFIC, '')
    .replace(MISREAD_INITIAL, '$1. ')
    .split(/[,;(]|(?:^| in | )\d/);
  return tidyPhrase(name);
}

/** Phrases that only look like names, in reading order. */
export function findPossibleNames(texts: string[]): string[] {
  return texts
    .filter(text => !BOILERPLATE.test(text))
    .flatMap(text => text.split(CAPTION_SEPARATOR).map(extractLeadingName))
    .filter(isNameShaped);
}
