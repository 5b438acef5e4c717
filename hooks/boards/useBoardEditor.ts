import {useQueryClient} from '@tanstack/react-query';
import omit from 'lodash/omit';
import union from 'lodash/union';
import without from 'lodash/without';
import {useMemo} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {BoardContent} from '@/services/boards/boardContent';
import type {BoardDesign} from '@/services/boards/boardDesign';
import {updateBoard} from '@/services/boards/boardRecords';
import {insertItemId, moveItemId} from '@/services/boards/itemOrder';
import type {Plate} from '@/services/boards/layout/page';

import {getBoardQueryKey} from './useBoardContent';

type EditableFields = BoardDesign & {itemIds: string[]};

/** From a Board's current fields to those that change. */
type BoardEdit = (
  current: Omit<EditableFields, 'format'>,
) => Partial<EditableFields>;

export type BoardEditor = ReturnType<typeof useBoardEditor>;

function applyEdit(content: BoardContent, edit: BoardEdit): BoardContent {
  const {board, items} = content;
  const currentIds = items.map(item => item.id);
  const {itemIds, ...fields} = edit({...board, itemIds: currentIds});
  return {
    ...content,
    board: {...board, ...fields},
    items: itemIds?.flatMap(id => items[currentIds.indexOf(id)] ?? []) ?? items,
  };
}

/** Each edit shows at once and is saved. One that fails to save is taken back. */
export function useBoardEditor(boardId: string) {
  const {archive} = useServices();
  const queryClient = useQueryClient();

  return useMemo(() => {
    const queryKey = getBoardQueryKey(boardId);

    function saveEdit(edit: BoardEdit, onSaved?: () => void) {
      runAction('That change was not saved', async () => {
        await queryClient.cancelQueries({queryKey});
        queryClient.setQueryData<BoardContent | null>(
          queryKey,
          content => content && applyEdit(content, edit),
        );
        await updateBoard(archive, boardId, edit)
          .then(onSaved)
          .finally(() =>
            queryClient.invalidateQueries({queryKey}, {cancelRefetch: false}),
          );
      });
    }

    /** The plate's own choices stay in the record, so Undo brings them back too. */
    function removeItem(itemId: string) {
      let index = 0;
      const restoreItem = () =>
        saveEdit(({itemIds}) => ({
          itemIds: insertItemId(itemIds, itemId, index),
        }));
      saveEdit(
        ({itemIds}) => {
          index = itemIds.indexOf(itemId);
          return {itemIds: without(itemIds, itemId)};
        },
        () =>
          showToast('Removed from the Board', {
            label: 'Undo',
            onPress: restoreItem,
          }),
      );
    }

    return {
      removeItem,
      setFields: (fields: Partial<BoardDesign>) => saveEdit(() => fields),
      addItems: (addedIds: string[], onSaved?: () => void) =>
        saveEdit(({itemIds}) => ({itemIds: union(itemIds, addedIds)}), onSaved),
      moveItem: (itemId: string, targetId: string) =>
        saveEdit(({itemIds}) => ({
          itemIds: moveItemId(itemIds, itemId, targetId),
        })),
      setPlateSwitch: (
        itemId: string,
        name: 'largeIds' | 'wholeIds',
        isOn: boolean,
      ) =>
        saveEdit(board => ({
          [name]: isOn
            ? union(board[name], [itemId])
            : without(board[name], itemId),
        })),
      setCropPosition: (itemId: string, position: Plate['cropPosition']) =>
        saveEdit(({cropPositions}) => ({
          cropPositions: {...cropPositions, [itemId]: position},
        })),
      setCaption: (itemId: string, caption: string) =>
        saveEdit(({captions}) => ({
          captions: caption
            ? {...captions, [itemId]: caption}
            : omit(captions, itemId),
        })),
    };
  }, [archive, boardId, queryClient]);
}
