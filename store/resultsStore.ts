import {create} from 'zustand';

import type {ItemQuery} from '@/services/search/itemQuery';

type ResultsState = {
  /** The results that item detail swipes through, set by the grid that opens it. */
  query: ItemQuery;
  setQuery: (query: ItemQuery) => void;
};

export const useResultsStore = create<ResultsState>(set => ({
  query: {},
  setQuery: query => set({query}),
}));
