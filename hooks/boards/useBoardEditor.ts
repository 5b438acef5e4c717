import {useQueryClient} from '@tanstack/react-query';
import union from 'lodash/union';
import without from 'lodash/without';
import {useMemo} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {BoardContent} from '@/services/boards/boardContent';
import type {BoardDesign} from '@/services/boards/boardDesign';
import {updateBoard} from '@/services/boards/boardRecords';
import {moveItemId} from '@/services/boards/itemOrder';

import {getBoardQueryKey} from './useBoardContent';

/** From a Board's current item ids to the fields that change. */
type BoardEdit = (
  itemIds: string[],
) => Partial<BoardDesign & {itemIds: string[]}>;

export type BoardEditor = ReturnType<typeof useBoardEditor>;

function applyEdit({id, board, items}: BoardContent, edit: BoardEdit) {
  const currentIds = items.map(item => item.id);
  const {itemIds = currentIds, ...fields} = edit(currentIds);
  return {
    id,
    board: {...board, ...fields},
    items: itemIds.flatMap(itemId => items[currentIds.indexOf(itemId)] ?? []),
  };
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
        await updateBoard(archive, boardId, ({itemIds}) =>
          edit(itemIds),
        ).finally(() =>
          queryClient.invalidateQueries({queryKey}, {cancelRefetch: false}),
        );
      });
    }

    return {
      setFields: (fields: Partial<BoardDesign>) => saveEdit(() => fields),
      addItems: (addedIds: string[]) =>
        saveEdit(ids => ({itemIds: union(ids, addedIds)})),
      removeItem: (itemId: string) =>
        saveEdit(ids => ({itemIds: without(ids, itemId)})),
      moveItem: (itemId: string, targetId: string) =>
        saveEdit(ids => ({itemIds: moveItemId(ids, itemId, targetId)})),
    };
  }, [archive, boardId, queryClient]);
}
