/** Finds vocabulary terms by label or alias. */

import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import {TERMS, type Term} from '@/constants/vocabulary';

import {tokenizeText} from './searchText';

type TermNames = {term: Term; label: string; aliases: string[]};

/** Folded, with one space before each token: " brise soleil". */
export function toWordSearchText(name: string): string {
  return tokenizeText(name)
    .map(token => ` ${token}`)
    .join('');
}

const listTermNames = once((): TermNames[] =>
  TERMS.map(term => ({
    term,
    label: toWordSearchText(term.label),
    aliases: term.aliases.map(toWordSearchText),
  })),
);

/** 0 for the best kind of match, and -1 for none. */
function rankMatch({label, aliases}: TermNames, query: string): number {
  return [
    label === query,
    aliases.includes(query),
    label.startsWith(query),
    label.includes(query),
    aliases.some(alias => alias.startsWith(query)),
    aliases.some(alias => alias.includes(query)),
    [label, ...aliases].some(name => `${name}s` === query),
  ].indexOf(true);
}

/** Terms with a name that matches from the start of a word, best first. */
export function findTerms(text: string): Term[] {
  const query = toWordSearchText(text);
  if (query === '') return [];
  const matches = listTermNames()
    .map(names => ({term: names.term, rank: rankMatch(names, query)}))
    .filter(({rank}) => rank >= 0);
  return sortBy(matches, 'rank').map(({term}) => term);
}
