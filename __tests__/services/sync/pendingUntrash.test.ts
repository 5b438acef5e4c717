import {
  DAY_MS,
  openDevicePair,
  syncInOrder,
} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  listAbsentMedia,
} from '@/__tests__/support/sync/testItems';
import {
  getItem,
  purgeItems,
  trashItems,
  updateItems,
} from '@/services/archive/items';
import {purgeExpiredRecords} from '@/services/archive/trashExpiry';
import {isActiveRecord} from '@/services/records/records';
import {listDeletableIds, requestUntrash} from '@/services/sync/pendingUntrash';
import {setSyncLocation} from '@/services/sync/syncSettings';

const WITHOUT_WIFI = {canTransferFullSize: false};

let clock, openDevice, phone, tablet, item;

beforeEach(async () => {
  ({clock, openDevice, phone, tablet} = await openDevicePair());
  item = await addDevelopedItem(phone.archive);
  await phone.runSync();
  await tablet.runSync(WITHOUT_WIFI);
  await trashItems(phone.archive, [item.id]);
  await phone.runSync();
});

const isRestored = async ({archive}) =>
  isActiveRecord(await getItem(archive, item.id));

async function purgeOnPhone() {
  await purgeItems(phone.archive, [item.id]);
  await phone.runSync();
}

test('a device with the original restores at once', async () => {
  expect(await requestUntrash(phone.archive, [item.id])).toBe(0);
  expect(await isRestored(phone)).toBe(true);
});

test('without sync, a restore does not wait for the original', async () => {
  await tablet.runSync(WITHOUT_WIFI);
  await setSyncLocation(tablet.archive, null);
  await requestUntrash(tablet.archive, [item.id]);
  expect(await isRestored(tablet)).toBe(true);
});

describe('a restore on a device without the original', () => {
  let pendingCount;

  beforeEach(async () => {
    await tablet.runSync(WITHOUT_WIFI);
    pendingCount = await requestUntrash(tablet.archive, [item.id]);
  });

  test('waits in the trash', async () => {
    expect(pendingCount).toBe(1);
    expect(await isRestored(tablet)).toBe(false);
  });

  test('completes when the original has downloaded', async () => {
    await tablet.runSync();
    expect(await isRestored(tablet)).toBe(true);
  });

  test('has its original downloaded first', async () => {
    await addDevelopedItem(phone.archive);
    await syncInOrder(phone, tablet);
    expect(tablet.listCalledPaths('getFile')[0]).toContain(item.fileName);
  });

  test('is completed by a device that has the original', async () => {
    await tablet.runSync(WITHOUT_WIFI);
    await phone.runSync();
    await tablet.runSync(WITHOUT_WIFI);
    expect(await isRestored(tablet)).toBe(true);
  });

  test('does not repeat when the item is deleted again', async () => {
    await tablet.runSync();
    await trashItems(tablet.archive, [item.id]);
    await tablet.runSync();
    expect(await isRestored(tablet)).toBe(false);
  });

  test('does not expire', async () => {
    clock.nowMs += 31 * DAY_MS;
    await purgeExpiredRecords(tablet.archive);
    tablet.clockOffsetMs += DAY_MS;
    await purgeExpiredRecords(tablet.archive);
    expect(await getItem(tablet.archive, item.id)).not.toBeNull();
  });

  test('is left out when the rest of the trash is deleted', async () => {
    const {id} = await addDevelopedItem(tablet.archive);
    await trashItems(tablet.archive, [id]);
    expect(await listDeletableIds(tablet.archive)).toEqual([id]);
  });

  test('beats a later purge that has not reached the store', async () => {
    await purgeItems(phone.archive, [item.id]);
    await tablet.runSync(WITHOUT_WIFI);
    await phone.runSync();
    expect(await isRestored(phone)).toBe(true);
    expect(await listAbsentMedia(phone.archive, item)).toEqual([]);
  });

  test('restores nothing once a purge has removed every copy', async () => {
    await purgeOnPhone();
    await syncInOrder(tablet, phone, tablet);
    expect(await isRestored(tablet)).toBe(false);
    expect(await isRestored(phone)).toBe(false);
  });
});

describe('an edit that had not seen a purge, on a device without the original', () => {
  let oldPhone;

  beforeEach(async () => {
    oldPhone = await openDevice();
    await oldPhone.runSync();
    await purgeOnPhone();
    await updateItems(tablet.archive, [item.id], {title: 'Baths'});
    await syncInOrder(tablet, phone);
  });

  test('leaves the item in the trash', async () => {
    expect(await isRestored(tablet)).toBe(false);
    expect(await isRestored(phone)).toBe(false);
  });

  test('can leave the trash once another device supplies the original', async () => {
    await requestUntrash(tablet.archive, [item.id]);
    await syncInOrder(tablet, oldPhone, tablet);
    expect(await isRestored(tablet)).toBe(true);
    expect(await listAbsentMedia(tablet.archive, item)).toEqual([]);
  });
});
