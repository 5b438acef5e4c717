import {useMemo} from 'react';

import {
  useFilterContext,
  useFilters,
  useScope,
} from '@/hooks/search/useFilters';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {removeHiddenChoices} from '@/services/search/clauses';
import {combineQueries, type ItemQuery} from '@/services/search/itemQuery';
import {listEnabledSorts} from '@/services/search/sorts';

/**
 * The search text and filters of this screen, or `{}`. A filter on a disabled
 * field or a deleted project is left out.
 */
export function useActiveQuery(): ItemQuery {
  const text = useFilters(state => state.filters.text?.trim());
  const allClauses = useFilters(state => state.filters.clauses);
  const context = useFilterContext();
  return useMemo(() => {
    const clauses = removeHiddenChoices(allClauses ?? [], context);
    return {...(text && {text}), ...(clauses.length > 0 && {clauses})};
  }, [text, allClauses, context]);
}

/** What this screen's grid shows: its scope, under its search, filters and sort. */
export function useScopedQuery(): ItemQuery {
  const activeQuery = useActiveQuery();
  const scope = useScope();
  const {enabledFields} = useEnabledFields();
  const sort = useFilters(({filters}) =>
    listEnabledSorts(enabledFields).find(id => id === filters.sort),
  );
  return useMemo(
    () => combineQueries({...activeQuery, ...(sort && {sort})}, scope),
    [activeQuery, sort, scope],
  );
}
