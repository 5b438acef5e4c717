import {expectConsistentArchive} from '@/__tests__/support/faults';
import {openDirectoryStore} from '@/__tests__/support/format1';
import {createMarkerJpeg} from '@/__tests__/support/importFixtures';
import {
  importTestFiles,
  toImportServices,
  writeTestFiles,
} from '@/__tests__/support/importTestFiles';
import {createTemporaryDirectory} from '@/__tests__/support/temporaryDirectory';
import {openTestServices} from '@/__tests__/support/testServices';
import {
  getItems,
  purgeItems,
  trashItems,
  updateItems,
} from '@/services/archive/items';
import {listItemIds} from '@/services/search/timeline';
import {syncOnce} from '@/services/sync/syncOnce';

let phone, tablet, store;

beforeEach(async () => {
  phone = toImportServices(await openTestServices());
  tablet = toImportServices(await openTestServices());
  store = openDirectoryStore(createTemporaryDirectory());
});

async function importPhoto(services) {
  await importTestFiles(
    services,
    writeTestFiles({'stair.jpg': await createMarkerJpeg(1)}),
  );
  return listItemIds(services.archive, {});
}

async function syncAndListItems() {
  for (const {archive} of [phone, tablet]) await syncOnce(archive, store);
  await expectConsistentArchive(tablet);
  return getItems(tablet.archive, await listItemIds(tablet.archive, {}));
}

test('one photo imported on two devices is one item, with the edits of both', async () => {
  await updateItems(phone.archive, await importPhoto(phone), {title: 'Stair'});
  await updateItems(tablet.archive, await importPhoto(tablet), {rating: 4});
  expect(await syncAndListItems()).toMatchObject([{title: 'Stair', rating: 4}]);
});

test('a photo that was deleted for good can be imported again', async () => {
  const ids = await importPhoto(phone);
  await trashItems(phone.archive, ids);
  await purgeItems(phone.archive, ids);
  await syncAndListItems();
  await importPhoto(phone);
  expect(await syncAndListItems()).toHaveLength(1);
});
