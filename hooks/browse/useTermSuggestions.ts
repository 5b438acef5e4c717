import {router} from 'expo-router';
import {Keyboard} from 'react-native';

import {useEnabledFields} from '@/hooks/useEnabledFields';
import {suggestTerms, type TermLocation} from '@/services/browse/termLocation';
import {useFilterStore} from '@/store/filterStore';
import {useTreeStore} from '@/store/treeStore';

import {openCollection} from './openCollection';

/** Opens the term's grid, above the Reference tree unfolded to the term. */
function jumpToTerm({id, title, scope, ancestorIds}: TermLocation) {
  Keyboard.dismiss();
  // The text or a chosen type could hide the term's items.
  const {filters, updateFilters} = useFilterStore.getState();
  const clauses = filters.clauses?.filter(({filter}) => filter !== 'type');
  updateFilters({text: '', clauses});
  useTreeStore.getState().revealNode(id, ancestorIds);
  router.replace('/reference');
  openCollection(title, scope);
}

export function useTermSuggestions(text = '') {
  const {enabledFields} = useEnabledFields();
  return {terms: suggestTerms(text, enabledFields), jumpToTerm};
}
