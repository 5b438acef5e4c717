/** Operations on a Board's ordered list of item ids. */

import range from 'lodash/range';
import without from 'lodash/without';

import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';

/** Moves `itemId` to the position of `targetId`. Other ids keep their order. */
export function moveItemId(
  itemIds: string[],
  itemId: string,
  targetId: string,
): string[] {
  const targetIndex = itemIds.indexOf(targetId);
  if (targetIndex === -1 || !itemIds.includes(itemId)) return itemIds;
  const reordered = without(itemIds, itemId);
  reordered.splice(targetIndex, 0, itemId);
  return reordered;
}

export function countRequiredBoards(itemCount: number): number {
  return Math.ceil(itemCount / MAX_BOARD_ITEMS);
}

/** Splits evenly, in order: 49 items give Boards of 25 and 24. */
export function splitIntoBoards(itemIds: string[]): string[][] {
  const boardCount = countRequiredBoards(itemIds.length);
  const getOffset = (index: number) =>
    Math.ceil((index * itemIds.length) / boardCount);
  return range(boardCount).map(index =>
    itemIds.slice(getOffset(index), getOffset(index + 1)),
  );
}
