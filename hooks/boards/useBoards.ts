import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {listBoards} from '@/services/boards/boardRecords';
import type {Board} from '@/services/records/records';

/** Newest first. Undefined while loading. */
export function useBoards(): Board[] | undefined {
  return useArchiveQuery(['boards'], listBoards, {
    isAffectedBy: ({next}) => next.record === 'board',
  }).data;
}
