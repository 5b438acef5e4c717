/** Creating, listing, editing and deleting Boards. */

import {isNull} from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import {getTimestamp, type Archive} from '@/services/archive/archive';
import {
  insertRecord,
  purgeRecords,
  updateRecords,
} from '@/services/archive/recordEdits';
import {findRecords} from '@/services/database/recordRows';
import {boards} from '@/services/database/schema/records';
import {createRecordHeader} from '@/services/records/header';
import {createBlankRecord, type Board} from '@/services/records/records';

import {getActiveItems} from './boardContent';
import {getBoardDesign} from './boardDesign';
import {createPlates} from './layout/plates';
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
  const design = getBoardDesign(board);
  const landscape =
    items.length > 0 && isLandscapeBetter(design, createPlates(design, items));
  return insertRecord(archive, {...board, landscape});
}

/** Newest first, without deleted Boards. */
export async function listBoards(archive: Archive): Promise<Board[]> {
  const records = await findRecords(
    archive.db,
    'board',
    isNull(boards.deletedAt),
  );
  return orderBy(records, board => Date.parse(board.createdAt), 'desc');
}

export async function updateBoard(
  archive: Archive,
  id: string,
  getFields: (current: Board) => Partial<Board>,
): Promise<void> {
  await updateRecords(archive, 'board', [id], getFields);
}

export async function duplicateBoard(
  archive: Archive,
  board: Board,
): Promise<Board> {
  return insertRecord(archive, {
    ...board,
    ...createRecordHeader(archive.createId()),
    createdAt: getTimestamp(archive),
  });
}

/** Replaces the Board with a tombstone. Its items stay in the archive. */
export async function deleteBoard(archive: Archive, id: string): Promise<void> {
  await purgeRecords(archive, 'board', [id]);
}
