/**
 * Search text is folded and has a space before every token, so a substring
 * test for " art" matches only from the start of a word. Each punctuation mark
 * and each character of a script without spaces is a token of its own.
 */

import {foldText} from '@/utils/foldText';

import {formatYear} from './caption';
import {getTagLabel, listFilingLabels} from './filing';
import type {Item} from './records';

// Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han and Hangul.
const UNSPACED_SCRIPTS =
  '\\u0e00-\\u109f\\u1780-\\u17ff\\u3005-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{323af}';

const TOKEN_PATTERN = new RegExp(
  `(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}\\p{M}])+|[^\\s\\p{C}]`,
  'gu',
);

// "Aalto, Alvar" should find "Alvar Aalto".
const TRAILING_PUNCTUATION = /([^,.;:])[,.;:]+$/;

function tokenizeText(text: string): string {
  const tokens = foldText(text).match(TOKEN_PATTERN);
  return tokens ? ` ${tokens.join(' ')}` : '';
}

/** `item` must already have its disabled fields hidden. */
export function buildSearchText(item: Item, projectName?: string): string {
  const fields = [
    ...listFilingLabels(item),
    ...item.tags.map(getTagLabel),
    item.title,
    item.author,
    item.year === null ? null : formatYear(item.year),
    projectName,
    item.placeName,
    item.note,
    item.recognisedText,
  ];
  return fields.flatMap(text => (text ? tokenizeText(text) : [])).join('\n');
}

/** The substrings that search text must all contain to match `query`. */
export function parseSearchTerms(query: string): string[] {
  const terms = query
    .split(/\s+/)
    .map(word => tokenizeText(word.replace(TRAILING_PUNCTUATION, '$1')));
  return [...new Set(terms)].filter(Boolean);
}
