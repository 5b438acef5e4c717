import {getItem} from '@/services/archive/items';
import type {Item} from '@/services/records/records';

import {useArchiveQuery} from './useArchiveQuery';

/** Undefined while loading, and null when there is no such item. */
export function useItem(id: string | null): Item | null | undefined {
  return useArchiveQuery(
    ['item', id],
    async archive => (id === null ? null : getItem(archive, id)),
    {isAffectedBy: ({next}) => next.id === id},
  ).data;
}
