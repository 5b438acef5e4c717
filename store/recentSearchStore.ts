import uniqBy from 'lodash/uniqBy';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {toNameKey} from '@/utils/foldText';

import {getPersistOptions} from './persistence';

const MAX_RECENT_COUNT = 6;

type RecentSearchState = {
  /** The latest first. They stay on this device. */
  texts: string[];
  addSearch: (text: string) => void;
  clearSearches: () => void;
};

export const useRecentSearchStore = create<RecentSearchState>()(
  persist(
    set => ({
      texts: [],
      addSearch: text =>
        set(({texts}) => ({
          texts: uniqBy([text, ...texts], toNameKey).slice(0, MAX_RECENT_COUNT),
        })),
      clearSearches: () => set({texts: []}),
    }),
    getPersistOptions('recentSearches'),
  ),
);
