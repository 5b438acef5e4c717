import {openExportServices} from '@/__tests__/support/exportServices';
import {toUri} from '@/__tests__/support/nodeFiles';
import {createTestStore, joinStore} from '@/__tests__/support/sync/joinStore';
import {shareArchiveAsZip} from '@/services/backup/exportEverything';
import {getLastBackupTime} from '@/services/backup/lastBackup';
import {restoreFromZip} from '@/services/backup/restore/restoreArchive';
import {setSyncPreferences} from '@/services/sync/syncSettings';

import {openFilledServices, takeSnapshot} from './testArchive';

test.each([
  ['missing', (files, uri) => files.remove(uri)],
  ['empty', (files, uri) => files.write(uri, '')],
  ['altered', (files, uri) => files.write(uri, 'other bytes')],
])('an original that is %s is named', async (_name, damageFile) => {
  const source = await openFilledServices();
  const {files} = source.archive;
  await damageFile(files, `${files.documentUri}/originals/plain.jpg`);
  expect(await shareArchiveAsZip(source)).toMatchObject({
    exportedCount: 1,
    skipped: [
      {id: 'plain', reason: expect.stringMatching(/missing or damaged/)},
    ],
  });
});

describe('on a device that has not downloaded its originals', () => {
  let phone, tablet;

  beforeEach(async () => {
    const store = createTestStore();
    phone = await joinStore(await openFilledServices(), store);
    tablet = await openExportServices();
    await setSyncPreferences(tablet.archive, {downloadsOnDemand: true});
    await joinStore(tablet, store);
  });

  test('the backup holds them all', async () => {
    await shareArchiveAsZip(tablet);
    const target = await openExportServices();
    await restoreFromZip(target, toUri(tablet.sharedPaths[0]));
    expect(await takeSnapshot(target)).toEqual(await takeSnapshot(phone));
  });

  test('they are not kept afterwards', async () => {
    const {files} = tablet.archive;
    await shareArchiveAsZip(tablet);
    expect(await files.listNames(`${files.documentUri}/originals`)).toEqual([]);
  });

  test('an offline export asks before it hands anything over', async () => {
    tablet.device.network.getType = async () => 'none';
    const confirmSkipped = jest.fn(async _items => false);
    await expect(shareArchiveAsZip(tablet, {confirmSkipped})).rejects.toThrow(
      /cancelled/,
    );
    expect(confirmSkipped.mock.calls[0][0][0].reason).toMatch(/offline/);
    expect(tablet.sharedPaths).toEqual([]);
    expect(await getLastBackupTime(tablet.archive)).toBeNull();
  });
});
