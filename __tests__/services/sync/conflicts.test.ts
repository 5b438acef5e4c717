import {
  listConflictLines,
  resolveAnyConflict,
} from '@/__tests__/support/sync/conflicts';
import {
  DAY_MS,
  openDevicePair,
  syncInOrder,
} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  applyLook,
  developQueuedItems,
  listAbsentMedia,
  listAllRecords,
} from '@/__tests__/support/sync/testItems';
import {getItem, trashItems, updateItems} from '@/services/archive/items';
import {mergeRecords} from '@/services/archive/mergeRecords';
import {listConflictedRecords} from '@/services/database/conflictRows';
import {getSettings} from '@/services/database/settingsRecord';
import {setFieldEnabled} from '@/services/editing/fieldSwitches';

const BRICK = {facet: 'material', value: 'material.brick'};
const TIMBER = {facet: 'material', value: 'material.timber'};
const toKeyword = value => ({facet: 'keyword', value});

let openDevice, phone, tablet, id;

beforeEach(async () => {
  ({openDevice, phone, tablet} = await openDevicePair());
  ({id} = await addDevelopedItem(phone.archive));
  await syncInOrder(phone, tablet);
});

const editItem = (device, patch, origin?) =>
  updateItems(device.archive, [id], patch, origin);
const readItem = device => getItem(device.archive, id);
const listLines = device => listConflictLines(device, 'item', id);

/** The tablet's edit is the later one. */
async function editConcurrently(phonePatch, tabletPatch) {
  await editItem(phone, phonePatch);
  await editItem(tablet, tabletPatch);
  await syncInOrder(phone, tablet, phone);
}

async function resolveOnPhone(resolution) {
  await resolveAnyConflict(phone, 'item', id, resolution);
  await developQueuedItems(phone.archive);
  await syncInOrder(phone, tablet);
}

test('edits of different fields are both kept', async () => {
  await editConcurrently({tags: [BRICK]}, {rating: 5});
  expect(await readItem(phone)).toMatchObject({tags: [BRICK], rating: 5});
});

test('tags added on two devices add up without a conflict', async () => {
  await editConcurrently(
    {tags: [BRICK, toKeyword('arch')]},
    {tags: [TIMBER, toKeyword('vault')]},
  );
  expect((await readItem(phone)).tags).toEqual([
    BRICK,
    TIMBER,
    toKeyword('arch'),
    toKeyword('vault'),
  ]);
  expect(await listLines(phone)).toEqual([]);
});

test('a favourite set elsewhere does not take an item out of the trash', async () => {
  await trashItems(phone.archive, [id]);
  await editConcurrently({note: 'Thermal mass'}, {favourite: true});
  expect(await readItem(tablet)).toMatchObject({
    note: 'Thermal mass',
    favourite: true,
    deletedAt: expect.any(String),
  });
});

test("an edited old backup keeps a lost phone's later edits", async () => {
  const backup = await listAllRecords(phone.archive);
  await editItem(phone, {note: 'Thermal mass'});
  await phone.runSync();
  const newPhone = await openDevice();
  await mergeRecords(newPhone.archive, backup, 'restore');
  await editItem(newPhone, {favourite: true});
  await newPhone.runSync();
  expect(await readItem(newPhone)).toMatchObject({
    note: 'Thermal mass',
    favourite: true,
  });
});

test('fields switched off on two devices are both off', async () => {
  await setFieldEnabled(phone.archive, 'year', false);
  await setFieldEnabled(tablet.archive, 'room', false);
  await syncInOrder(phone, tablet);
  expect((await getSettings(tablet.archive.db)).disabledFields).toEqual([
    'room',
    'year',
  ]);
});

describe('after concurrent edits of one field', () => {
  beforeEach(() =>
    editConcurrently({note: 'Gneiss', year: 1996}, {note: 'Steam', rating: 5}),
  );

  test('every device shows both values', async () => {
    const expected = [{label: 'Note', replaced: 'Gneiss', current: 'Steam'}];
    expect(await listLines(phone)).toEqual(expected);
    expect(await listLines(tablet)).toEqual(expected);
  });

  test('the item is listed for review', async () => {
    expect(await listConflictedRecords(tablet.archive.db)).toEqual([
      {type: 'item', id},
    ]);
  });

  test.each([
    ['replaced', 'Gneiss'],
    ['current', 'Steam'],
    ['both', 'Gneiss\n\nSteam'],
  ])(
    'keeping the %s text settles it everywhere, and changes no other field',
    async (resolution, note) => {
      await resolveOnPhone(resolution);
      expect(await readItem(tablet)).toMatchObject({
        note,
        year: 1996,
        rating: 5,
        replaced: [],
      });
    },
  );

  test('a later edit of the field keeps the replaced value', async () => {
    await editItem(phone, {note: 'Light'});
    expect(await listLines(phone)).toMatchObject([{replaced: 'Gneiss'}]);
  });

  test('a field that is switched off is not listed', async () => {
    await setFieldEnabled(phone.archive, 'note', false);
    expect(await listLines(phone)).toEqual([]);
    expect(await listConflictedRecords(phone.archive.db)).toEqual([]);
  });
});

test('an edit that was seen before it was replaced is no conflict', async () => {
  await editItem(phone, {title: 'Baths'});
  await syncInOrder(phone, tablet);
  await editConcurrently({}, {title: 'Therme'});
  expect(await listLines(phone)).toEqual([]);
});

test('the same value typed on two devices is no conflict, also once it changes', async () => {
  await editConcurrently({title: 'Baths'}, {title: 'Baths'});
  await editItem(phone, {title: 'Therme'});
  expect(await listLines(phone)).toEqual([]);
});

test('a replaced adjustment comes back with its files', async () => {
  await applyLook(phone.archive, id, 'faded');
  await applyLook(tablet.archive, id, 'mono-grain');
  await syncInOrder(tablet, phone);
  await resolveOnPhone('replaced');
  const item = await readItem(tablet);
  expect(item.look).toBe('faded');
  expect(await listAbsentMedia(tablet.archive, item)).toEqual([]);
});

describe('after an edit by a clock that is ten years ahead', () => {
  beforeEach(async () => {
    tablet.clockOffsetMs = 3650 * DAY_MS;
    await editConcurrently({}, {placeName: 'Chur'});
    await editItem(phone, {placeName: 'Vals'});
  });

  test('a later edit still wins', async () => {
    await syncInOrder(phone, tablet);
    expect(await readItem(tablet)).toMatchObject({placeName: 'Vals'});
  });

  test('background work by that clock still loses', async () => {
    await editItem(tablet, {placeName: 'Ilanz'}, 'background');
    await editItem(tablet, {placeName: 'Flims'}, 'background');
    await syncInOrder(tablet, phone, tablet);
    expect(await readItem(tablet)).toMatchObject({
      placeName: 'Vals',
      replaced: [],
    });
  });
});

describe('between two devices with one id', () => {
  beforeEach(async () => {
    tablet.archive.deviceId = phone.archive.deviceId;
    await editConcurrently({title: 'Baths'}, {title: 'Therme'});
  });

  test('the edit that lost is kept', async () => {
    expect(await listLines(phone)).toMatchObject([{replaced: 'Baths'}]);
  });

  test('one of them takes a new id', () => {
    expect(phone.archive.deviceId).not.toBe(tablet.archive.deviceId);
  });
});

test('a late GPS fix survives an edit that had not seen it', async () => {
  await editItem(phone, {lat: 60.17, lng: 24.94}, 'background');
  await editConcurrently({}, {title: 'Baths'});
  expect(await readItem(tablet)).toMatchObject({
    title: 'Baths',
    lat: 60.17,
    lng: 24.94,
  });
});
