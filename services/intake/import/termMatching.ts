/** Finds the vocabulary terms that other tools' keywords name. */

import {TERMS, type ItemType, type Term} from '@/constants/vocabulary';
import {foldText} from '@/utils/foldText';

/** Category labels that usually mean something else in a photo library. */
const AMBIGUOUS_WORD_PATTERN = /^(landscape|model|web|public)s?$/;

/** "Curtain-Wall" and "curtain_wall" both give "curtain wall". */
function toLookupKey(text: string): string {
  return foldText(text).replace(/[\s_-]+/g, ' ');
}

const TERMS_BY_NAME = new Map(
  TERMS.flatMap(term =>
    [term.label, ...term.aliases].map(name => [toLookupKey(name), term]),
  ),
);

/** The vocabulary lists irregular plurals as aliases, and not those in "s". */
function findTerm(key: string): Term | undefined {
  return TERMS_BY_NAME.get(key) ?? TERMS_BY_NAME.get(key.replace(/s$/, ''));
}

/** The type of a type, category or value, whose ids are dotted paths. */
export function getTypeId(term: Term): ItemType {
  return term.id.split('.')[0] as ItemType;
}

/** The terms along one keyword path. A flat keyword is a path of length 1. */
export function matchPathTerms(path: string[]): Term[] {
  const terms: Term[] = [];
  for (const key of path.map(toLookupKey)) {
    const term = findTerm(key);
    if (!term) continue;
    const isUnderItsType = terms.some(({id}) => id === getTypeId(term));
    if (isUnderItsType || !AMBIGUOUS_WORD_PATTERN.test(key)) terms.push(term);
  }
  return terms;
}
