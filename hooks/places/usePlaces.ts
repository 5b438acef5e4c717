import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {listOverviewCells} from '@/services/places/mapCells';
import {countItemsByPlace} from '@/services/places/placeCounts';

import {useIsLocationDenied} from './useIsLocationDenied';

const KEEP_PREVIOUS = {keepPrevious: true};

/** `overview` and `counts` are undefined while they first load. */
export function usePlaces() {
  const query = useActiveQuery();
  // The query is kept with its cells, so the map refits once they have arrived.
  const {data: overview} = useBrowseQuery(
    ['mapOverview', query],
    async archive => ({query, cells: await listOverviewCells(archive, query)}),
    KEEP_PREVIOUS,
  );
  const {data: counts} = useBrowseQuery(
    ['placeCounts', query],
    archive => countItemsByPlace(archive, query),
    KEEP_PREVIOUS,
  );
  const isLocationDenied = useIsLocationDenied();
  const isEmpty =
    overview?.cells.length === 0 &&
    counts?.withoutLocationCount === 0 &&
    counts.places.length === 0;

  return {
    overview,
    counts,
    isLocationDenied,
    hasNoMatches: isEmpty && Object.keys(query).length > 0,
  };
}
