/** What a word or phrase stands for besides its own letters. */

import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import pluralize from 'pluralize';

import {COLOURS, type Colour} from '@/constants/colours';
import {TERMS, type Term} from '@/constants/vocabulary';
import {foldText} from '@/utils/foldText';

import {parseDateMeaning, type DateMeaning} from './dateMeanings';
import {tokenizeText} from './searchText';

export type Meaning = DateMeaning & {
  /** The terms that it names. */
  terms?: Term[];
  /** The terms that it is only a kind of. */
  broaderTerms?: Term[];
  colour?: Colour;
};

// Shorter words inflect to unrelated ones: "mies" to "my", "us" to "me".
const INFLECTED_WORD = /^[a-z]{3,}$/;

/** `tokens` as a phrase, then with the last in the singular and the plural. */
export function listInflections(tokens: string[]): string[] {
  const word = tokens.at(-1) ?? '';
  const forms = INFLECTED_WORD.test(word)
    ? [pluralize.singular(word), pluralize.plural(word)]
    : [];
  return uniq([word, ...forms.filter(form => INFLECTED_WORD.test(form))]).map(
    form => [...tokens.slice(0, -1), form].join(' '),
  );
}

function createTermLookup(listNames: (term: Term) => string[]) {
  const getEntriesByName = once(() => {
    const entries = TERMS.flatMap(term =>
      listNames(term).map(name => ({term, name: tokenizeText(name).join(' ')})),
    );
    return new Map(Object.entries(groupBy(entries, 'name')));
  });
  return (phrases: string[]) =>
    uniq(
      phrases
        .flatMap(phrase => getEntriesByName().get(phrase) ?? [])
        .map(({term}) => term),
    );
}

const findNamedTerms = createTermLookup(term => [term.label, ...term.synonyms]);
const findBroaderTerms = createTermLookup(term => term.narrowerWords);

export const formatTerms = (terms: Term[]) =>
  uniq(terms.map(term => term.label)).join(' or ');

export function findMeaning(text: string): Meaning | undefined {
  const tokens = tokenizeText(text);
  const phrases = listInflections(tokens);
  const terms = findNamedTerms(phrases);
  if (terms.length > 0) return {label: formatTerms(terms), terms};

  const broaderTerms = findBroaderTerms(phrases);
  if (broaderTerms.length > 0) return {label: text, broaderTerms};

  const colour = tokens.join(' ').replace('gray', 'grey') as Colour;
  return Object.hasOwn(COLOURS, colour)
    ? {label: COLOURS[colour].label, colour}
    : parseDateMeaning(foldText(text));
}
