import {existsSync, utimesSync} from 'node:fs';

import {Platform} from 'react-native';

import {redirectSystemPath} from '@/app/+native-intent';
import {importCapabilities} from '@/device/imports';
import {mediaCapabilities} from '@/device/media';
import {files} from '@/device/storage/files';
import {permissions} from '@/device/system/permissions';
import {describeError} from '@/utils/errors';

import {testContract} from '../contracts/contract';
import {importsContract} from '../contracts/imports';
import {incomingShares} from '../fakes/modules/incoming-shares';
import {clipboard} from '../fakes/packages/expo-clipboard';
import {launchImageLibraryAsync} from '../fakes/packages/expo-image-picker';
import {library} from '../fakes/packages/expo-media-library';
import {
  emitShareEvent,
  shareFilesIn,
} from '../fakes/packages/expo-share-intent';
import {createCodedError, permissionStatuses} from '../fakes/phoneState';
import {pickerSelection} from '../fakes/pickerState';
import {writeTestFiles} from '../support/importTestFiles';
import {toUri} from '../support/nodeFiles';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

const {photoLibrary, pickers, subscribeToShares} = importCapabilities;

/** Subscribes, runs `sendShare`, and resolves to the first share. */
function waitForShare(sendShare = () => {}) {
  let unsubscribe;
  return new Promise((resolve, onError) => {
    const onShare = (sharedFiles, text) => resolve({files: sharedFiles, text});
    unsubscribe = subscribeToShares({onShare, onError});
    sendShare();
  }).finally(() => unsubscribe());
}

/** Each file is newer than the one before it. */
function fillLibrary(contents) {
  permissionStatuses.set('photos', 'granted');
  library.directory = createTemporaryDirectory();
  writeTestFiles(contents, library.directory).forEach((filePath, index) =>
    utimesSync(filePath, 1, index + 1),
  );
}

beforeEach(() => {
  permissionStatuses.clear();
  library.isAccessLimited = false;
});

testContract(importsContract, () => ({
  ...importCapabilities,
  ...mediaCapabilities,
  files,
  permissions,
  answerPicker: paths => pickerSelection.push(...paths),
  setLibrary: directory => Object.assign(library, {directory}),
  setClipboard: image => Object.assign(clipboard, {image}),
  receiveSavedFile: saveFile => saveFile().then(() => library.savedPaths.pop()),
  receiveShare: (paths, text) =>
    waitForShare(() => shareFilesIn(paths, {text})),
}));

test('limited access is reported', async () => {
  fillLibrary({'Porto/a.jpg': 'a'});
  library.isAccessLimited = true;
  expect(await photoLibrary.isAccessLimited()).toBe(true);
});

test('under limited access, only Android lists albums', async () => {
  fillLibrary({'Porto/a.jpg': 'a'});
  library.isAccessLimited = true;
  expect(await photoLibrary.listAlbums()).toHaveLength(
    Platform.select({ios: 0, android: 1}),
  );
});

test('a download without an EXIF date is listed first', async () => {
  fillLibrary({'Camera/old.jpg': 'a', 'Download/new.jpg': 'b'});
  library.undatedNames = ['new.jpg'];
  expect(await photoLibrary.listAssets({limit: 1})).toMatchObject([
    {name: 'new.jpg', createdAtMs: 2000},
  ]);
});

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

test('a share that arrives before JavaScript starts is delivered once', async () => {
  shareFilesIn(writeTestFiles({'cold.jpg': 'a'}), {isColdStart: true});
  expect((await waitForShare()).files).toMatchObject([{name: 'cold.jpg'}]);

  const paths = writeTestFiles({'warm.jpg': 'b'});
  const nextShare = await waitForShare(() => shareFilesIn(paths));
  expect(nextShare.files).toMatchObject([{name: 'warm.jpg'}]);
});

test('shared text gives no files', async () => {
  const share = await waitForShare(() => shareFilesIn([], {text: 'a link'}));
  expect(share).toEqual({files: [], text: 'a link'});
});

if (Platform.OS === 'ios') {
  test('a selection with an unavailable photo fails with the cause', async () => {
    launchImageLibraryAsync.mockRejectedValueOnce(
      createCodedError('ERR_FAILED_TO_READ_IMAGE'),
    );
    expect(await pickers.pickPhotos().catch(describeError)).toMatch(
      /nothing was imported.*cloud.*Album/i,
    );
  });

  test('the extension’s second copy of a screenshot is removed', async () => {
    const fileName = 'screenshot_0A1B2C3D-0A1B-0A1B-0A1B-0A1B2C3D4E5F.png';
    const paths = writeTestFiles({'copy.png': 'a', [fileName]: 'a'});
    const payload = JSON.stringify({
      files: [{path: toUri(paths[0]), fileName}],
    });
    await waitForShare(() => emitShareEvent('onChange', payload));
    expect(paths.map(filePath => existsSync(filePath))).toEqual([true, false]);
  });

  test('an error of the share module reaches the listener', async () => {
    const share = waitForShare(() => emitShareEvent('onError', 'empty uri'));
    await expect(share).rejects.toThrow('empty uri');
  });
} else {
  test('a shared file without a name or size is delivered', async () => {
    const file = {uri: 'content://1', name: null, size: null};
    incomingShares.takeShares.mockResolvedValueOnce([
      {files: [file], text: ''},
    ]);
    expect((await waitForShare()).files).toEqual([
      {uri: 'content://1', name: 'Shared picture', isTemporary: false},
    ]);
  });

  test('a failure to read the share queue reaches the listener', async () => {
    incomingShares.takeShares.mockRejectedValueOnce(new Error('No context'));
    await expect(waitForShare()).rejects.toThrow('No context');
  });
}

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
