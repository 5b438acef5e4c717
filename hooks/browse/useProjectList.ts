import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';

import {listProjectSummaries} from '@/services/browse/projectSummaries';
import {useFilterStore} from '@/store/filterStore';

import {useActiveQuery} from './useActiveQuery';
import {useBrowseQuery} from './useBrowseQuery';

export function useProjectList() {
  const query = useActiveQuery();
  const clearFilters = useFilterStore(state => state.clearFilters);
  const [isCreating, setIsCreating] = useState(false);
  const {data} = useBrowseQuery(
    ['projectSummaries', query],
    async archive => ({
      projects: await listProjectSummaries(archive, query),
      isFiltered: !isEmpty(query),
    }),
    {keepPrevious: true},
  );

  function finishCreating() {
    // The new project is empty, so any filter would hide it.
    clearFilters();
    setIsCreating(false);
  }

  return {
    list: data,
    isCreating,
    startCreating: () => setIsCreating(true),
    cancelCreating: () => setIsCreating(false),
    finishCreating,
  };
}
