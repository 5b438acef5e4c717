import {useQueryClient} from '@tanstack/react-query';
import type {Href} from 'expo-router';

import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {getBoardContent} from '@/services/boards/boardContent';
import {createBoard} from '@/services/boards/boardRecords';
import {splitIntoBoards} from '@/services/boards/itemOrder';
import {useSharingStore} from '@/store/sharingStore';

import {getBoardQueryKey} from './useBoardContent';

/**
 * Returns a function that makes as many Boards as its items need. `onCreated`
 * receives the route that shows them: the composer, or the list for several.
 */
export function useCreateBoards(onCreated: (href: Href) => void) {
  const {archive} = useServices();
  const showPlaces = useSharingStore(state => state.shareLocation);
  const queryClient = useQueryClient();
  const {startJob} = useJob();

  return (selectedIds: string[]) =>
    startJob('The Board was not made', async () => {
      const boardIds: string[] = [];
      // In reverse, because the list shows the newest Board first.
      for (const itemIds of splitIntoBoards(selectedIds).reverse()) {
        const board = await createBoard(archive, {itemIds, showPlaces});
        boardIds.push(board.id);
        // The composer then has its content for its first render.
        queryClient.setQueryData(
          getBoardQueryKey(board.id),
          await getBoardContent(archive, board.id),
        );
      }
      onCreated(boardIds.length === 1 ? `/boards/${boardIds[0]}` : '/boards');
    });
}
