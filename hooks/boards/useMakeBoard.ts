import {router, type Href} from 'expo-router';
import {useState} from 'react';

import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import {showToast} from '@/hooks/feedback';
import {getBoardTitle} from '@/services/boards/boardDescription';
import type {Board} from '@/services/records/records';
import {formatCount} from '@/utils/format';

import {useBoards} from './useBoards';
import {useCreateBoards} from './useCreateBoards';

type Prompt = 'destination' | 'overflow';

/** From a selection to a Board. A question with only one answer is skipped. */
export function useMakeBoard(itemIds: string[], onDone: () => void) {
  const boards = useBoards();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  function openRoute(href: Href) {
    onDone();
    router.push(href);
  }

  const createBoards = useCreateBoards(openRoute);

  function startNewBoard() {
    if (itemIds.length > MAX_BOARD_ITEMS) setPrompt('overflow');
    else createBoards(itemIds);
  }

  function startFlow() {
    if (boards?.length === 0) startNewBoard();
    else setPrompt('destination');
  }

  function confirmAddition(board: Board, addedCount: number) {
    const title = `“${getBoardTitle(board)}”`;
    onDone();
    showToast(
      addedCount > 0
        ? `${formatCount(addedCount, 'photo')} added to ${title}`
        : `Already on ${title}`,
      {label: 'Open', onPress: () => router.push(`/boards/${board.id}`)},
    );
  }

  return {
    boards: boards ?? [],
    prompt,
    closePrompt: () => setPrompt(null),
    startFlow,
    startNewBoard,
    createBoards,
    confirmAddition,
    openBoard: (board: Board) => openRoute(`/boards/${board.id}`),
  };
}
