import {useQueryClient} from '@tanstack/react-query';
import union from 'lodash/union';
import without from 'lodash/without';
import {useMemo} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {Board} from '@/services/archive/records';
import type {BoardContent} from '@/services/boards/boardContent';
import {updateBoard} from '@/services/boards/boardRecords';
import {moveItemId} from '@/services/boards/itemOrder';

import {getBoardQueryKey} from './useBoardContent';

type BoardEdit = (board: Board) => Partial<Board>;
export type BoardEditor = ReturnType<typeof useBoardEditor>;

function applyEdit(content: BoardContent, edit: BoardEdit): BoardContent {
  const board = {...content.board, ...edit(content.board)};
  const items = board.itemIds.flatMap(
    id => content.items.find(item => item.id === id) ?? [],
  );
  return {board, items};
}

/** Each edit shows at once and is saved. One that fails to save is taken back. */
export function useBoardEditor(boardId: string) {
  const {archive} = useServices();
  const queryClient = useQueryClient();

  return useMemo(() => {
    const queryKey = getBoardQueryKey(boardId);

    function saveEdit(edit: BoardEdit) {
      runAction('That change was not saved', async () => {
        await queryClient.cancelQueries({queryKey});
        queryClient.setQueryData<BoardContent | null>(
          queryKey,
          content => content && applyEdit(content, edit),
        );
        await updateBoard(archive, boardId, edit).finally(() =>
          queryClient.invalidateQueries({queryKey}, {cancelRefetch: false}),
        );
      });
    }

    const saveItemIds = (getItemIds: (itemIds: string[]) => string[]) =>
      saveEdit(board => ({itemIds: getItemIds(board.itemIds)}));

    return {
      setFields: (fields: Partial<Board>) => saveEdit(() => fields),
      addItems: (addedIds: string[]) =>
        saveItemIds(ids => union(ids, addedIds)),
      removeItem: (itemId: string) => saveItemIds(ids => without(ids, itemId)),
      moveItem: (itemId: string, targetId: string) =>
        saveItemIds(ids => moveItemId(ids, itemId, targetId)),
    };
  }, [archive, boardId, queryClient]);
}
