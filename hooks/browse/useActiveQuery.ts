import type {ItemQuery} from '@/services/archive/itemQuery';
import {useFilterStore} from '@/store/filterStore';

/** The search text and filters that apply in all four browse modes. */
export function useActiveQuery(): ItemQuery {
  return useFilterStore(state => state.filters);
}
