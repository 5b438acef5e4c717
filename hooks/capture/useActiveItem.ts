import {useItem} from '@/hooks/useItem';
import {isActiveRecord, type Item} from '@/services/records/records';

/** Null while loading, and for an item that has been deleted. */
export function useActiveItem(id: string | null): Item | null {
  const item = useItem(id);
  return item && isActiveRecord(item) ? item : null;
}
