/** Where each term lives: the group of buttons that holds it. */

import {FIELD_LABELS, type OptionalField} from '@/constants/fields';
import {
  getTermLabel,
  listChildTerms,
  listTerms,
  type Term,
} from '@/constants/vocabulary';

const SWITCH_BY_FACET: Partial<Record<Term['facet'], OptionalField>> = {
  room: 'room',
  material: 'materials',
  concept: 'concepts',
};

export function isTermEnabled(
  term: Term,
  enabledFields: readonly string[],
): boolean {
  const field = SWITCH_BY_FACET[term.facet];
  return field === undefined || enabledFields.includes(field);
}

/** "Type", "Building", "Openings", "Room" or "Materials". */
export function getTermGroupLabel({facet, parentId}: Term): string {
  const field = SWITCH_BY_FACET[facet];
  if (field) return FIELD_LABELS[field];
  return parentId === null ? 'Type' : getTermLabel(parentId);
}

/** Includes `term` itself. */
export function listSiblingTerms({facet, parentId}: Term): Term[] {
  return facet === 'category' && parentId !== null
    ? listChildTerms(parentId)
    : listTerms(facet);
}
