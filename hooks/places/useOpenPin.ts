import {useCallback} from 'react';

import {openCollection} from '@/hooks/browse/openCollection';
import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {MapCell} from '@/services/capabilities/places';
import {countItemsByPlace, formatPinTitle} from '@/services/places/placeCounts';
import type {ItemQuery} from '@/services/search/itemQuery';

/** Returns a stable function that opens the grid of a pin's cells. */
export function useOpenPin(query: ItemQuery) {
  const {archive} = useServices();
  return useCallback(
    (cells: MapCell[]) =>
      runAction('This place could not be opened', async () => {
        const areas = cells.map(cell => cell.bounds);
        const counts = await countItemsByPlace(archive, {...query, areas});
        openCollection(formatPinTitle(counts), {areas});
      }),
    [archive, query],
  );
}
