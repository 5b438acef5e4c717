/** Finds who made a work, from bylines, life dates and the shape of names. */

import {foldText} from '@/utils/foldText';

import {
  CAPTION_SEPARATOR,
  CONNECTIVES,
  NAME_PARTICLES,
  tidyPhrase,
} from './phrases';
import {findLifeDates} from './years';

const MAX_NAME_WORD_COUNT = 6;

/** Imprints, rights and credit lines: neither a title nor an author. */
export const BOILERPLATE =
  /©|\b(?:copyright|all rights|(?:re-?)?printed|published|publish(?:ers?|ing)|press|verlag|company|ltd|inc|editions?|editor(?:[aei]|ial)|isbn|gift of|lent by|on loan|courtesy|bequest|purchased?|acquired|photo(?:graph)?(?::| by)|scale 1)\b/i;

// Architect, artist, author and designer, in western European languages.
const ROLE =
  'ar(?:ch|k|qu)ite[ckt]?t(?:[aeio]?s?|e[nr]|in)|artist[ae]?|künstler(?:in)?|auth?or[ae]?|auteur|designer';
const BYLINE = new RegExp(
  `(?:^(?:by|par|von(?=$))|\\b(?:written|edited|designed|drawn|built|painted|text) by|^(?:${ROLE}) ?:)(?:[\\s:]+|$)(.*)`,
  'i',
);
const ROLE_SUFFIX = new RegExp(`^(.+), (?:${ROLE}|engineer|editor)\\b`, 'i');
const PRACTICE =
  /\S.* (?:architects|architekten|architectes|arkitekter|arquitectos|architetti|associates|partners)\.?$|^(?:atelier|studio) \S/i;
const HONORIFIC =
  /^(?:mr|mrs|ms|miss|dr|prof|professor|sir|dame|rev)\b[.,]?\s*/i;
// A speck above the full stop of an initial makes it a colon or the like.
const MISREAD_INITIAL = /\b([A-Z])[:;!] ?/g;
const CONJUNCTION = / (?:[&+]|and) /;
const NATIONALITY = /^\p{L}+(?:an|ish|ese|ch|iss|eek|i)$/iu;

// Words that mark a capitalised phrase as a title or a place, not a person.
const SUBJECT_WORD =
  /\b(?:architectur\w*|buildings?|house|housing|\w*haus|villa|casa|maison|palazzo|palace|hall|tower|church|chapel|cathedral|temple|museum|gallery|library|school|university|institute|pavilion|bridge|station|theat(?:re|er)|cent(?:re|er)|garden|city|town|street|chair|plan|section|elevation|model|design|works|history|modern|new|space|form|art|study|chapter|volume|series|untitled|\w{3,}(?:tions?|ism|ness|ology|scapes?))\b/;

/** `lineIndexes` are the lines that the credit is written on. */
export type Credit = {name: string; lineIndexes: number[]};

function isNameWord(word: string): boolean {
  const foldedWord = foldText(word);
  if (NAME_PARTICLES.has(foldedWord)) return true;
  return (
    /^[\p{Lu}\p{Lo}][\p{L}.'’-]*$/u.test(word) && !CONNECTIVES.has(foldedWord)
  );
}

function hasOnlyNameWords(text: string): boolean {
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
function extractLeadingName(text: string): string {
  const [name = ''] = text
    .replace(HONORIFIC, '')
    .replace(MISREAD_INITIAL, '$1. ')
    .split(/[,;(\d]| in \d/);
  return tidyPhrase(name);
}

function findBylineCredit(texts: string[], index: number): Credit | null {
  const match = BYLINE.exec(texts[index] ?? '');
  if (!match) return null;
  const nameIndex = match[1] ? index : index + 1;
  const nameText = match[1] || (texts[nameIndex] ?? '');
  const startsInLowerCase = /^\p{Ll}/u.test(nameText);
  if (startsInLowerCase || BOILERPLATE.test(nameText)) return null;
  return {name: extractLeadingName(nameText), lineIndexes: [index, nameIndex]};
}

/** "Alvar Aalto (1898–1976)", or the name above "Finnish, 1898–1976". */
function findLifeDateCredit(texts: string[], index: number): Credit | null {
  const text = texts[index] ?? '';
  if (findLifeDates(text).length === 0) return null;
  const name = extractLeadingName(text);
  if (isNameShaped(name)) return {name, lineIndexes: [index]};
  const nameAbove = extractLeadingName(texts[index - 1] ?? '');
  if (hasOnlyNameWords(nameAbove)) {
    return {name: nameAbove, lineIndexes: [index - 1, index]};
  }
  const isMononym = hasOnlyNameWords(name) && !NATIONALITY.test(name);
  return isMononym ? {name, lineIndexes: [index]} : null;
}

function findRoleCredit(texts: string[], index: number): Credit | null {
  const text = texts[index] ?? '';
  const name = tidyPhrase(ROLE_SUFFIX.exec(text)?.[1] ?? text);
  const hasRole = ROLE_SUFFIX.test(text) || PRACTICE.test(text);
  return hasRole && hasOnlyNameWords(name)
    ? {name, lineIndexes: [index]}
    : null;
}

/** The names that the text itself marks as authors, in reading order. */
export function findCredits(texts: string[]): Credit[] {
  return texts.flatMap(
    (_, index) =>
      findBylineCredit(texts, index) ??
      findLifeDateCredit(texts, index) ??
      findRoleCredit(texts, index) ??
      [],
  );
}

/** Phrases that only look like names, in reading order. */
export function findPossibleNames(texts: string[]): string[] {
  return texts
    .filter(text => !BOILERPLATE.test(text))
    .flatMap(text => text.split(CAPTION_SEPARATOR).map(extractLeadingName))
    .filter(isNameShaped);
}
