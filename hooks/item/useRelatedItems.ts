import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {listRelatedItems} from '@/services/browse/relatedItems';
import type {Item} from '@/services/records/records';

import {useIsSettled} from './useIsSettled';

/** Undefined while loading. */
export function useRelatedItems(itemId: string): Item[] | undefined {
  return useArchiveQuery(
    ['relatedItems', itemId],
    archive => listRelatedItems(archive, itemId),
    {enabled: useIsSettled(itemId)},
  ).data;
}
