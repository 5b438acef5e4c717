import {
  addItemWithContent,
  openExportServices,
} from '@/__tests__/support/exportServices';
import {createTestStore, joinStore} from '@/__tests__/support/sync/joinStore';
import {getItem} from '@/services/archive/items';
import {checkArchive} from '@/services/storage/checkArchive';
import {measureStorage} from '@/services/storage/storageUsage';
import {setSyncPreferences} from '@/services/sync/syncSettings';
import {formatBytes} from '@/utils/formatBytes';

import {openFilledServices, takeSnapshot} from '../backup/testArchive';

let services, files;

beforeEach(async () => {
  services = await openFilledServices();
  ({files} = services.archive);
});

/** Keeps the size, so only the hash shows it. */
const alterOriginal = () =>
  files.write(`${files.documentUri}/originals/plain.jpg`, 'ORIGINALS PLAIN');

describe('Check archive', () => {
  test('counts the references that Browse shows', async () => {
    expect(await checkArchive(services)).toMatchObject({
      intactCount: 2,
      damaged: [],
    });
  });

  test('names an altered original that it cannot repair', async () => {
    await alterOriginal();
    expect(await checkArchive(services)).toMatchObject({
      intactCount: 1,
      damaged: [{id: 'plain'}],
    });
  });

  test('repairs an altered original from the sync folder', async () => {
    await joinStore(services, createTestStore());
    const expected = await takeSnapshot(services);
    await alterOriginal();
    expect(await checkArchive(services)).toMatchObject({
      repairedCount: 1,
      damaged: [],
    });
    expect(await takeSnapshot(services)).toEqual(expected);
  });

  test('has a lost thumbnail developed again', async () => {
    const {thumbName} = await getItem(services.archive, 'plain');
    await files.remove(`${files.documentUri}/thumbnails/${thumbName}`);
    await checkArchive(services);
    expect(await getItem(services.archive, 'plain')).toMatchObject({
      thumbName: null,
    });
  });

  test('leaves originals in the folder on a device that downloads on demand', async () => {
    const store = createTestStore();
    await joinStore(services, store);
    const tablet = await openExportServices();
    await setSyncPreferences(tablet.archive, {downloadsOnDemand: true});
    await joinStore(tablet, store);
    expect(await checkArchive(tablet)).toMatchObject({
      remoteCount: 2,
      repairedCount: 0,
      damaged: [],
    });
  });

  test('stops on Cancel', async () => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(checkArchive(services, options)).rejects.toThrow(/cancelled/);
  });
});

describe('Storage', () => {
  test('adds up the files of each kind', async () => {
    expect((await measureStorage(services)).bytesByKind).toMatchObject({
      photos: 'originals plainoriginals adjusted'.length,
      developed: 'developed adjusted'.length,
      trash: 'originals trashedthumbnails trashed'.length,
    });
  });

  test('lists a large file that was added after the last measurement first', async () => {
    await measureStorage(services);
    const {id} = await addItemWithContent(services, new Uint8Array(500));
    expect((await measureStorage(services)).largestItems[0]).toMatchObject({
      item: {id},
      size: 500,
    });
  });

  test('rounds a size up into the next unit', () => {
    expect([412_000, 999_999, 1_340_000_000].map(formatBytes)).toEqual([
      '412 KB',
      '1 MB',
      '1.3 GB',
    ]);
  });
});
