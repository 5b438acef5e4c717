/** The bundled, read-only filing vocabulary and look-ups into it. */

import groupBy from 'lodash/groupBy';

import vocabulary from '@/assets/vocabulary.json';

export const ITEM_TYPES = ['building', 'element', 'graphic'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export type Term = {
  id: string;
  facet: 'type' | 'category' | 'room' | 'material' | 'concept';
  parentId: string | null;
  label: string;
  /** The term that this is a kind of: Plywood is Timber. */
  broaderId?: string;
  /** Other words for the same thing: "wood" for Timber. */
  synonyms: string[];
  /** Kinds of it that have no term of their own: "oak" for Timber. */
  narrowerWords: string[];
  /** Both of those: every word that is filed under this term. */
  aliases: string[];
};

export const TERMS = vocabulary.map(term => ({
  ...term,
  aliases: [...term.synonyms, ...term.narrowerWords],
})) as Term[];

const TERMS_BY_ID = new Map(TERMS.map(term => [term.id, term]));
const TERMS_BY_FACET = groupBy(TERMS, term => term.facet);
const CATEGORIES_BY_PARENT = groupBy(TERMS_BY_FACET.category, 'parentId');
const TERMS_BY_BROADER_ID = groupBy(TERMS, 'broaderId');

export function getTerm(id: string): Term | undefined {
  return TERMS_BY_ID.get(id);
}

/** An id from a newer vocabulary is shown as its last segment. */
export function getTermLabel(id: string): string {
  return getTerm(id)?.label ?? id.slice(id.lastIndexOf('.') + 1);
}

export function listTerms(facet: Term['facet']): Term[] {
  return TERMS_BY_FACET[facet] ?? [];
}

/** The categories of a type, or the values of an Element category. */
export function listChildTerms(parentId: string): Term[] {
  return CATEGORIES_BY_PARENT[parentId] ?? [];
}

/** `id` and the ids of all terms that are kinds of it. */
export function expandTerm(id: string): string[] {
  const narrowerTerms = TERMS_BY_BROADER_ID[id] ?? [];
  return [id, ...narrowerTerms.flatMap(term => expandTerm(term.id))];
}
