import {openDevicePair, syncInOrder} from '@/__tests__/support/sync/syncDevice';
import {
  createBoard,
  deleteBoard,
  listBoards,
  updateBoard,
} from '@/services/boards/boardRecords';
import {editConflicts} from '@/services/database/schema/sync';
import {getConflict, restoreConflict} from '@/services/sync/conflicts';
import {describeConflict} from '@/services/sync/conflictText';

let phone, tablet, id;

beforeEach(async () => {
  ({phone, tablet} = await openDevicePair());
  ({id} = await createBoard(phone.archive, {
    itemIds: [...'abc'],
    showPlaces: false,
  }));
  await syncInOrder(phone, tablet);
});

/** The tablet's edit is the later one. Returns the phone's conflict. */
async function editConcurrently(phoneFields, tabletFields) {
  await updateBoard(phone.archive, id, () => phoneFields);
  await updateBoard(tablet.archive, id, () => tabletFields);
  await syncInOrder(phone, tablet, phone);
  return getConflict(phone.archive, id);
}

test('photos that lost to a rename come back under the new title', async () => {
  const conflict = await editConcurrently(
    {itemIds: [...'abcde']},
    {title: 'Stairs'},
  );
  await restoreConflict(phone.archive, conflict);
  await syncInOrder(phone, tablet);
  expect(await listBoards(tablet.archive)).toMatchObject([
    {title: 'Stairs', itemIds: [...'abcde']},
  ]);
});

test.each([
  ['an addition keeps the other addition', 'abcd', 'abce', 'abcde'],
  ['an addition keeps the other removal', 'abcd', 'bc', 'bcd'],
  ['an addition keeps its position', 'dabc', 'abce', 'dabce'],
  ['a removal keeps the other addition', 'ac', 'abce', 'ace'],
  ['a reordering keeps the other addition', 'cba', 'abce', 'cbae'],
])('bringing back %s', async (_, phoneIds, tabletIds, expectedIds) => {
  const conflict = await editConcurrently(
    {itemIds: [...phoneIds]},
    {itemIds: [...tabletIds]},
  );
  await restoreConflict(phone.archive, conflict);
  expect(await listBoards(phone.archive)).toMatchObject([
    {itemIds: [...expectedIds]},
  ]);
});

test('the same photo added on both devices is no conflict', async () => {
  expect(
    await editConcurrently({itemIds: [...'abcd']}, {itemIds: [...'abcde']}),
  ).toBeNull();
});

test('the description names each lost value', async () => {
  const conflict = await editConcurrently(
    {title: 'Doors', showMark: false, itemIds: [...'bcde']},
    {title: 'Stairs'},
  );
  expect(describeConflict(conflict, [], [])).toEqual([
    {label: 'Title', value: 'Doors'},
    {label: 'App mark', value: 'Off'},
    {label: 'Added', value: '2 photos'},
    {label: 'Removed', value: '1 photo'},
  ]);
});

test('deleting the Board erases its conflict', async () => {
  await editConcurrently({title: 'Doors'}, {title: 'Stairs'});
  await deleteBoard(phone.archive, id);
  expect(await phone.archive.db.$count(editConflicts)).toBe(0);
});
