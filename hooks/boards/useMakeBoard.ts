import {router, type Href} from 'expo-router';
import {useState} from 'react';

import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';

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

  return {
    boards: boards ?? [],
    prompt,
    closePrompt: () => setPrompt(null),
    startFlow,
    startNewBoard,
    createBoards,
    openBoard: (boardId: string) => openRoute(`/boards/${boardId}`),
  };
}
