/** Recognises an address with no street word: "17 Bankside", "Damrak 1". */

import once from 'lodash/once';

import {TERMS} from '@/constants/vocabulary';
import {splitWords} from '@/utils/fileNames';

/** What people count or number, besides the words of the vocabulary. */
const COMMON_WORDS =
  'about after angle approx area before chapter copy day dimension draft edition entry example expo final grade group habitat idea image img issue item layer layout length line location lot meeting no note option pair panorama pavilion phase photo pic picture piece point project proposal ref reference rev revision riser rule sample scan scene scheme series set sheet shot side size slide span stage storey story sunrise sunset terminal test thing top total tower tread trip unit untitled variant version video visit vol volume week width wing year zone ' +
  'january february march april may june july august september october november december';

const CLAUSE_SEPARATOR = /[,;|()]|: | [-–—] | at /;
const NAME_WORD = "\\p{Lu}[\\p{Ll}'’][\\p{L}'’-]{0,30}";
const NAME = `${NAME_WORD}(?: (?:\\p{Ll}{1,3} ){0,2}${NAME_WORD}){0,3}`;
// "Siza 1999" has a year.
const HOUSE_NUMBER =
  '(?!(?:1[4-9]|20)\\d\\d)[1-9]\\d{0,3}[a-fA-F]?(?:[-/]\\d{1,3}){0,2}';
const NUMBERED_NAME = new RegExp(
  `^(?:${HOUSE_NUMBER} (${NAME})|(${NAME}) ${HOUSE_NUMBER}(?: \\p{L}+){0,2})$`,
  'u',
);

const getDescriptiveWords = once(() => {
  const names = TERMS.flatMap(({label, aliases}) => [label, ...aliases]);
  return new Set([COMMON_WORDS, ...names].flatMap(splitWords));
});

function isDescriptive(word: string): boolean {
  const words = getDescriptiveWords();
  return words.has(word) || words.has(word.replace(/s$/, ''));
}

/** False for "Kitchen 2" and "3 Red Doors", whose words describe. */
export function containsNumberedName(text: string): boolean {
  return text.split(CLAUSE_SEPARATOR).some(clause => {
    const match = NUMBERED_NAME.exec(clause.trim());
    const name = match?.[1] ?? match?.[2];
    return name !== undefined && !splitWords(name).some(isDescriptive);
  });
}
