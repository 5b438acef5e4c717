import {getTermLabel} from '@/constants/vocabulary';
import {useProjects} from '@/hooks/useProjects';
import {useFilterStore} from '@/store/filterStore';
import {formatCount} from '@/utils/format';

import {useActiveQuery} from './useActiveQuery';

const MAX_RATING = 5;

function formatMinRating(minRating: number): string {
  const stars = formatCount(minRating, 'star');
  return minRating === MAX_RATING ? stars : `${stars} and up`;
}

/** The active filters, without the search text. */
export function useFilterChips() {
  const {type, projectId, favouritesOnly, minRating} = useActiveQuery();
  const projects = useProjects();
  const updateFilters = useFilterStore(state => state.updateFilters);
  const labels = {
    type: type && getTermLabel(type),
    projectId: projects?.find(({id}) => id === projectId)?.name,
    favouritesOnly: favouritesOnly && 'Favourites',
    minRating: minRating && formatMinRating(minRating),
  };
  return Object.entries(labels).flatMap(([key, label]) =>
    label ? {key, label, remove: () => updateFilters({[key]: undefined})} : [],
  );
}
