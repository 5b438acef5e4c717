import isEqual from 'lodash/isEqual';
import xor from 'lodash/xor';
import {useState} from 'react';

import {useActiveQuery, useScopedQuery} from '@/hooks/browse/useActiveQuery';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {useGridResults} from '@/hooks/browse/useGridResults';
import {
  countChoices,
  countNegatedChoices,
} from '@/services/search/filterChoices';
import {PINNED_FILTER_IDS, type FilterId} from '@/services/search/filters';

import {useScope} from './useFilters';

export type FilterSheetView = ReturnType<typeof useFilterSheetView>;

/** The state of the Filter sheet itself, which ends when it closes. */
export function useFilterSheetView() {
  const [openIds, setOpenIds] = useState(PINNED_FILTER_IDS);
  const [isNegating, setIsNegating] = useState(false);
  return {
    openIds,
    toggleOpen: (id: FilterId) => setOpenIds(ids => xor(ids, [id])),
    /** The next choice becomes "not". */
    isNegating,
    setIsNegating,
  };
}

/** Counts only the filters whose choices are in view. Undefined at first. */
export function useChoiceCounts({openIds, isNegating}: FilterSheetView) {
  const query = useActiveQuery();
  const scope = useScope();
  const scopedQuery = useScopedQuery();
  const results = useGridResults(scopedQuery);
  const count = isNegating ? countNegatedChoices : countChoices;
  return useBrowseQuery(
    ['filterChoices', query, scope, openIds, isNegating],
    ({db}) => count(db, query, scope, openIds),
    // Counting first would hold up the grid, which shares the connection.
    {keepPrevious: true, enabled: isEqual(results?.query, scopedQuery)},
  ).data;
}
