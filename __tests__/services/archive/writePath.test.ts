import {
  addTestItem,
  openTestServices,
  restartServices,
} from '@/__tests__/support/testServices';
import {subscribeToChanges} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {
  getItem,
  purgeItems,
  trashItems,
  updateItems,
} from '@/services/archive/items';
import {getRecords} from '@/services/database/recordRows';
import {changeQueue} from '@/services/database/schema/sync';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {listItemIds} from '@/services/search/timeline';

const START_MS = Date.parse('2026-05-14T10:00:00.000Z');

let nowMs;
let services;
let archive;

beforeEach(async () => {
  nowMs = START_MS;
  services = await openTestServices({getTime: () => nowMs});
  archive = services.archive;
});

async function editItem(fields, patch, origin?) {
  const {id} = await addTestItem(archive, fields);
  await updateItems(archive, [id], patch, origin);
  return getItem(archive, id);
}

describe('status', () => {
  test.each([
    ['untagged', {}],
    ['partial', {type: 'element'}],
    ['filed', {type: 'building', category: 'building.civic'}],
  ])('is %s for %j', async (status, fields) => {
    expect(await addTestItem(archive, fields)).toMatchObject({status});
  });

  test('a Building that changes type keeps its typology and room', async () => {
    const item = await editItem(
      {type: 'building', category: 'building.civic', room: 'room.atrium'},
      {type: 'graphic'},
    );
    expect(item).toMatchObject({
      status: 'partial',
      category: null,
      typology: 'building.civic',
      room: 'room.atrium',
    });
  });
});

describe('updatedAt', () => {
  test.each([
    ['a user edit takes the current time', 'user', 5000, '10:00:05.000Z'],
    [
      'a user edit advances when the clock is behind',
      'user',
      -5000,
      '10:00:00.001Z',
    ],
    ['background work leaves it', 'background', 5000, '10:00:00.000Z'],
  ])('%s', async (_name, origin, elapsedMs, expectedTime) => {
    const {id} = await addTestItem(archive);
    nowMs += elapsedMs;
    const [change] = await updateItems(archive, [id], {rating: 3}, origin);
    expect(change.next.updatedAt).toBe(`2026-05-14T${expectedTime}`);
  });

  test('an edit that changes nothing is not written', async () => {
    const {id} = await addTestItem(archive, {rating: 3});
    const listener = jest.fn();
    subscribeToChanges(archive, listener);
    expect(await updateItems(archive, [id], {rating: 3})).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });
});

test('the change queue holds the latest version of a record once', async () => {
  const item = await editItem({}, {rating: 4});
  expect(await archive.db.select().from(changeQueue)).toMatchObject([
    {recordType: 'item', recordId: item.id},
  ]);
});

test('concurrent edits of different fields are both kept', async () => {
  const {id} = await addTestItem(archive);
  await Promise.all([
    updateItems(archive, [id], {rating: 4}),
    updateItems(archive, [id], {title: 'Baths'}),
  ]);
  expect(await getItem(archive, id)).toMatchObject({rating: 4, title: 'Baths'});
});

test('an invalid value is rejected and nothing is stored', async () => {
  const item = await addTestItem(archive);
  await expect(updateItems(archive, [item.id], {rating: 9})).rejects.toThrow();
  expect(await getItem(archive, item.id)).toEqual(item);
});

test('a record is unchanged after a restart', async () => {
  const item = await addTestItem(archive, {
    title: `"Łódź" 安藤 '); DROP TABLE items; --`,
    lat: -33.86881234567891,
    lng: 0.1 + 0.2,
    tags: [{facet: 'keyword', value: '1962'}],
  });
  const restarted = await restartServices(services);
  expect(await getItem(restarted.archive, item.id)).toEqual(item);
});

test('fields from a newer release survive an edit', async () => {
  const previous = await addTestItem(archive);
  const next = {...previous, heading: {degrees: 90}};
  await commitChanges(archive, 'sync', () => [{previous, next}]);
  await updateItems(archive, [next.id], {rating: 2});
  expect(await getItem(archive, next.id)).toMatchObject({
    heading: {degrees: 90},
  });
});

describe('deleting', () => {
  test('a trashed item leaves the results', async () => {
    const {id} = await addTestItem(archive);
    await trashItems(archive, [id]);
    expect(await listItemIds(archive, {})).toEqual([]);
  });

  test('purging leaves an empty tombstone and no file', async () => {
    const item = await addTestItem(archive, {title: 'Client house'});
    await trashItems(archive, [item.id]);
    await purgeItems(archive, [item.id]);

    const uri = getMediaUri(archive.files, getOriginalFile(item));
    expect(await archive.files.getInfo(uri)).toBeNull();
    expect(await getRecords(archive.db, 'item', [item.id])).toMatchObject([
      {deleted: true, title: null},
    ]);
  });

  test('purging skips an item that is not in the trash', async () => {
    const item = await addTestItem(archive);
    await purgeItems(archive, [item.id]);
    expect(await getItem(archive, item.id)).toEqual(item);
  });
});
