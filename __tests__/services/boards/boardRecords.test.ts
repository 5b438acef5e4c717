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
  listItemBoards,
  listProjectBoards,
  restoreBoard,
  updateBoard,
} from '@/services/boards/boardRecords';
import {moveItemId, splitIntoBoards} from '@/services/boards/itemOrder';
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

test.each([
  ['', ['References copy', 'References copy 2']],
  ['W'.repeat(80), [`${'W'.repeat(75)} copy`, `${'W'.repeat(73)} copy 2`]],
])('duplicates of "%s" have distinct titles', async (title, expected) => {
  const board = {...(await createBoardOf({})), title};
  const copies = [
    await duplicateBoard(archive, board),
    await duplicateBoard(archive, board),
  ];
  expect(copies.map(copy => copy.title)).toEqual(expected);
});

test('a deleted Board has no content', async () => {
  const board = await createBoardOf({});
  await deleteBoard(archive, board.id);
  expect(await getBoardContent(archive, board.id)).toBeNull();
});

test('a deleted Board can be restored', async () => {
  const board = await createBoardOf({title: 'A'});
  await deleteBoard(archive, board.id);
  await restoreBoard(archive, board.id);
  expect(await listTitles(board)).toEqual(['A']);
});

test('an item lists only the Boards that use it', async () => {
  const board = await createBoardOf({});
  await createBoardOf({});
  expect(await listItemBoards(archive, board.itemIds[0])).toEqual([board]);
});

test('a project lists the Boards that take at least half of their photos from it', async () => {
  const projectIds = [archive.createId()];
  const board = await createBoardOf({projectIds}, {});
  await createBoardOf({projectIds}, {}, {});
  expect(await listProjectBoards(archive, projectIds[0])).toEqual([board]);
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
