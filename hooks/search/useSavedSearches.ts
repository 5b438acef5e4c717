import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {
  listSavedSearches,
  type SavedSearch,
} from '@/services/archive/savedSearches';
import {countItems} from '@/services/search/groupCounts';
import {formatNumber} from '@/utils/format';

/** In alphabetical order. Undefined while loading. */
export function useSavedSearches(): SavedSearch[] | undefined {
  return useBrowseQuery(['savedSearches'], ({db}) => listSavedSearches(db), {
    isAffectedBy: ({next}) => next.record === 'savedSearch',
  }).data;
}

/** The number of its results, formatted. Undefined while loading. */
export function useSavedSearchCount({
  clauses,
}: SavedSearch): string | undefined {
  return useBrowseQuery(['savedSearchCount', clauses], async ({db}) =>
    formatNumber(await countItems(db, {clauses})),
  ).data;
}
