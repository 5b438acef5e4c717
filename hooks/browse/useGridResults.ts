import {loadGridResults, type GridResults} from '@/services/browse/gridItems';
import type {ItemQuery} from '@/services/search/itemQuery';

import {useBrowseQuery} from './useBrowseQuery';

/** Undefined at first, and the previous query's results while these load. */
export function useGridResults(query: ItemQuery): GridResults | undefined {
  return useBrowseQuery(
    ['gridResults', query],
    archive => loadGridResults(archive, query),
    {keepPrevious: true},
  ).data;
}

/** The number of references in the archive. Undefined while loading. */
export function useArchiveItemCount(): number | undefined {
  return useGridResults({})?.itemCount;
}
