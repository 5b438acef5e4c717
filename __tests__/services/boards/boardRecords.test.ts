import range from 'lodash/range';

import {OPTIONAL_FIELDS} from '@/constants/fields';
import {trashItems, updateItems} from '@/services/archive/items';
import {insertRecord} from '@/services/archive/recordEdits';
import {getBoardContent} from '@/services/boards/boardContent';
import {
  createBoard,
  deleteBoard,
  duplicateBoard,
  listBoards,
  updateBoard,
} from '@/services/boards/boardRecords';
import {moveItemId, splitIntoBoards} from '@/services/boards/itemOrder';
import {getRecords} from '@/services/database/recordRows';
import {getSettings} from '@/services/database/settingsRecord';

import {addTestItem, openTestServices} from '../../support/testServices';

let archive;
let nowMs = Date.parse('2026-05-14T10:00:00Z');

beforeEach(async () => {
  ({archive} = await openTestServices({getTime: () => (nowMs += 1000)}));
});

async function createBoardOf(...itemFields) {
  const itemIds = [];
  for (const fields of itemFields)
    itemIds.push((await addTestItem(archive, fields)).id);
  return createBoard(archive, {itemIds, showPlaces: false});
}

async function listTitles(board) {
  const {items} = await getBoardContent(archive, board.id);
  return items.map(item => item.title);
}

test.each([
  [{width: 400, height: 300}, true],
  [{width: 300, height: 400}, false],
  [{width: 400, height: 400}, false],
])('a new Board of one %j photo has landscape %s', async (size, expected) => {
  expect((await createBoardOf(size)).landscape).toBe(expected);
});

test('a deleted item leaves the Board without a write to the Board', async () => {
  const board = await createBoardOf({title: 'A'}, {title: 'B'});
  await trashItems(archive, [board.itemIds[0]]);
  expect(await listTitles(board)).toEqual(['B']);
  expect(await listBoards(archive)).toEqual([board]);
});

test('a restored item returns to its position', async () => {
  const board = await createBoardOf({title: 'A'}, {title: 'B'}, {title: 'C'});
  await trashItems(archive, [board.itemIds[1]]);
  await updateItems(archive, [board.itemIds[1]], {deletedAt: null});
  expect(await listTitles(board)).toEqual(['A', 'B', 'C']);
});

test('a field that is switched off is left out', async () => {
  const board = await createBoardOf({title: 'A'});
  await insertRecord(archive, {
    ...(await getSettings(archive.db)),
    disabledFields: OPTIONAL_FIELDS,
  });
  expect(await listTitles(board)).toEqual([null]);
});

test('a duplicate is listed first and is edited separately', async () => {
  const board = await createBoardOf({});
  const copy = await duplicateBoard(archive, board);
  await updateBoard(archive, copy.id, () => ({title: 'Copy'}));
  expect(await listBoards(archive)).toMatchObject([
    {title: 'Copy', itemIds: board.itemIds},
    board,
  ]);
});

test('a deleted Board is a tombstone without content', async () => {
  const board = await createBoardOf({});
  await updateBoard(archive, board.id, () => ({title: 'Private'}));
  await deleteBoard(archive, board.id);
  expect(await getRecords(archive.db, 'board', [board.id])).toMatchObject([
    {deleted: true, title: '', itemIds: []},
  ]);
  expect(await getBoardContent(archive, board.id)).toBeNull();
});

test.each([
  ['a', 'c', 'bcad'],
  ['d', 'b', 'adbc'],
  ['b', 'b', 'abcd'],
  ['x', 'b', 'abcd'],
  ['a', 'x', 'abcd'],
])('moving %s to %s in abcd gives %s', (itemId, targetId, expected) => {
  expect(moveItemId([...'abcd'], itemId, targetId).join('')).toBe(expected);
});

test.each([
  [48, [48]],
  [49, [25, 24]],
  [144, [48, 48, 48]],
])('%d items split in order into Boards of %j', (itemCount, expectedSizes) => {
  const itemIds = range(itemCount).map(String);
  const groups = splitIntoBoards(itemIds);
  expect(groups.map(group => group.length)).toEqual(expectedSizes);
  expect(groups.flat()).toEqual(itemIds);
});
