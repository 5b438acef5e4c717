/** Creating, listing, editing and deleting Boards. */

import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';

import {
  MAX_BOARD_ITEMS,
  MAX_BOARD_TITLE_LENGTH,
} from '@/constants/boardFormats';
import {getTimestamp, type Archive} from '@/services/archive/archive';
import {insertRecord, updateRecords} from '@/services/archive/recordEdits';
import {findRecords} from '@/services/database/recordRows';
import {createRecordHeader} from '@/services/records/header';
import {
  createBlankRecord,
  isActiveRecord,
  type Board,
} from '@/services/records/records';

import {getActiveItems} from './boardContent';
import {getBoardTitle} from './boardDescription';
import {getBoardDesign} from './boardDesign';
import {isLandscapeBetter} from './layout/poster';

/** Takes the first `MAX_BOARD_ITEMS` of `itemIds`, in order. */
export async function createBoard(
  archive: Archive,
  {itemIds, showPlaces}: Pick<Board, 'itemIds' | 'showPlaces'>,
): Promise<Board> {
  const board: Board = {
    ...createBlankRecord('board', archive.createId()),
    itemIds: itemIds.slice(0, MAX_BOARD_ITEMS),
    showPlaces,
    createdAt: getTimestamp(archive),
  };
  const items = await getActiveItems(archive.db, board.itemIds);
  const landscape = isLandscapeBetter(getBoardDesign(board), items);
  return insertRecord(archive, {...board, landscape});
}

/** Newest first, without deleted Boards. */
export async function listBoards(archive: Archive): Promise<Board[]> {
  const records = await findRecords(archive.db, 'board');
  return orderBy(
    records.filter(isActiveRecord),
    board => Date.parse(board.createdAt),
    'desc',
  );
}

export async function listItemBoards(
  archive: Archive,
  itemId: string,
): Promise<Board[]> {
  const boards = await listBoards(archive);
  return boards.filter(board => board.itemIds.includes(itemId));
}

/** The Boards that take at least half of their photos from the project. */
export async function listProjectBoards(
  archive: Archive,
  projectId: string,
): Promise<Board[]> {
  const boards = await listBoards(archive);
  const items = await getActiveItems(
    archive.db,
    uniq(boards.flatMap(board => board.itemIds)),
  );
  const itemsById = keyBy(items, 'id');
  return boards.filter(({itemIds}) => {
    const boardItems = itemIds.flatMap(id => itemsById[id] ?? []);
    const memberCount = boardItems.filter(item =>
      item.projectIds.includes(projectId),
    ).length;
    return memberCount > 0 && memberCount >= boardItems.length / 2;
  });
}

export async function updateBoard(
  archive: Archive,
  id: string,
  getFields: (current: Board) => Partial<Board>,
): Promise<void> {
  await updateRecords(archive, 'board', [id], getFields);
}

/** "Stairs copy", then "Stairs copy 2", within the limit on a title. */
function getCopyTitle(title: string, usedTitles: string[]): string {
  const stem = title.replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const head = stem.slice(0, MAX_BOARD_TITLE_LENGTH - suffix.length);
    // The cut may have split a surrogate pair.
    const copyTitle = head.replace(/[\uD800-\uDBFF]$/, '').trimEnd() + suffix;
    if (!usedTitles.includes(copyTitle)) return copyTitle;
  }
}

export async function duplicateBoard(
  archive: Archive,
  board: Board,
): Promise<Board> {
  const usedTitles = (await listBoards(archive)).map(getBoardTitle);
  return insertRecord(archive, {
    ...board,
    ...createRecordHeader(archive.createId()),
    title: getCopyTitle(getBoardTitle(board), usedTitles),
    createdAt: getTimestamp(archive),
  });
}

/** Moves the Board to Recently deleted. Its items stay in the archive. */
export function deleteBoard(archive: Archive, id: string): Promise<void> {
  return updateBoard(archive, id, () => ({deletedAt: getTimestamp(archive)}));
}

export function restoreBoard(archive: Archive, id: string): Promise<void> {
  return updateBoard(archive, id, () => ({deletedAt: null}));
}
