import {createContext, useContext, useMemo} from 'react';
import {useStore} from 'zustand';

import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import type {FilterContext} from '@/services/search/filterKinds';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useFilterStore, type FilterState} from '@/store/filterStore';

type FilterScope = {store: typeof useFilterStore; scope: ItemQuery};

/** The items that a screen searches among, and the store of its filters. */
export const FilterScopeContext = createContext<FilterScope>({
  store: useFilterStore,
  scope: {},
});

export function useFilters<Value>(
  select: (state: FilterState) => Value,
): Value {
  return useStore(useContext(FilterScopeContext).store, select);
}

export function useScope(): ItemQuery {
  return useContext(FilterScopeContext).scope;
}

export function useFilterContext(): FilterContext {
  const {enabledFields} = useEnabledFields();
  const projects = useProjects();
  return useMemo(
    () => ({enabledFields, projects: projects ?? []}),
    [enabledFields, projects],
  );
}
