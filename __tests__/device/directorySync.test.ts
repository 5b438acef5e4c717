import {existsSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

import {createBookmarkedTrees} from '@/device/storage/bookmarkedTrees';
import {files} from '@/device/storage/files';
import {syncCapabilities} from '@/device/sync';
import {createDirectoryProvider} from '@/device/sync/directoryProvider';

import {testContract} from '../contracts/contract';
import {syncStoreContract} from '../contracts/sync';
import {
  bookmarkedPaths,
  coordinatedFiles,
} from '../fakes/modules/coordinated-files';
import {documentTree} from '../fakes/modules/document-tree';
import {createCodedError} from '../fakes/phoneState';
import {directorySelection} from '../fakes/pickerState';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

const provider = syncCapabilities.syncProviders.at(-1);
const iosProvider = createDirectoryProvider(
  createBookmarkedTrees(coordinatedFiles),
);
const nativeModule = Platform.OS === 'ios' ? coordinatedFiles : documentTree;
const photoUri = `${files.cacheUri}/photo`;

let directory;
let store;

const revokeStore = () => rmSync(directory, {recursive: true});

function chooseDirectory(chosenProvider) {
  directorySelection.push(directory);
  return chosenProvider.chooseLocation();
}

function failNextCall(name: string, code: string) {
  jest.spyOn(nativeModule, name).mockRejectedValueOnce(createCodedError(code));
}

beforeEach(async () => {
  directory = createTemporaryDirectory();
  store = provider.openStore(await chooseDirectory(provider));
  await files.write(photoUri, 'photo');
});

testContract(syncStoreContract, () => ({store, files, revokeStore}));

test('a cancelled picker gives null', async () => {
  directorySelection.push(null);
  expect(await provider.chooseLocation()).toBeNull();
});

test('media are hidden from gallery apps', async () => {
  await store.putFile('media/originals/aa/a.jpg', photoUri);
  expect(await store.getRecord('media/.nomedia')).toBe('');
});

test('an upload succeeds after the provider was unavailable once', async () => {
  failNextCall('listDirectory', 'ERR_PROVIDER_UNAVAILABLE');
  await expect(store.putFile('media/a.jpg', photoUri)).rejects.toThrow();
  await store.putFile('media/a.jpg', photoUri);
  expect(await store.getRecord('media/a.jpg')).toBe('photo');
});

test('a write does not create a removed directory again', async () => {
  revokeStore();
  await expect(store.putRecord('a.json', '')).rejects.toMatchObject({
    reason: 'directoryGone',
  });
  expect(existsSync(directory)).toBe(false);
});

test('a removed directory is not listed as empty', async () => {
  revokeStore();
  await expect(store.listDirectory('records')).rejects.toMatchObject({
    reason: 'directoryGone',
  });
});

test('a write without space pauses sync', async () => {
  failNextCall('writeText', 'ERR_DISK_FULL');
  await expect(store.putRecord('a.json', '')).rejects.toMatchObject({
    reason: 'full',
  });
});

test('an unavailable provider pauses sync', async () => {
  failNextCall('listDirectory', 'ERR_PROVIDER_UNAVAILABLE');
  await expect(store.listDirectory('records')).rejects.toMatchObject({
    reason: 'unresponsive',
  });
});

test('only iOS evicts the provider’s copy of a file', async () => {
  await store.putFile('media/a.jpg', photoUri);
  expect(await store.evictFile('media/a.jpg')).toBe(Platform.OS === 'ios');
});

test('a location on iOS follows its directory after a move', async () => {
  const location = await chooseDirectory(iosProvider);
  await iosProvider.openStore(location).putRecord('a.json', '{}');
  const movedDirectory = path.join(createTemporaryDirectory(), 'Moved');

  renameSync(directory, movedDirectory);
  bookmarkedPaths.set(location.id, movedDirectory);

  expect(await iosProvider.openStore(location).getRecord('a.json')).toBe('{}');
});
