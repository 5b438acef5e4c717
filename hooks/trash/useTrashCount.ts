import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {countTrashedItems} from '@/services/archive/trash';

/** Undefined while loading. */
export function useTrashCount(): number | undefined {
  return useArchiveQuery(['trashCount'], countTrashedItems).data;
}
