import {useContext} from 'react';

import {
  addChoice,
  listVisibleChoices,
  removeChoice,
  type Choice,
} from '@/services/search/clauses';

import {FilterScopeContext, useFilterContext, useFilters} from './useFilters';

/** The active filters, without the search text. */
export function useChoices() {
  const {store} = useContext(FilterScopeContext);
  const clauses = useFilters(state => state.filters.clauses);
  const context = useFilterContext();

  // Reads the store, because two taps can come before the next render.
  function applyChoice(apply: typeof addChoice, choice: Choice) {
    const {filters, updateFilters} = store.getState();
    updateFilters({clauses: apply(filters.clauses ?? [], choice)});
  }

  return {
    choices: listVisibleChoices(clauses ?? [], context),
    selectChoice: (choice: Choice) => applyChoice(addChoice, choice),
    deselectChoice: (choice: Choice) => applyChoice(removeChoice, choice),
    clearChoices: () => store.getState().updateFilters({clauses: []}),
  };
}
