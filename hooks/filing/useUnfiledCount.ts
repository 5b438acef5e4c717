import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {countItems} from '@/services/search/groupCounts';
import type {ItemQuery} from '@/services/search/itemQuery';

/** The number of matches without a category. Undefined while loading. */
export function useUnfiledCount(query: ItemQuery): number | undefined {
  return useArchiveQuery(['unfiledCount', query], ({db}) =>
    countItems(db, {...query, withoutCategory: true}),
  ).data;
}
