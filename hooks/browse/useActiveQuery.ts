import pickBy from 'lodash/pickBy';
import {useMemo} from 'react';

import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useFilterStore} from '@/store/filterStore';

/**
 * The search text and filters that apply in all four browse modes, or `{}`.
 * A filter on a disabled field or a deleted project is left out.
 */
export function useActiveQuery(): ItemQuery {
  const filters = useFilterStore(state => state.filters);
  const {isFieldEnabled} = useEnabledFields();
  const projectExists = useProjects()?.some(({id}) => id === filters.projectId);

  const {type} = filters;
  const text = filters.text?.trim();
  const projectId =
    isFieldEnabled('project') && projectExists && filters.projectId;
  const favouritesOnly = isFieldEnabled('favourite') && filters.favouritesOnly;
  const minRating = isFieldEnabled('rating') && filters.minRating;
  return useMemo(
    () =>
      pickBy(
        {text, type, projectId, favouritesOnly, minRating},
        Boolean,
      ) as ItemQuery,
    [text, type, projectId, favouritesOnly, minRating],
  );
}
