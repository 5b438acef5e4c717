import {useItem} from '@/hooks/useItem';
import {isActiveItem} from '@/services/archive/items';
import type {Item} from '@/services/records/records';

/** Null while loading, and for an item that has been deleted. */
export function useActiveItem(id: string | null): Item | null {
  const item = useItem(id);
  return item && isActiveItem(item) ? item : null;
}
