import {listConflictLines} from '@/__tests__/support/sync/conflicts';
import {openDevicePair, syncInOrder} from '@/__tests__/support/sync/syncDevice';
import {
  createBoard,
  deleteBoard,
  listBoards,
  updateBoard,
} from '@/services/boards/boardRecords';
import {listConflictedRecords} from '@/services/database/conflictRows';

let phone, tablet, id;

beforeEach(async () => {
  ({phone, tablet} = await openDevicePair());
  ({id} = await createBoard(phone.archive, {
    itemIds: [...'abc'],
    showPlaces: false,
  }));
  await syncInOrder(phone, tablet);
});

/** The tablet's edit is the later one. Returns the merged Board. */
async function editConcurrently(phoneFields, tabletFields) {
  await updateBoard(phone.archive, id, () => phoneFields);
  await updateBoard(tablet.archive, id, () => tabletFields);
  await syncInOrder(phone, tablet, phone);
  return (await listBoards(phone.archive))[0];
}

test('added photos and a rename are both kept', async () => {
  expect(
    await editConcurrently({itemIds: [...'abced']}, {title: 'Stairs'}),
  ).toMatchObject({title: 'Stairs', itemIds: [...'abced']});
});

test.each([
  ['two additions', 'abcd', 'abce', 'abcde'],
  ['the same addition', 'abcd', 'abcde', 'abcde'],
  ['an addition and a removal', 'abcd', 'bc', 'bcd'],
  ['an insertion and an addition', 'dabc', 'abce', 'dabce'],
  ['a removal and an addition', 'ac', 'abce', 'ace'],
  ['a reordering and an addition', 'cba', 'abce', 'cbae'],
])(
  '%s merge without a conflict',
  async (_, phoneIds, tabletIds, expectedIds) => {
    const board = await editConcurrently(
      {itemIds: [...phoneIds]},
      {itemIds: [...tabletIds]},
    );
    expect(board.itemIds).toEqual([...expectedIds]);
    expect(await listConflictLines(phone, 'board', id)).toEqual([]);
  },
);

test('options of different plates are both kept', async () => {
  const board = await editConcurrently(
    {captions: {a: 'Stair'}, largeIds: ['a']},
    {captions: {b: 'Door'}},
  );
  expect(board).toMatchObject({
    captions: {a: 'Stair', b: 'Door'},
    largeIds: ['a'],
  });
});

test('only the field that both devices changed is listed', async () => {
  await editConcurrently({title: 'Doors', showMark: false}, {title: 'Stairs'});
  expect(await listConflictLines(phone, 'board', id)).toEqual([
    {label: 'Title', replaced: 'Doors', current: 'Stairs'},
  ]);
});

test('a deleted Board is not listed for review', async () => {
  await editConcurrently({title: 'Doors'}, {title: 'Stairs'});
  await deleteBoard(phone.archive, id);
  expect(await listConflictedRecords(phone.archive.db)).toEqual([]);
});
