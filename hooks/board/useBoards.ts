import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import type {Board} from '@/services/archive/records';
import {listBoards} from '@/services/boards/boardRecords';

/** Newest first. Undefined while loading. */
export function useBoards(): Board[] | undefined {
  return useArchiveQuery(['boards'], listBoards).data;
}
