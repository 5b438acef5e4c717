/** Splits typed text into the parts that an item must match, or must not. */

import takeWhile from 'lodash/takeWhile';

import {tokenizeText} from './searchText';
import {findMeaning, type Meaning} from './wordMeanings';

/** A typed word, or all the words inside a pair of quotes. */
export type Word = {
  text: string;
  /** Where `text` starts in the search. */
  index: number;
  /** They must match in a row. */
  tokens: string[];
  isQuoted: boolean;
  /** Its last token may be only the beginning of a word. */
  isPrefix: boolean;
  isExcluded: boolean;
};

/** An item matches if it has all of `words`, or has their meaning. */
export type SearchPart = Meaning & {words: Word[]; isExcluded: boolean};

// Each word deepens the SQL expression, which SQLite limits to 1,000.
export const MAX_SEARCH_LENGTH = 200;
const MAX_PHRASE_LENGTH = 3;

const QUOTES = '"“”„«»';
const WORD_PATTERN = new RegExp(
  `([-–—−]?)(?:[${QUOTES}]([^${QUOTES}]*)([${QUOTES}]?)` +
    `|(\\d{4} [-–] \\d{4}|[^\\s,;，；、${QUOTES}]+))`,
  'g',
);
const POSSESSIVE = /(\p{L})['’]s$/iu;

const STOP_WORDS = new Set(
  'a an and at by for from in of on the with &'.split(' '),
);

function splitWords(search: string): Word[] {
  const words = [...search.matchAll(WORD_PATTERN)].map((match): Word => {
    const [, minus = '', quotedText, closingQuote, bareText = ''] = match;
    const isQuoted = quotedText !== undefined;
    const text = quotedText ?? bareText.replaceAll(' ', '');
    return {
      text,
      index: match.index + minus.length + Number(isQuoted),
      tokens: tokenizeText(text.replace(POSSESSIVE, '$1')),
      isQuoted,
      isPrefix: !closingQuote,
      isExcluded: minus !== '',
    };
  });
  return words.filter(word => word.tokens.length > 0);
}

const isPlainWord = (word: Word) => !word.isQuoted && !word.isExcluded;

/** The longest phrase with a meaning that starts at `first`, or `first` alone. */
function readPart(first: Word, following: Word[]): SearchPart {
  const run = takeWhile([first, ...following], isPlainWord);
  for (let length = run.length; length > 1; length -= 1) {
    const words = run.slice(0, length);
    const meaning = findMeaning(words.map(word => word.text).join(' '));
    if (meaning) return {...meaning, words, isExcluded: false};
  }
  return {
    label: first.isQuoted ? `“${first.text}”` : first.text,
    ...findMeaning(first.text),
    words: [first],
    isExcluded: first.isExcluded,
  };
}

function isStopWord({words}: SearchPart): boolean {
  return words.every(
    word => isPlainWord(word) && STOP_WORDS.has(word.tokens.join(' ')),
  );
}

export function parseSearch(search: string): SearchPart[] {
  const words = splitWords(search.slice(0, MAX_SEARCH_LENGTH));
  const parts: SearchPart[] = [];
  while (words[0]) {
    const part = readPart(words[0], words.slice(1, MAX_PHRASE_LENGTH));
    parts.push(part);
    words.splice(0, part.words.length);
  }
  const significantParts = parts.filter(part => !isStopWord(part));
  return significantParts.length > 0 ? significantParts : parts;
}
