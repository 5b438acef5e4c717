import {existsSync} from 'node:fs';

import {Platform} from 'react-native';

import {redirectSystemPath} from '@/app/+native-intent';
import {importCapabilities} from '@/device/imports';
import {files} from '@/device/storage/files';
import {permissions} from '@/device/system/permissions';

import {testContract} from '../contracts/contract';
import {importsContract} from '../contracts/imports';
import {launchImageLibraryAsync} from '../fakes/packages/expo-image-picker';
import {library} from '../fakes/packages/expo-media-library';
import {
  emitShareEvent,
  shareFilesIn,
} from '../fakes/packages/expo-share-intent';
import {permissionStatuses} from '../fakes/phoneState';
import {pickerSelection} from '../fakes/pickerState';
import {writeTestFiles} from '../support/importTestFiles';
import {toPath, toUri} from '../support/nodeFiles';

const {pickers, subscribeToShares} = importCapabilities;

/** Subscribes, runs `sendShare`, and resolves to the first share. */
function waitForShare(sendShare = () => {}) {
  let unsubscribe;
  return new Promise((onShare, onError) => {
    unsubscribe = subscribeToShares({onShare, onError});
    sendShare();
  }).finally(() => unsubscribe());
}

const receivePayload = payload =>
  waitForShare(() => emitShareEvent('onChange', payload));

beforeEach(() => permissionStatuses.clear());

testContract(importsContract, () => ({
  ...importCapabilities,
  files,
  permissions,
  answerPicker: paths => pickerSelection.push(...paths),
  setLibrary: directory => Object.assign(library, {directory}),
  receiveShare: paths => waitForShare(() => shareFilesIn(paths)),
}));

test('the photo picker is asked for unconverted originals', async () => {
  await pickers.pickPhotos();
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

test('a picked document is temporary only where the picker copies it', async () => {
  pickerSelection.push(...writeTestFiles({'a.jpg': 'a'}));
  const [file] = await pickers.pickFiles();
  expect(file.isTemporary).toBe(Platform.OS === 'ios');
});

test('the share that launched the app is delivered once', async () => {
  shareFilesIn(writeTestFiles({'cold.jpg': 'a'}), {isColdStart: true});
  expect(await waitForShare()).toMatchObject([{name: 'cold.jpg'}]);

  const paths = writeTestFiles({'warm.jpg': 'b'});
  const nextShare = await waitForShare(() => shareFilesIn(paths));
  expect(nextShare).toMatchObject([{name: 'warm.jpg'}]);
});

test.each([
  ['its copy in the cache is removed', toPath(files.cacheUri), false],
  ['the user’s own file is kept', undefined, true],
])('after an Android share, %s', async (_name, directory, shouldExist) => {
  const [filePath] = writeTestFiles({'100% a#1.jpg': 'a'}, directory);
  await receivePayload({files: [{contentUri: 'content://1', filePath}]});
  expect(existsSync(filePath)).toBe(shouldExist);
});

test('the iOS extension’s second copy of a screenshot is removed', async () => {
  const fileName = 'screenshot_0A1B2C3D-0A1B-0A1B-0A1B-0A1B2C3D4E5F.png';
  const paths = writeTestFiles({'copy.png': 'a', [fileName]: 'a'});
  const file = {path: toUri(paths[0]), fileName};
  await receivePayload(JSON.stringify({files: [file]}));
  expect(paths.map(filePath => existsSync(filePath))).toEqual([true, false]);
});

test('shared text gives no files', async () => {
  expect(await receivePayload({text: 'a link', type: 'text'})).toEqual([]);
});

test('a native share error reaches the listener', async () => {
  const share = waitForShare(() => emitShareEvent('onError', 'empty uri'));
  await expect(share).rejects.toThrow('empty uri');
});

test.each([
  ['spolia://dataUrl=spoliaShareKey?nonce=1#media', true, '/'],
  ['spolia://dataUrl=spoliaShareKey?nonce=1#media', false, null],
  ['spolia://capture?project=A%26B', false, '/capture?project=A%26B'],
  [
    'spolia://capture?project=dataUrl=',
    true,
    'spolia://capture?project=dataUrl=',
  ],
])('the link %s (initial: %s) routes to %s', (path, initial, expected) => {
  expect(redirectSystemPath({path, initial})).toBe(expected);
});
