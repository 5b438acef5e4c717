import {useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {
  deleteBoard,
  duplicateBoard,
  restoreBoard,
} from '@/services/boards/boardRecords';
import type {Board} from '@/services/records/records';

/** Duplicate, and Delete with its confirmation. */
export function useBoardActions() {
  const {archive} = useServices();
  const {startJob} = useJob();
  const [boardToDelete, setBoardToDelete] = useState<Board | null>(null);

  function startDuplicate(board: Board) {
    startJob('The Board was not duplicated', async () => {
      await duplicateBoard(archive, board);
      showToast('Board duplicated');
    });
  }

  function confirmDelete(board: Board) {
    setBoardToDelete(null);
    runAction('The Board was not deleted', async () => {
      await deleteBoard(archive, board.id);
      showToast('Board deleted', {
        label: 'Undo',
        onPress: () =>
          runAction('The Board was not restored', () =>
            restoreBoard(archive, board.id),
          ),
      });
    });
  }

  return {boardToDelete, setBoardToDelete, confirmDelete, startDuplicate};
}
