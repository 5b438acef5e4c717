import {useQuery} from '@tanstack/react-query';
import {useDeferredValue, useMemo} from 'react';

import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {analyseItems} from '@/services/analysis/analyseItems';
import {
  getBoardContent,
  listUntypedIds,
  type BoardContent,
} from '@/services/boards/boardContent';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';

export const getBoardQueryKey = (id: string) => ['board', id];

/** Undefined while loading, and null when there is no such Board. */
export function useBoardContent(id: string): BoardContent | null | undefined {
  return useArchiveQuery(getBoardQueryKey(id), archive =>
    getBoardContent(archive, id),
  ).data;
}

/** Finds the drawings among a Board's pictures ahead of the background task. */
export function useDrawingAnalysis({items}: BoardContent): void {
  const services = useServices();
  const itemIds = listUntypedIds(items).sort();
  useQuery({
    queryKey: ['drawingAnalysis', itemIds],
    queryFn: () => analyseItems(services, itemIds).then(() => null),
    throwOnError: true,
  });
}

/** Deferred, so that the composer opens and its controls respond before any layout. */
export function useBoardLayout(content: BoardContent) {
  const {board, items, drawingIds} = useDeferredValue(content, {
    ...content,
    items: [],
  });
  return useMemo(
    () => layOutBoard(board, items, drawingIds),
    [board, items, drawingIds],
  );
}
