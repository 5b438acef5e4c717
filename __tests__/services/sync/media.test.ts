import {openDevicePair, syncInOrder} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  developQueuedItems,
  listAbsentMedia,
} from '@/__tests__/support/sync/testItems';
import {getItem, updateItems} from '@/services/archive/items';
import {REDEVELOP_AFTER_SYNC_COUNT} from '@/services/sync/missingMedia';
import {NotEnoughSpaceError} from '@/utils/errors';

let directory, clock, phone, tablet, item;

beforeEach(async () => {
  ({directory, clock, phone, tablet} = await openDevicePair());
  item = await addDevelopedItem(phone.archive);
});

const listKinds = (paths: string[]) =>
  paths.map(path => /records|thumbnails|originals/.exec(path)[0]);
const getOriginalPath = () => directory.findPaths('originals')[0];

test('media go up before their record', async () => {
  await phone.runSync();
  expect(listKinds(phone.listWrittenPaths())).toEqual([
    'originals',
    'thumbnails',
    'records',
  ]);
});

test('records come down first, then thumbnails, then originals', async () => {
  await addDevelopedItem(phone.archive);
  await syncInOrder(phone, tablet);
  expect(listKinds(tablet.listCalledPaths('getRecord', 'getFile')).join()).toBe(
    'records,records,thumbnails,thumbnails,originals,originals',
  );
});

test('a file that fails its hash check is not stored', async () => {
  await phone.runSync();
  directory.set(getOriginalPath(), 'torn');
  await tablet.runSync();
  expect(listKinds([...tablet.localFiles.keys()])).toEqual(['thumbnails']);
});

test('a truncated file in the store is replaced', async () => {
  await phone.runSync();
  directory.set(getOriginalPath(), 'torn');
  await syncInOrder(tablet, phone, phone, tablet);
  expect(await listAbsentMedia(tablet.archive, item)).toEqual([]);
});

test('a truncated file on the device is repaired from the store', async () => {
  await phone.runSync();
  const uri = `documents/originals/${item.fileName}`;
  const expectedText = phone.localFiles.get(uri);
  phone.localFiles.set(uri, 'torn');
  await syncInOrder(phone, phone);
  expect(phone.localFiles.get(uri)).toBe(expectedText);
});

describe('a thumbnail that is neither here nor in the store', () => {
  beforeEach(async () => {
    await phone.runSync();
    directory.delete(directory.findPaths('thumbnails')[0]);
    await syncInOrder(...Array(REDEVELOP_AFTER_SYNC_COUNT).fill(tablet));
  });

  test('is waited for at first', async () => {
    expect(await getItem(tablet.archive, item.id)).toEqual(item);
  });

  test('is developed again from the original in the end', async () => {
    await tablet.runSync();
    await developQueuedItems(tablet.archive);
    await tablet.runSync();
    expect(directory.findPaths('thumbnails')).toHaveLength(1);
  });
});

test('one file that cannot be written holds up no other item', async () => {
  const otherItem = await addDevelopedItem(phone.archive);
  phone.beforeCall = (name, [path]) => {
    if (name === 'putFile' && path.includes(item.id)) throw new Error('EFBIG');
  };
  await expect(phone.runSync()).rejects.toThrow('EFBIG');
  expect(directory.findPaths('records/')).toEqual([
    expect.stringContaining(otherItem.id),
  ]);
});

test('originals leave room on the device for the camera', async () => {
  await phone.runSync();
  tablet.archive.files.getFreeBytes = async () => 200 * 1024 * 1024;
  await expect(tablet.runSync()).rejects.toThrow(NotEnoughSpaceError);
  expect(await listAbsentMedia(tablet.archive, item)).toEqual(['originals']);
});

test('a slow download yields at the end of its time slice', async () => {
  await phone.runSync();
  tablet.beforeCall = name => name === 'getFile' && (clock.nowMs += 60_000);
  expect(await tablet.runSync()).toMatchObject({hasMoreWork: true});
  expect(await listAbsentMedia(tablet.archive, item)).toEqual(['originals']);
});

describe('without Wi-Fi', () => {
  const options = {canTransferFullSize: false};

  test('a new item waits with its original', async () => {
    await phone.runSync(options);
    expect(listKinds(phone.listWrittenPaths())).toEqual(['thumbnails']);
  });

  test('an edit and a thumbnail still arrive', async () => {
    await phone.runSync();
    await updateItems(phone.archive, [item.id], {rating: 3});
    await phone.runSync(options);
    await tablet.runSync(options);
    expect(await getItem(tablet.archive, item.id)).toMatchObject({rating: 3});
    expect(await listAbsentMedia(tablet.archive, item)).toEqual(['originals']);
  });
});

test.each([
  ['missing', uri => phone.localFiles.delete(uri)],
  ['empty', uri => phone.localFiles.set(uri, '')],
])(
  'an original that is %s on the device is repaired by the next sync',
  async (_name, damageFile) => {
    await addDevelopedItem(phone.archive);
    await syncInOrder(phone, phone);
    const uri = `documents/originals/${item.fileName}`;
    const expectedText = phone.localFiles.get(uri);
    damageFile(uri);
    await phone.runSync();
    expect(phone.localFiles.get(uri)).toBe(expectedText);
  },
);
