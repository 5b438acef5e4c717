/** Where each vocabulary term sits in the Reference tree. */

import type {OptionalField} from '@/constants/fields';
import {getTermLabel, type ItemType} from '@/constants/vocabulary';
import type {ItemQuery} from '@/services/search/itemQuery';
import {findTerms} from '@/services/search/termSearch';

const MAX_SUGGESTION_COUNT = 4;

export type TermLocation = {
  id: string;
  /** Names the parent too where a label occurs twice: "Structure · Wall". */
  title: string;
  scope: ItemQuery;
  ancestorIds: string[];
  /** The switch that hides the term, if it has one. */
  field?: OptionalField;
};

export function locateTerm(id: string): TermLocation {
  const [prefix, categoryName, valueName] = id.split('.');
  const term = {id, title: getTermLabel(id)};
  if (prefix === 'material' || prefix === 'concept') {
    const field = `${prefix}s` as const;
    return {...term, scope: {[prefix]: id}, ancestorIds: [field], field};
  }
  if (prefix === 'room') {
    return {
      ...term,
      scope: {room: id},
      ancestorIds: ['building'],
      field: 'room',
    };
  }

  const type = prefix as ItemType;
  if (!categoryName) return {...term, scope: {type}, ancestorIds: []};
  if (!valueName) return {...term, scope: {category: id}, ancestorIds: [type]};
  const category = `${type}.${categoryName}`;
  return {
    id,
    title: `${getTermLabel(category)} · ${term.title}`,
    scope: {value: id},
    ancestorIds: [type, category],
  };
}

/** The best matches for `text` by label or alias, among enabled fields. */
export function suggestTerms(
  text: string,
  enabledFields: readonly string[],
): TermLocation[] {
  return findTerms(text)
    .map(term => locateTerm(term.id))
    .filter(({field}) => field === undefined || enabledFields.includes(field))
    .slice(0, MAX_SUGGESTION_COUNT);
}
