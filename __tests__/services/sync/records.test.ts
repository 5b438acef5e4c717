import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {
  openDevicePair,
  syncInOrder,
  TEST_BUCKET_SIZE,
} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  listAllRecords,
} from '@/__tests__/support/sync/testItems';
import {getItem, updateItems} from '@/services/archive/items';
import {insertRecord} from '@/services/archive/recordEdits';
import {createBlankRecord} from '@/services/records/records';
import {hashText} from '@/services/records/recordText';
import {getSyncBacklog} from '@/services/sync/backlog';
import {setSyncLocation} from '@/services/sync/syncSettings';

let directory, phone, tablet, openDevice;

beforeEach(async () => {
  ({directory, phone, tablet, openDevice} = await openDevicePair());
});

async function publishItems(count: number) {
  const items = [];
  while (items.length < count)
    items.push(await addDevelopedItem(phone.archive));
  await phone.runSync();
  return items;
}

async function expectSameRecords(device) {
  expect(await listAllRecords(device.archive)).toEqual(
    await listAllRecords(phone.archive),
  );
}

test('a version is named by device, bucket, number, id, stamp and hash', async () => {
  const [item] = await publishItems(1);
  const [path] = directory.findPaths('records/');
  expect(path).toBe(
    `records/${phone.archive.deviceId}/0/0.${item.id}.${Date.parse(item.updatedAt)}.${hashText(directory.get(path))}.json`,
  );
  expect(JSON.parse(directory.get(path))).toEqual(item);
});

test('an item that is still developing is not published', async () => {
  await addDevelopedItem(phone.archive, {thumbName: null});
  await phone.runSync();
  expect(directory.size).toBe(0);
});

test('a saved search is published', async () => {
  await insertRecord(phone.archive, createBlankRecord('savedSearch', 'stairs'));
  await phone.runSync();
  expect(directory.findPaths('.stairs.')).toHaveLength(1);
});

test('an edit made during a sync is published by the next one', async () => {
  const {id} = await addDevelopedItem(phone.archive);
  phone.beforeCall = name =>
    name === 'putRecord' && updateItems(phone.archive, [id], {rating: 4});
  await syncInOrder(phone, phone, tablet);
  expect(await getItem(tablet.archive, id)).toMatchObject({rating: 4});
});

test('a file that arrives after higher numbers is still read', async () => {
  await publishItems(TEST_BUCKET_SIZE + 1);
  const deliverFile = directory.withholdFile(
    directory.findPaths('records/')[0],
  );
  await tablet.runSync();
  deliverFile();
  await tablet.runSync();
  await expectSameRecords(tablet);
});

test('a torn file is reported, and read once it is whole', async () => {
  await publishItems(1);
  const [path] = directory.findPaths('records/');
  const completeFile = directory.withholdFile(path);
  directory.set(path, '{"author":');
  expect(await tablet.runSync()).toMatchObject({tornRecordCount: 1});
  completeFile();
  await tablet.runSync();
  await expectSameRecords(tablet);
});

test('a conflict copy is read like the file that it replaced', async () => {
  await publishItems(1);
  const [path] = directory.findPaths('records/');
  directory
    .set(path.replace('.json', ' (1).json'), directory.get(path))
    .delete(path);
  await tablet.runSync();
  await expectSameRecords(tablet);
});

test('an idle sync lists the open bucket and one of the complete ones', async () => {
  await publishItems(3 * TEST_BUCKET_SIZE + 1);
  await syncInOrder(tablet, tablet);
  const bucketPaths = tablet
    .listCalledPaths('listDirectory')
    .filter(path => /^records.*\/\d$/.test(path));
  expect(bucketPaths.map(path => path.at(-1))).toEqual(['0', '3']);
  expect(tablet.listCalledPaths('getRecord', 'getFile')).toEqual([]);
});

test('one lost file makes a sync find the others in complete buckets', async () => {
  await publishItems(3 * TEST_BUCKET_SIZE + 1);
  await phone.runSync();
  directory.delete(directory.findPaths('/3/12.')[0]);
  directory.delete(directory.findPaths('/2/8.')[0]);
  await syncInOrder(phone, tablet);
  await expectSameRecords(tablet);
});

test('an emptied store deletes nothing and is filled again by any device', async () => {
  await publishItems(2);
  await tablet.runSync();
  const mediaPaths = directory.findPaths('media/').sort();
  directory.clear();
  const newPhone = await openDevice();
  await syncInOrder(tablet, newPhone);
  await expectSameRecords(newPhone);
  expect(directory.findPaths('media/').sort()).toEqual(mediaPaths);
});

test('joining the same store again writes nothing', async () => {
  await publishItems(2);
  await setSyncLocation(phone.archive, {id: 'same', name: 'Same'});
  await phone.runSync();
  expect(phone.listWrittenPaths()).toEqual([]);
});

test('a record in a newer format is reported and left untouched', async () => {
  const [item] = await publishItems(1);
  const text = JSON.stringify({
    ...item,
    version: 3,
    updatedAt: '2030-01-01T00:00:00Z',
  });
  directory.set(
    `records/newer/0/0.${item.id}.${Date.parse('2030')}.${hashText(text)}.json`,
    text,
  );
  await phone.runSync();
  expect(phone.listWrittenPaths()).toEqual([]);
  expect(await getItem(phone.archive, item.id)).toEqual(item);
  expect(await getSyncBacklog(phone.archive.db)).toMatchObject({
    unsupportedCount: 1,
  });
});

test('an invalid record is logged and counted, and asks for no update', async () => {
  allowLoggedErrors(/is invalid/);
  const [item] = await publishItems(1);
  const text = JSON.stringify({...item, rating: 9});
  directory.set(`records/other/0/0.${item.id}.1.${hashText(text)}.json`, text);
  await phone.runSync();
  expect(await getSyncBacklog(phone.archive.db)).toMatchObject({
    unsupportedCount: 0,
    invalidCount: 1,
  });
});
