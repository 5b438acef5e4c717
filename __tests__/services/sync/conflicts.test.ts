import {
  DAY_MS,
  openDevicePair,
  syncInOrder,
} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  applyLook,
  listAbsentMedia,
} from '@/__tests__/support/sync/testItems';
import {subscribeToChanges} from '@/services/archive/archive';
import {getItem, updateItems} from '@/services/archive/items';
import {
  discardConflict,
  getConflict,
  restoreConflict,
} from '@/services/sync/conflicts';
import {describeConflict} from '@/services/sync/conflictText';

let phone, tablet, id;

beforeEach(async () => {
  ({phone, tablet} = await openDevicePair());
  ({id} = await addDevelopedItem(phone.archive));
  await syncInOrder(phone, tablet);
});

const editItem = (device, patch, origin?) =>
  updateItems(device.archive, [id], patch, origin);
const restoreLostEdit = async ({archive}) =>
  restoreConflict(archive, await getConflict(archive, id));

describe('after concurrent edits', () => {
  beforeEach(async () => {
    await editItem(phone, {title: 'Baths', year: 1996});
    await editItem(tablet, {title: 'Therme', rating: 5});
    await syncInOrder(phone, tablet, phone);
  });

  test('the latest edit wins', async () => {
    expect(await getItem(phone.archive, id)).toMatchObject({
      title: 'Therme',
      year: null,
    });
  });

  test('only the device that lost has a conflict', async () => {
    expect(await getConflict(phone.archive, id)).toMatchObject({
      fields: ['title', 'year'],
    });
    expect(await getConflict(tablet.archive, id)).toBeNull();
  });

  test('restoring brings back only the fields that were edited here', async () => {
    await restoreLostEdit(phone);
    await syncInOrder(phone, tablet);
    expect(await getItem(tablet.archive, id)).toMatchObject({
      title: 'Baths',
      year: 1996,
      rating: 5,
    });
  });

  test('discarding ends the conflict', async () => {
    await discardConflict(phone.archive, await getConflict(phone.archive, id));
    expect(await getConflict(phone.archive, id)).toBeNull();
  });

  test('the description leaves out a field that is switched off', async () => {
    const conflict = await getConflict(phone.archive, id);
    expect(describeConflict(conflict, ['year'], [])).toEqual([
      {label: 'Year', value: '1996'},
    ]);
  });
});

test('an edit that was seen before it was replaced is no conflict', async () => {
  await editItem(phone, {title: 'Baths'});
  await syncInOrder(phone, tablet);
  await editItem(tablet, {title: 'Therme'});
  await syncInOrder(tablet, phone);
  expect(await getConflict(phone.archive, id)).toBeNull();
});

test('an unpublished adjustment comes back with its files', async () => {
  await applyLook(phone.archive, id, 'faded');
  await editItem(tablet, {rating: 5});
  await syncInOrder(tablet, phone);
  await restoreLostEdit(phone);
  const item = await getItem(phone.archive, id);
  expect(item.look).toBe('faded');
  expect(await listAbsentMedia(phone.archive, item)).toEqual([]);
});

describe('after an edit by a clock that is ten years ahead', () => {
  beforeEach(async () => {
    tablet.clockOffsetMs = 3650 * DAY_MS;
    await editItem(tablet, {title: 'Therme'});
    await syncInOrder(tablet, phone);
    await editItem(phone, {title: 'Baths'});
  });

  test('a later edit still wins', async () => {
    await syncInOrder(phone, tablet);
    expect(await getItem(tablet.archive, id)).toMatchObject({title: 'Baths'});
  });

  test('background work with a higher stamp still loses', async () => {
    await editItem(tablet, {lat: 46.6, lng: 9.2}, 'background');
    await editItem(tablet, {placeName: 'Vals'}, 'background');
    await syncInOrder(tablet, phone, tablet);
    expect(await getItem(tablet.archive, id)).toMatchObject({title: 'Baths'});
  });
});

describe('between two devices with one id', () => {
  beforeEach(async () => {
    tablet.archive.deviceId = phone.archive.deviceId;
    await editItem(phone, {title: 'Baths'});
    await editItem(tablet, {title: 'Therme'});
    await syncInOrder(phone, tablet, phone);
  });

  test('the edit that lost is kept', async () => {
    expect(await getConflict(phone.archive, id)).toMatchObject({
      lostVersion: {title: 'Baths'},
    });
  });

  test('one of them takes a new id', () => {
    expect(phone.archive.deviceId).not.toBe(tablet.archive.deviceId);
  });
});

test('an edit is kept when it loses to a device with its former id', async () => {
  tablet.archive.deviceId = phone.archive.deviceId;
  await editItem(phone, {title: 'Baths'});
  await editItem(tablet, {title: 'Therme'});
  phone.archive.deviceId = 'replacement';
  await syncInOrder(tablet, phone);
  expect(await getConflict(phone.archive, id)).toMatchObject({
    fields: ['title'],
  });
});

test('a late GPS fix survives an edit that had not seen it', async () => {
  await editItem(phone, {lat: 60.17, lng: 24.94}, 'background');
  await editItem(tablet, {title: 'Baths'});
  await syncInOrder(tablet, phone, tablet);
  expect(await getItem(tablet.archive, id)).toMatchObject({
    title: 'Baths',
    lat: 60.17,
    lng: 24.94,
  });
});

test('a late GPS fix survives a crash after the merge that dropped it', async () => {
  await editItem(phone, {lat: 60.17, lng: 24.94}, 'background');
  await editItem(tablet, {title: 'Baths'});
  await tablet.runSync();
  subscribeToChanges(phone.archive, () => {
    throw new Error('Crashed');
  });
  await expect(phone.runSync()).rejects.toThrow('Crashed');
  await phone.restartApp();
  await phone.runSync();
  expect(await getItem(phone.archive, id)).toMatchObject({lat: 60.17});
});
