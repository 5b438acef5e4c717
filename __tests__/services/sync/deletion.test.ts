import {
  DAY_MS,
  openDevicePair,
  syncInOrder,
  TEST_BUCKET_SIZE,
} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  applyLook,
  listAbsentMedia,
} from '@/__tests__/support/sync/testItems';
import {
  getItem,
  purgeItems,
  trashItems,
  updateItems,
} from '@/services/archive/items';
import {insertRecord} from '@/services/archive/recordEdits';
import {untrashItems} from '@/services/archive/trash';
import {syncBuckets} from '@/services/database/schema/sync';
import {runPendingSteps} from '@/tasks/taskRunner';
import {trashTask} from '@/tasks/trashTask';

let directory, clock, openDevice, phone, tablet, item;

beforeEach(async () => {
  ({directory, clock, openDevice, phone, tablet} = await openDevicePair());
  item = await addDevelopedItem(phone.archive, {title: 'Client house'});
  await phone.runSync();
  await trashItems(phone.archive, [item.id]);
  await syncInOrder(phone, tablet);
});

async function purgeOnPhone() {
  await purgeItems(phone.archive, [item.id]);
  await phone.runSync();
}

test('a tombstone is all that remains of an item in the store', async () => {
  await applyLook(phone.archive, item.id, 'faded');
  await phone.runSync();
  await purgeOnPhone();
  const records = directory
    .findPaths(item.id)
    .map(path => JSON.parse(directory.get(path)));
  expect(records).toMatchObject([{deleted: true, title: null}]);
});

test('another device deletes its files and publishes nothing again', async () => {
  await purgeOnPhone();
  await tablet.runSync();
  expect(tablet.localFiles.size).toBe(0);
  expect(tablet.listWrittenPaths()).toEqual([]);
});

test('a bucket with removed versions can still be read whole', async () => {
  await purgeOnPhone();
  for (let index = 0; index < TEST_BUCKET_SIZE; index += 1)
    await addDevelopedItem(phone.archive);
  const newPhone = await openDevice();
  await syncInOrder(phone, newPhone);
  expect(await newPhone.archive.db.select().from(syncBuckets)).toMatchObject([
    {isComplete: true},
    {isComplete: false},
  ]);
});

test('files that another item names stay in the store', async () => {
  await insertRecord(phone.archive, {...item, id: 'same-picture'});
  await purgeOnPhone();
  expect(directory.findPaths('media/')).toHaveLength(2);
});

test('a restore made elsewhere beats a later purge, media and all', async () => {
  await untrashItems(tablet.archive, [item.id]);
  clock.nowMs += DAY_MS;
  await purgeOnPhone();
  await syncInOrder(tablet, phone);
  expect(await getItem(phone.archive, item.id)).toMatchObject({
    title: 'Client house',
    deletedAt: null,
  });
  expect(await listAbsentMedia(phone.archive, item)).toEqual([]);
});

test('nothing is removed while a file of the item is unread', async () => {
  await untrashItems(tablet.archive, [item.id]);
  await tablet.runSync();
  directory.placeholderPaths.add(
    directory.findPaths(tablet.archive.deviceId)[0],
  );
  await purgeOnPhone();
  expect(phone.listCalledPaths('removeFile')).toEqual([]);
});

test('background work does not revive a purged item', async () => {
  for (const placeName of ['Oslo', 'Oslo, Norway']) {
    await updateItems(tablet.archive, [item.id], {placeName}, 'background');
  }
  await purgeOnPhone();
  await syncInOrder(tablet, phone);
  expect(await getItem(tablet.archive, item.id)).toBeNull();
});

test.each([
  ['upToDate', true],
  ['notSetUp', true],
  ['paused', false],
  ['syncing', false],
])(
  'when sync is %s, an expired item is purged: %s',
  async (state, isPurged) => {
    for (const dayCount of [30, 1]) {
      clock.nowMs += dayCount * DAY_MS;
      await runPendingSteps(trashTask, {
        archive: phone.archive,
        getSyncStatus: () => ({state}),
      });
    }
    expect((await getItem(phone.archive, item.id)) === null).toBe(isPurged);
  },
);

test.each(['downloading', 'torn'])(
  'an earlier edit that a purge had not seen survives its file being %s',
  async state => {
    const {id} = await addDevelopedItem(phone.archive);
    await syncInOrder(phone, tablet);
    await updateItems(tablet.archive, [id], {title: 'Unseen'});
    await trashItems(phone.archive, [id]);
    await purgeItems(phone.archive, [id]);
    await syncInOrder(phone, tablet);

    const [path] = directory.findPaths(tablet.archive.deviceId, id);
    const text = directory.get(path);
    if (state === 'torn') directory.set(path, '');
    else directory.placeholderPaths.add(path);
    await phone.runSync();
    directory.placeholderPaths.clear();
    if (directory.has(path)) directory.set(path, text);
    await syncInOrder(tablet, phone);

    expect(await getItem(phone.archive, id)).toMatchObject({title: 'Unseen'});
  },
);

test('a tombstone that another device removed as torn is published again', async () => {
  await updateItems(tablet.archive, [item.id], {title: 'Unseen'});
  await purgeItems(tablet.archive, [item.id]);
  await purgeOnPhone();
  await tablet.runSync();
  const [path] = directory.findPaths(tablet.archive.deviceId, item.id);
  directory.set(path, '');

  await syncInOrder(phone, tablet, phone);

  const records = directory
    .findPaths(item.id)
    .map(path => JSON.parse(directory.get(path)));
  expect(records).toMatchObject([{deleted: true}]);
});
