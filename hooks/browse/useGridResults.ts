import {loadGridResults, type GridResults} from '@/services/browse/gridItems';
import type {ItemQuery} from '@/services/search/itemQuery';

import {useScopedQuery} from './useActiveQuery';
import {useBrowseQuery} from './useBrowseQuery';
import {useWholePictures} from './useWholePictures';

/** Undefined at first, and the previous query's results while these load. */
export function useGridResults(query: ItemQuery): GridResults | undefined {
  const {showsWholePictures} = useWholePictures();
  return useBrowseQuery(
    ['gridResults', query, showsWholePictures],
    archive => loadGridResults(archive, query, showsWholePictures),
    {keepPrevious: true},
  ).data;
}

/** The results of this screen's scope, search and filters. */
export function useScreenResults(): GridResults | undefined {
  return useGridResults(useScopedQuery());
}

/** The number of references in the archive. Undefined while loading. */
export function useArchiveItemCount(): number | undefined {
  return useGridResults({})?.itemCount;
}
