import {create} from 'zustand';

import type {ItemQuery} from '@/services/search/itemQuery';

type FilterState = {
  filters: ItemQuery;
  updateFilters: (filters: ItemQuery) => void;
  clearFilters: () => void;
};

export const useFilterStore = create<FilterState>(set => ({
  filters: {},
  updateFilters: filters =>
    set(state => ({filters: {...state.filters, ...filters}})),
  clearFilters: () => set({filters: {}}),
}));
