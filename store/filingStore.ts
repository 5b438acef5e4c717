import {create} from 'zustand';

import type {Filing} from '@/services/records/filing';
import type {Item} from '@/services/records/records';

type Categories = Pick<Filing, 'category' | 'value'>;

type FilingState = {
  /** What "File these" steps through. Too many ids for a route's parameters. */
  importedIds: string[];
  /** By item id, then by type: what the item was filed as when it left that type. */
  earlierCategories: Record<string, Record<string, Categories>>;
  setImportedIds: (importedIds: string[]) => void;
  rememberCategories: (item: Item) => void;
};

export const useFilingStore = create<FilingState>(set => ({
  importedIds: [],
  earlierCategories: {},
  setImportedIds: importedIds => set({importedIds}),
  rememberCategories: ({id, type, category, value}) => {
    if (type === null) return;
    set(({earlierCategories}) => ({
      earlierCategories: {
        ...earlierCategories,
        [id]: {...earlierCategories[id], [type]: {category, value}},
      },
    }));
  },
}));
