import {toExportServices} from '@/__tests__/support/exportServices';
import {expectConsistentArchive} from '@/__tests__/support/faults';
import {extractFormat1, openDirectoryStore} from '@/__tests__/support/format1';
import {toUri} from '@/__tests__/support/nodeFiles';
import {listConflictLines} from '@/__tests__/support/sync/conflicts';
import {listAllRecords} from '@/__tests__/support/sync/testItems';
import {
  createTestDevice,
  openTestServices,
} from '@/__tests__/support/testServices';
import {getItem, getItems} from '@/services/archive/items';
import {openArchive} from '@/services/archive/openArchive';
import {listProjects} from '@/services/archive/projects';
import {listTrashedIds} from '@/services/archive/trash';
import {restoreFromDirectory} from '@/services/backup/restore/restoreArchive';
import {listBoards} from '@/services/boards/boardRecords';
import {getSettings} from '@/services/database/settingsRecord';
import {listItemIds} from '@/services/search/timeline';
import {syncOnce} from '@/services/sync/syncOnce';

const openDevice = name =>
  openTestServices({device: createTestDevice(extractFormat1(name))});

async function expectWholeArchive(services) {
  const {archive} = services;
  const projects = await listProjects(archive.db);
  expect(projects).toMatchObject([{name: 'łódź Baths', coverItemId: 'filed'}]);
  expect(
    await getItems(archive, ['filed', 'adjusted', 'purged']),
  ).toMatchObject([
    {
      category: 'building.civic',
      room: 'room.atrium',
      title: 'Säynätsalo',
      note: 'Council chamber',
      lat: 62.14,
      favourite: true,
      projectIds: [projects[0].id],
      tags: [{value: 'material.brick'}, {value: 'trusses'}],
    },
    {look: 'faded', edits: {rotation: 90, horizon: 0, perspective: 0.2}},
  ]);
  expect(await listBoards(archive)).toMatchObject([
    {
      title: 'Thresholds',
      format: 'a2',
      itemIds: ['unsent', 'filed', 'adjusted'],
    },
  ]);
  expect((await getSettings(archive.db)).disabledFields).toEqual(['concepts']);
  expect(await listTrashedIds(archive)).toEqual(['trashed']);
  expect(await listItemIds(archive, {})).toHaveLength(5);
  expect(await listItemIds(archive, {text: 'aalto lodz'})).toEqual(['filed']);
  await expectConsistentArchive(services);
}

test('a database opens whole', async () => {
  await expectWholeArchive(await openDevice('phone'));
});

test('a sync folder opens whole', async () => {
  const services = await openTestServices();
  await syncOnce(services.archive, openDirectoryStore(extractFormat1('sync')));
  await expectWholeArchive(services);
});

test('an export opens whole', async () => {
  const services = toExportServices(await openTestServices());
  await restoreFromDirectory(services, toUri(extractFormat1('export')));
  await expectWholeArchive(services);
});

describe('once both devices are upgraded and synced', () => {
  let phone, tablet;

  beforeAll(async () => {
    const store = openDirectoryStore(extractFormat1('sync'));
    [phone, tablet] = [await openDevice('phone'), await openDevice('tablet')];
    for (const {archive} of [phone, tablet, phone])
      await syncOnce(archive, store);
  });

  test('they hold the same records', async () => {
    expect(await listAllRecords(tablet.archive)).toEqual(
      await listAllRecords(phone.archive),
    );
  });

  test('the unsent edits of both are kept', async () => {
    expect(await getItem(tablet.archive, 'unsent')).toMatchObject({
      note: 'Written offline',
      rating: 5,
    });
  });

  test("the phone's conflict shows on the tablet too", async () => {
    expect(await listConflictLines(tablet, 'item', 'conflicted')).toEqual([
      {label: 'Keywords', replaced: 'quartzite', current: 'None'},
      {label: 'Title', replaced: 'Baths', current: 'Therme'},
    ]);
  });
});

test('the upgrade reports its progress', async () => {
  const onProgress = jest.fn();
  await openArchive(
    createTestDevice(extractFormat1('phone')),
    Date.now,
    onProgress,
  );
  expect(onProgress).toHaveBeenCalledWith({
    phase: 'records',
    completed: 6,
    total: 13,
  });
  expect(onProgress).toHaveBeenCalledWith({
    phase: 'index',
    completed: 0,
    total: 7,
  });
});

test('the upgrade resumes after a kill at any database call', async () => {
  for (let killedCall = 1, isKilled = true; isKilled; killedCall += 1) {
    const device = createTestDevice(extractFormat1('phone'));
    const connection = await device.openDatabase('spolia.db');
    let callCount = 0;
    const failFromKill =
      method =>
      async (...args) => {
        callCount += 1;
        if (callCount >= killedCall && args[0] !== 'ROLLBACK')
          throw new Error('Killed');
        return method(...args);
      };
    const openDatabase = async () => ({
      ...connection,
      query: failFromKill(connection.query),
      execute: failFromKill(connection.execute),
    });
    const [outcome] = await Promise.allSettled([
      openArchive({...device, openDatabase}),
    ]);
    isKilled = outcome.status === 'rejected';
    await outcome.value?.close();

    const services = await openTestServices({device});
    await expectWholeArchive(services);
    expect(
      await listConflictLines(services, 'item', 'conflicted'),
    ).toHaveLength(2);
    await services.archive.close();
  }
});
