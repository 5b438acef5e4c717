import {create} from 'zustand';

import type {ItemQuery} from '@/services/search/itemQuery';

type Filters = Pick<ItemQuery, 'text' | 'clauses' | 'sort'>;

export type FilterState = {
  filters: Filters;
  updateFilters: (filters: Filters) => void;
  /** Keeps the sort. */
  clearFilters: () => void;
};

export const createFilterStore = (initialFilters: Filters) =>
  create<FilterState>(set => ({
    filters: initialFilters,
    updateFilters: filters =>
      set(state => ({filters: {...state.filters, ...filters}})),
    clearFilters: () => set(state => ({filters: {sort: state.filters.sort}})),
  }));

/** Shared by the four browse modes. A collection has a store of its own. */
export const useFilterStore = createFilterStore({});
