/** Recognises an address with no street word: "17 Bankside", "Rose Cottage". */

import once from 'lodash/once';

import {TERMS} from '@/constants/vocabulary';
import {splitWords} from '@/utils/fileNames';

/** What people count or number, besides the words of the vocabulary. */
const COMMON_WORDS = `
  about aerial after album alternative angle approx archive area attempt autumn
  batch before board category chapter class client collection colour competition
  concept copy crit day diameter dimension draft edition entry example
  exercise experiment expo final finish folder gauge grade group habitat idea
  image img issue item iteration keyword label layer layout lecture length
  lesson line location lot meeting mockup month no note option order pair
  panorama pavilion people phase photo pic picture piece pitch point precedent
  print project proof proposal radius ref reference rev review revision riser
  round rule sample scan scene scheme season semester series set sheet shot
  side size slide span spring stage storey story summer sunrise sunset take
  team terminal test theme thickness thing title top topic total tower tread
  trip unit untitled variant variation version video visit vol volume week
  weight width wing winter year zone january february march april may june
  july august september october november december`;

const CLAUSE_SEPARATOR = /,(?! \d+$)|[;|()]|: | [-–—] | at /;
const NAME_WORD = "\\p{Lu}[\\p{Ll}'’][\\p{L}'’-]{0,30}";
// Without a capital, "3 lamps" and "3 sided" are counts.
const UNCASED_NAME = '\\p{L}{5,30}(?<![sS]|ed)';
const NAME = `${NAME_WORD}(?: (?:\\p{Ll}{1,3} ){0,2}${NAME_WORD}){0,3}|${UNCASED_NAME}`;
// "Siza 1999" has a year.
const HOUSE_NUMBER =
  '(?!(?:1[4-9]|20)\\d\\d)[1-9]\\d{0,3}[a-fA-F]?(?:[-/]\\d{1,3}){0,2}';
const NUMBERED_NAME = new RegExp(
  `^(?:${HOUSE_NUMBER} (${NAME})|(?:\\p{Lu}\\. )?(${NAME}),? ${HOUSE_NUMBER}(?: \\p{L}+){0,2})$`,
  'u',
);

const WORD = /\p{L}[\p{L}'’-]*/gu;
// The letter is that of "17a".
const NAME_PART = /^(?:\p{Lu}|[a-f]$)/u;
// "with 3 Eames chairs", "4 Doric columns" and "3 Red Doors" are counts.
// "17 Bankside stairs" may not be one.
const COUNTS = [
  '(?:with|and) \\d{1,4} \\p{L}{1,30}',
  '\\d{1,4} \\p{L}{1,30}(?:ic|an|esque|ese|ish|ist|ed)',
  '\\b\\d \\p{L}{1,30}(?= \\p{Lu})',
];
const COUNTED_PLURAL = new RegExp(
  `(?:${COUNTS.join('|')}) (\\p{L}{1,30}s)(?!\\p{L})`,
  'gu',
);

// "House" and "Villa" are left out, since most famous works are named so.
const HOUSE_WORD =
  'Barn|Bungalow|Cottages?|Croft|Farm|Farmhouse|Grange|Lodge|Manor|Manse|Oast|Parsonage|Rectory|Vicarage';
const HOUSE_NAME = new RegExp(
  `${NAME_WORD}(?<!The|An) (?:${HOUSE_WORD})(?!\\p{L})`,
  'u',
);

const getDescriptiveWords = once(() => {
  const names = TERMS.flatMap(({label, aliases}) => [label, ...aliases]);
  return new Set([COMMON_WORDS, ...names].flatMap(splitWords));
});

function hasDescriptiveWord(text: string): boolean {
  const words = getDescriptiveWords();
  return splitWords(text).some(
    word => words.has(word) || words.has(word.replace(/s$/, '')),
  );
}

function isNumberedName(clause: string): boolean {
  const match = NUMBERED_NAME.exec(clause);
  const name = match?.[1] ?? match?.[2];
  return name !== undefined && !hasDescriptiveWord(name);
}

/** The runs of numbers and proper names: "17 Bankside" in "Kitchen 17 Bankside". */
function listNameRuns(clause: string): string[] {
  const uncountedText = clause.replace(
    COUNTED_PLURAL,
    (phrase, noun: string) => (hasDescriptiveWord(noun) ? '|' : phrase),
  );
  return uncountedText
    .replace(WORD, word =>
      NAME_PART.test(word) && !hasDescriptiveWord(word) ? word : '|',
    )
    .split('|');
}

/** False for "Kitchen 2" and "3 Red Doors", whose words describe. */
export function containsHouseName(text: string): boolean {
  if (HOUSE_NAME.test(text)) return true;
  return text
    .split(CLAUSE_SEPARATOR)
    .flatMap(clause => [clause, ...listNameRuns(clause)])
    .some(clause => isNumberedName(clause.trim()));
}
