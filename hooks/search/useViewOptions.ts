import {useWholePictures} from '@/hooks/browse/useWholePictures';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {listEnabledSorts, type SortId} from '@/services/search/sorts';

import {useFilters} from './useFilters';

/** How this screen orders and draws its results. */
export function useViewOptions() {
  const sortIds = listEnabledSorts(useEnabledFields().enabledFields);
  const chosenSort = useFilters(state => state.filters.sort);
  const updateFilters = useFilters(state => state.updateFilters);
  return {
    ...useWholePictures(),
    sortIds,
    sortId: sortIds.find(id => id === chosenSort) ?? sortIds[0],
    setSortId: (sort: SortId) => updateFilters({sort}),
  };
}
