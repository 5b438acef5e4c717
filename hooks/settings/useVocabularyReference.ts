import groupBy from 'lodash/groupBy';
import {useState} from 'react';

import {FIELD_LABELS} from '@/constants/fields';
import {listTerms, TERMS} from '@/constants/vocabulary';
import {getTermGroupLabel} from '@/services/editing/termGroups';
import {findTerms} from '@/services/search/termSearch';

/** Each id is the first segment of the ids of its terms. */
const SECTIONS = [
  ...listTerms('type'),
  {id: 'room', label: FIELD_LABELS.room},
  {id: 'material', label: FIELD_LABELS.materials},
  {id: 'concept', label: FIELD_LABELS.concepts},
];

/** The terms of one section, or those that match the search text, by group. */
export function useVocabularyReference() {
  const [text, setText] = useState('');
  const [sectionId, setSectionId] = useState('building');
  const isSearching = text.trim() !== '';
  const terms = isSearching
    ? findTerms(text)
    : TERMS.filter(term => term.id.startsWith(`${sectionId}.`));

  return {
    text,
    setText,
    sections: isSearching ? null : SECTIONS,
    sectionId,
    setSectionId,
    groups: Object.entries(groupBy(terms, getTermGroupLabel)),
  };
}
