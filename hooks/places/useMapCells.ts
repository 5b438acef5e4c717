import {useMemo} from 'react';

import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import type {MapCell} from '@/services/capabilities/places';
import {
  listDetailCells,
  mergeOverviewCells,
  needsDetailCells,
  type MapOverview,
} from '@/services/places/mapCells';
import {addOverscan, type Viewport} from '@/services/places/viewport';

/** The overview stands in until a close view's own cells have loaded. */
export function useMapCells(
  {query, cells}: MapOverview,
  viewport: Viewport,
): MapCell[] {
  const needsDetail = needsDetailCells(viewport);
  const {data: detailCells} = useBrowseQuery(
    ['mapCells', query, viewport],
    archive => listDetailCells(archive, query, addOverscan(viewport)),
    {enabled: needsDetail, keepPrevious: needsDetail},
  );
  return useMemo(
    () => detailCells ?? mergeOverviewCells(cells, viewport),
    [detailCells, cells, viewport],
  );
}
