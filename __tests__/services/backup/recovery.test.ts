import {readdirSync, readFileSync, rmSync, truncateSync} from 'node:fs';
import path from 'node:path';

import range from 'lodash/range';

import {
  cutLastPage,
  zeroHeader,
  zeroItemsPage,
} from '@/__tests__/support/damageDatabase';
import {
  addItemWithContent,
  openExportServices,
  shareContent,
} from '@/__tests__/support/exportServices';
import {
  expectConsistentArchive,
  runWithEachFault,
} from '@/__tests__/support/faults';
import {createJpeg} from '@/__tests__/support/hidingPlaces';
import {createTestStore, joinStore} from '@/__tests__/support/sync/joinStore';
import {applyLook} from '@/__tests__/support/sync/testItems';
import {isDamageError} from '@/services/archive/databaseDamage';
import {getItem, purgeItems, updateItems} from '@/services/archive/items';
import {DATABASE_NAME} from '@/services/archive/openArchive';
import {isSnapshotDue, saveSnapshot} from '@/services/backup/recovery/snapshot';
import {createServicesLoader} from '@/services/services';
import {MS_PER_DAY} from '@/utils/dates';

import {
  addDevelopedItem,
  openFilledServices,
  takeSnapshot,
} from './testArchive';

const DAMAGES = Object.entries({
  zeroHeader,
  cutLastPage,
  zeroItemsPage,
  truncateSync,
  rmSync,
});

const getDatabasePath = ({rootDirectory}) =>
  path.join(rootDirectory, DATABASE_NAME);

async function damageArchive({archive, device}, damageFile = zeroHeader) {
  await archive.close();
  await damageFile(getDatabasePath(device));
}

async function recoverArchive({device}) {
  const onDone = jest.fn();
  const services = await createServicesLoader(device)({recovery: {onDone}});
  return {...services, summary: onDone.mock.calls[0][0]};
}

describe('with a snapshot', () => {
  let services;

  beforeEach(async () => {
    services = await openFilledServices();
    await saveSnapshot(services);
  });

  test('the next is due a day later', async () => {
    const {archive} = services;
    const getTime = () => Date.now() + MS_PER_DAY;
    expect(await isSnapshotDue(archive)).toBe(false);
    expect(await isSnapshotDue({...archive, getTime})).toBe(true);
  });

  test.each(DAMAGES)(
    '%s is reported by the next snapshot at the latest',
    async (_name, damageFile) => {
      await damageArchive(services, damageFile);
      const onDamage = jest.fn();
      const error = await createServicesLoader(services.device)({onDamage})
        .then(saveSnapshot)
        .catch(reason => reason);
      expect(isDamageError(error)).toBe(true);
      expect(onDamage).toHaveBeenCalled();
    },
  );

  test.each(DAMAGES)(
    'every record is recovered after %s',
    async (_name, damageFile) => {
      const expected = await takeSnapshot(services);
      await damageArchive(services, damageFile);
      const recovered = await recoverArchive(services);
      expect(await takeSnapshot(recovered)).toEqual(expected);
      expect(recovered.summary.counts).toMatchObject({
        item: 2,
        project: 1,
        board: 1,
      });
      await expectConsistentArchive(recovered);
    },
  );

  test('the damaged file is kept', async () => {
    const {rootDirectory} = services.device;
    await damageArchive(services);
    const expectedBytes = readFileSync(getDatabasePath(services.device));
    await recoverArchive(services);
    const keptName = readdirSync(rootDirectory).find(name =>
      name.startsWith('damaged-'),
    );
    expect(
      readFileSync(path.join(rootDirectory, keptName)).equals(expectedBytes),
    ).toBe(true);
  });

  test('later edits are read from the intact pages of the damaged file', async () => {
    for (const index of range(12))
      await addDevelopedItem(services, `item-${index}`);
    await saveSnapshot(services);
    await updateItems(services.archive, ['plain'], {title: 'Later'});
    await damageArchive(services, zeroItemsPage);
    const {archive, summary} = await recoverArchive(services);
    expect(await getItem(archive, 'plain')).toMatchObject({title: 'Later'});
    expect(summary.counts.item).toBe(14);
  });

  test('an item that was deleted for good since stays deleted', async () => {
    await purgeItems(services.archive, ['trashed']);
    await damageArchive(services);
    expect(
      await getItem((await recoverArchive(services)).archive, 'trashed'),
    ).toBeNull();
  });

  test('an item that was adjusted since is developed again', async () => {
    await applyLook(services.archive, 'adjusted', 'faded');
    await damageArchive(services);
    expect(
      await getItem((await recoverArchive(services)).archive, 'adjusted'),
    ).toMatchObject({thumbName: null});
  });
});

describe('without a snapshot', () => {
  test('every record comes back from the sync folder', async () => {
    const services = await joinStore(
      await openFilledServices(),
      createTestStore(),
    );
    const expected = await takeSnapshot(services);
    await damageArchive(services);
    expect(await takeSnapshot(await recoverArchive(services))).toEqual(
      expected,
    );
  });

  test('an original comes back with its embedded metadata', async () => {
    const content = await shareContent(
      await openExportServices(),
      await createJpeg(),
    );
    const services = await openExportServices();
    const {id} = await addItemWithContent(services, content);
    await damageArchive(services);
    const {archive, summary} = await recoverArchive(services);
    expect(await getItem(archive, id)).toMatchObject({
      title: 'Serralves',
      author: 'Siza',
      rating: 4,
    });
    expect(summary.orphanCount).toBe(1);
  });
});

test('after any call fails, the next launch has the archive or offers Recover again', () =>
  runWithEachFault('permanently', {
    async arrange(services, injectInto) {
      await addDevelopedItem(services, 'plain');
      await saveSnapshot(services);
      const expected = await takeSnapshot(services);
      await damageArchive(services);
      const {databaseFiles} = services.device;
      services.device.databaseFiles = injectInto(databaseFiles);
      return expected;
    },
    act: async services => (await recoverArchive(services)).archive.close(),
    relaunch: services =>
      createServicesLoader(services.device)().catch(error => {
        expect(isDamageError(error)).toBe(true);
        return recoverArchive(services);
      }),
    assert: async (services, expected) =>
      expect(await takeSnapshot(services)).toEqual(expected),
  }));
