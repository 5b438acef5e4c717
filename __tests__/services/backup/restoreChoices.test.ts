import {openExportServices} from '@/__tests__/support/exportServices';
import {expectConsistentArchive} from '@/__tests__/support/faults';
import {extractFormat1} from '@/__tests__/support/format1';
import {toUri} from '@/__tests__/support/nodeFiles';
import {
  createTestStore,
  joinStore,
  syncServices,
} from '@/__tests__/support/sync/joinStore';
import {applyLook, listAllRecords} from '@/__tests__/support/sync/testItems';
import {getItem, getItems, updateItems} from '@/services/archive/items';
import {purgeTrashedRecords} from '@/services/archive/purge';
import {
  countActiveRecords,
  describeCounts,
} from '@/services/archive/recordCounts';
import {updateRecords} from '@/services/archive/recordEdits';
import {getRetrashedCounts} from '@/services/archive/restoredRecords';
import {listTrashedIds} from '@/services/archive/trash';
import {exportArchiveToDirectory} from '@/services/backup/exportEverything';
import {restoreFromDirectory} from '@/services/backup/restore/restoreArchive';
import {describeRestore} from '@/services/backup/restore/restoreSummary';
import {undoReversions} from '@/services/backup/restore/revertRecords';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {isActiveRecord} from '@/services/records/records';

import {createExportedDirectory, takeSnapshot} from './testArchive';

const BRING_BACK = {getChoices: async () => ({bringsBackDeleted: true})};
const USE_BACKUP = {getChoices: async () => ({usesBackupVersion: true})};

async function listActiveIds({archive}, type) {
  return (await listAllRecords(archive))
    .filter(record => record.record === type && isActiveRecord(record))
    .map(({id}) => id);
}

async function deleteEverything(services, {isPermanent = true} = {}) {
  const {archive} = services;
  for (const type of ['item', 'project', 'board']) {
    const ids = await listActiveIds(services, type);
    await updateRecords(archive, type, ids, {
      deletedAt: new Date().toISOString(),
    });
    if (isPermanent) await purgeTrashedRecords(archive, type, ids);
  }
}

const describeBrowse = async ({archive}) =>
  describeCounts(await countActiveRecords(archive.db));

describe.each([
  [1, async () => toUri(extractFormat1('export'))],
  [2, async () => (await createExportedDirectory()).root.uri],
])('a backup in format %i', (_format, createBackup) => {
  let backupUri, phone, itemIds, expectedCounts;

  async function openRestoredServices() {
    const services = await openExportServices();
    await restoreFromDirectory(services, backupUri);
    return services;
  }

  async function getDifferences() {
    const getChoices = jest.fn();
    await restoreFromDirectory(phone, backupUri, {getChoices});
    return getChoices.mock.calls[0][0];
  }

  const listAuthors = async () =>
    (await getItems(phone.archive, itemIds)).map(({author}) => author);

  beforeAll(async () => {
    backupUri = await createBackup();
  });

  beforeEach(async () => {
    phone = await openRestoredServices();
    itemIds = await listActiveIds(phone, 'item');
    expectedCounts = await describeBrowse(phone);
  });

  test('counts what was deleted since', async () => {
    await deleteEverything(phone);
    expect(describeCounts((await getDifferences()).deleted)).toBe(
      expectedCounts,
    );
  });

  test('says what it left deleted', async () => {
    await deleteEverything(phone);
    expect(
      describeRestore(await restoreFromDirectory(phone, backupUri)),
    ).toEqual({
      title: 'Nothing was restored',
      message: `Left deleted: ${expectedCounts}.`,
    });
  });

  test('brings back what is in Recently deleted', async () => {
    await deleteEverything(phone, {isPermanent: false});
    await restoreFromDirectory(phone, backupUri, BRING_BACK);
    expect(await describeBrowse(phone)).toBe(expectedCounts);
  });

  test('brings back what was deleted for good, on every device', async () => {
    const store = createTestStore();
    await joinStore(phone, store);
    const tablet = await joinStore(await openExportServices(), store);
    await deleteEverything(phone);
    await syncServices(phone, tablet);

    const {restored} = await restoreFromDirectory(phone, backupUri, BRING_BACK);
    await syncServices(phone, tablet, phone);

    expect(describeCounts(restored)).toBe(expectedCounts);
    for (const services of [phone, tablet]) {
      expect(await describeBrowse(services)).toBe(expectedCounts);
      await expectConsistentArchive(services);
    }
  });

  test('counts what a user changed since, and no background work', async () => {
    await updateItems(phone.archive, [itemIds[0]], {author: 'Mistake'});
    await updateItems(
      phone.archive,
      itemIds,
      {placeName: 'Vals'},
      'background',
    );
    expect(await getDifferences()).toEqual({deleted: {}, changed: {item: 1}});
  });

  test('puts its version back over later edits', async () => {
    const expected = await listAuthors();
    await updateItems(phone.archive, itemIds, {author: 'Mistake'});
    await restoreFromDirectory(phone, backupUri, USE_BACKUP);
    expect(await listAuthors()).toEqual(expected);
  });

  test('returns the later edits on Undo', async () => {
    await updateItems(phone.archive, itemIds, {author: 'Later'});
    const {reversions} = await restoreFromDirectory(
      phone,
      backupUri,
      USE_BACKUP,
    );
    await undoReversions(phone.archive, reversions);
    expect(await listAuthors()).toEqual(itemIds.map(() => 'Later'));
  });

  test.each([true, false])(
    'is not deleted by a newer backup (isPermanent: %s)',
    async isPermanent => {
      const other = await openRestoredServices();
      await deleteEverything(other, {isPermanent});
      const root = await other.device.externalFiles.pickDirectory('write');
      await exportArchiveToDirectory(other, root);
      const expected = await takeSnapshot(phone);
      await restoreFromDirectory(phone, root.uri, USE_BACKUP);
      expect(await takeSnapshot(phone)).toEqual(expected);
    },
  );

  test.each([true, false])(
    'goes to Recently deleted on joining a folder with older deletions (isPermanent: %s)',
    async isPermanent => {
      const store = createTestStore();
      const other = await openRestoredServices();
      await deleteEverything(other, {isPermanent});
      await joinStore(other, store);

      await joinStore(phone, store);
      await syncServices(other, phone);

      expect(await listTrashedIds(phone.archive)).toEqual(
        expect.arrayContaining(itemIds),
      );
      await expectConsistentArchive(phone);
      expect(describeCounts(await getRetrashedCounts(phone.archive.db))).toBe(
        expectedCounts,
      );
    },
  );

  test('is erased by a deletion made after joining the folder', async () => {
    const store = createTestStore();
    await joinStore(phone, store);
    const tablet = await joinStore(await openExportServices(), store);
    await deleteEverything(tablet);
    await syncServices(tablet, phone);
    expect(await getItems(phone.archive, itemIds)).toEqual([]);
  });

  test.each([
    ['missing', (files, uri) => files.remove(uri)],
    ['empty', (files, uri) => files.write(uri, '')],
    ['altered', (files, uri) => files.write(uri, 'other bytes')],
  ])('repairs an original that is %s', async (_name, damageFile) => {
    const {files} = phone.archive;
    const expected = await takeSnapshot(phone);
    const item = await getItem(phone.archive, itemIds[0]);
    await damageFile(files, getMediaUri(files, getOriginalFile(item)));
    const summary = await restoreFromDirectory(phone, backupUri);
    expect(await takeSnapshot(phone)).toEqual(expected);
    expect(describeRestore(summary).message).toBe(
      'Files repaired: 1 reference.',
    );
  });
});

describe('a picture that was adjusted since the backup', () => {
  let source, expectedItem, reversions;

  beforeEach(async () => {
    const exported = await createExportedDirectory();
    source = exported.source;
    expectedItem = await getItem(source.archive, 'adjusted');
    await applyLook(source.archive, 'adjusted', 'faded');
    ({reversions} = await restoreFromDirectory(
      source,
      exported.root.uri,
      USE_BACKUP,
    ));
  });

  test('goes back with its files', async () => {
    const {look, fileName, thumbName} = expectedItem;
    expect(await getItem(source.archive, 'adjusted')).toMatchObject({
      look,
      fileName,
      thumbName,
    });
    await expectConsistentArchive(source);
  });

  test('is queued for developing on Undo', async () => {
    await undoReversions(source.archive, reversions);
    expect(await getItem(source.archive, 'adjusted')).toMatchObject({
      look: 'faded',
      thumbName: null,
    });
  });
});
