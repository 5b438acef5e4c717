/** Creating, listing, editing and deleting Boards. */

import {eq} from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import {getTimestamp, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {insertRecord, updateRecords} from '@/services/archive/recordEdits';
import {findRecords, getRecords} from '@/services/database/recordRows';
import {boards} from '@/services/database/schema/records';
import {createRecordHeader, type Board} from '@/services/records/records';

import {getActiveItems} from './boardContent';
import {createPlates} from './layout/plates';
import {isLandscapeBetter} from './layout/poster';

export function createBlankBoard(id: string): Board {
  const header = createRecordHeader(id);
  return {
    ...header,
    record: 'board',
    format: 'b1',
    title: '',
    itemIds: [],
    showCaptions: true,
    showPlaces: false,
    showMark: true,
    showNotes: false,
    landscape: false,
    cropToFill: true,
    createdAt: header.updatedAt,
  };
}

/** Takes the first `MAX_BOARD_ITEMS` of `itemIds`, in order. */
export async function createBoard(
  archive: Archive,
  {itemIds, showPlaces}: Pick<Board, 'itemIds' | 'showPlaces'>,
): Promise<Board> {
  const board: Board = {
    ...createBlankBoard(archive.createId()),
    itemIds: itemIds.slice(0, MAX_BOARD_ITEMS),
    showPlaces,
    createdAt: getTimestamp(archive),
  };
  const items = await getActiveItems(archive.db, board.itemIds);
  const landscape =
    items.length > 0 && isLandscapeBetter(board, createPlates(board, items));
  return insertRecord(archive, {...board, landscape});
}

/** Newest first, without tombstones. */
export async function listBoards(archive: Archive): Promise<Board[]> {
  const records = await findRecords(
    archive.db,
    'board',
    eq(boards.deleted, false),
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
  await commitChanges(archive, 'user', async tx => {
    const records = await getRecords(tx, 'board', [id]);
    const next = {...createBlankBoard(id), deleted: true};
    return records.map(previous => ({previous, next}));
  });
}
