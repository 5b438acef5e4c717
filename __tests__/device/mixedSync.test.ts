import {createBookmarkedTrees} from '@/device/storage/bookmarkedTrees';
import {createDirectoryProvider} from '@/device/sync/directoryProvider';
import {getItems, updateItems} from '@/services/archive/items';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {syncOnce} from '@/services/sync/syncOnce';
import {setSyncLocation} from '@/services/sync/syncSettings';

import {coordinatedFiles} from '../fakes/modules/coordinated-files';
import {documentTree} from '../fakes/modules/document-tree';
import {directorySelection} from '../fakes/pickerState';
import {addDevelopedItem} from '../support/sync/testItems';
import {createTemporaryDirectory} from '../support/temporaryDirectory';
import {openTestServices} from '../support/testServices';

async function joinDirectory(trees, directory: string) {
  const provider = createDirectoryProvider(trees);
  const {archive} = await openTestServices();
  directorySelection.push(directory);
  const location = await provider.chooseLocation();
  await setSyncLocation(archive, location);
  return {archive, store: provider.openStore(location)};
}

async function syncInOrder(...devices) {
  for (const {archive, store} of devices) await syncOnce(archive, store);
}

async function readItems({archive}, itemIds: string[]) {
  const {files} = archive;
  const items = await getItems(archive, itemIds);
  return Promise.all(
    items.map(async item => ({
      ...item,
      content: await files.readBase64(
        getMediaUri(files, getOriginalFile(item)),
      ),
    })),
  );
}

test('an iPad and an Android phone converge through one directory', async () => {
  const directory = createTemporaryDirectory();
  const ipad = await joinDirectory(
    createBookmarkedTrees(coordinatedFiles),
    directory,
  );
  const phone = await joinDirectory(documentTree, directory);
  const ipadItem = await addDevelopedItem(ipad.archive);
  const phoneItem = await addDevelopedItem(phone.archive);
  await syncInOrder(ipad, phone, ipad);

  await updateItems(ipad.archive, [phoneItem.id], () => ({title: 'Łódź'}));
  await updateItems(phone.archive, [phoneItem.id], () => ({author: '安藤'}));
  await syncInOrder(ipad, phone, ipad);

  const itemIds = [ipadItem.id, phoneItem.id];
  const ipadItems = await readItems(ipad, itemIds);
  expect(ipadItems).toMatchObject([{}, {title: 'Łódź', author: '安藤'}]);
  expect(await readItems(phone, itemIds)).toEqual(ipadItems);
});
