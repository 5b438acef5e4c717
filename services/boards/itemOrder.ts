/** Operations on a Board's ordered list of item ids. */

import range from 'lodash/range';
import without from 'lodash/without';

import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';

/** Puts `itemId` at `index`, once. Other ids keep their order. */
export function insertItemId(
  itemIds: string[],
  itemId: string,
  index: number,
): string[] {
  const reordered = without(itemIds, itemId);
  reordered.splice(index, 0, itemId);
  return reordered;
}

/** Moves `itemId` to the position of `targetId`. */
export function moveItemId(
  itemIds: string[],
  itemId: string,
  targetId: string,
): string[] {
  const targetIndex = itemIds.indexOf(targetId);
  if (targetIndex === -1 || !itemIds.includes(itemId)) return itemIds;
  return insertItemId(itemIds, itemId, targetIndex);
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
