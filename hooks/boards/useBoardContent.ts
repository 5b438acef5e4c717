import {useDeferredValue, useMemo} from 'react';

import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {
  getBoardContent,
  type BoardContent,
} from '@/services/boards/boardContent';
import {listBoardNotices} from '@/services/boards/boardNotices';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';

export const getBoardQueryKey = (id: string) => ['board', id];

/** Undefined while loading, and null when there is no such Board. */
export function useBoardContent(id: string): BoardContent | null | undefined {
  return useArchiveQuery(getBoardQueryKey(id), archive =>
    getBoardContent(archive, id),
  ).data;
}

/** Deferred, so that a control responds before the pages are laid out again. */
export function useBoardLayout(content: BoardContent) {
  const deferredContent = useDeferredValue(content);
  return useMemo(() => {
    const layout = layOutBoard(deferredContent.board, deferredContent.items);
    return {layout, notices: listBoardNotices(deferredContent, layout)};
  }, [deferredContent]);
}
