import {listMediaNames} from '@/__tests__/support/cameraServices';
import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {drawJpeg} from '@/__tests__/support/pixels';
import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {
  getItem,
  purgeItems,
  trashItems,
  updateItems,
} from '@/services/archive/items';
import {
  recoverOrphanedFiles,
  listOrphanedFiles,
} from '@/services/intake/orphanedFiles';
import {getMediaUri} from '@/services/media/mediaFiles';

let archive;
beforeEach(() => allowLoggedErrors(/damaged.jpg is kept/));

beforeEach(async () => {
  ({archive} = await openTestServices());
});

async function writeOriginal(name, content = null) {
  const uri = getMediaUri(archive.files, {directory: 'originals', name});
  await archive.files.write(uri, content ?? (await drawJpeg(40, 30, '')));
}

async function runRecovery(launchedAtMs = Infinity) {
  await recoverOrphanedFiles(
    archive,
    await listOrphanedFiles(archive),
    launchedAtMs,
  );
}

test('an original without a row becomes an Untagged item', async () => {
  await writeOriginal('orphan.jpg');
  await runRecovery();
  expect(await getItem(archive, 'orphan')).toMatchObject({
    kind: 'photo',
    status: 'untagged',
    fileName: 'orphan.jpg',
    width: 40,
    height: 30,
  });
});

test('a recovered row ranks below any real version of its record', async () => {
  await writeOriginal('orphan.jpg');
  await runRecovery();
  expect((await getItem(archive, 'orphan')).stamps['*'].rank).toBe('none');
});

test('a file written since launch is left to whoever is adding it', async () => {
  await writeOriginal('arriving.jpg');
  await runRecovery(Date.now() - 60_000);
  expect(await getItem(archive, 'arriving')).toBeNull();
});

test('a row inserted after the listing is not replaced', async () => {
  await writeOriginal('arriving.jpg');
  const names = await listOrphanedFiles(archive);
  const item = await addTestItem(archive, {id: 'arriving', title: 'Stair'});
  await writeOriginal('arriving.jpg');
  await recoverOrphanedFiles(archive, names, Infinity);
  expect(await getItem(archive, 'arriving')).toEqual(item);
});

test('the leftover file of a tombstone does not revive it', async () => {
  const {id, fileName} = await addTestItem(archive);
  await trashItems(archive, [id]);
  await purgeItems(archive, [id]);
  await writeOriginal(fileName);
  await runRecovery();
  expect(await getItem(archive, id)).toBeNull();
});

test('a file that an item with another id names is not recovered', async () => {
  const {id} = await addTestItem(archive);
  await updateItems(archive, [id], {fileName: 'shared.jpg'});
  await writeOriginal('shared.jpg');
  await runRecovery();
  expect(await getItem(archive, 'shared')).toBeNull();
});

test('an unreadable file is kept and does not stop the others', async () => {
  await writeOriginal('damaged.jpg', 'not a picture');
  await writeOriginal('orphan.jpg');
  await runRecovery();
  expect(await getItem(archive, 'orphan')).not.toBeNull();
  expect(await listMediaNames({archive}, 'originals')).toContain('damaged.jpg');
});
