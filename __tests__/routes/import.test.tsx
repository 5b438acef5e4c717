import path from 'node:path';

import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {clipboard} from '../fakes/packages/expo-clipboard';
import {activeTags} from '../fakes/packages/expo-keep-awake';
import {library} from '../fakes/packages/expo-media-library';
import {permissionStatuses} from '../fakes/phoneState';
import {directorySelection, pickerSelection} from '../fakes/pickerState';
import {createMarkerJpeg} from '../support/importFixtures';
import {writeTestFiles} from '../support/importTestFiles';
import {createMovieHeaders} from '../support/movieHeaders';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';
import {expectItems, launchApp, pressButtons} from '../support/routeSteps';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

test('Photos uses the picker when the library permission is refused', async () => {
  permissionStatuses.set('photos', 'denied');
  const content = await createMarkerJpeg(1);
  pickerSelection.push(...writeTestFiles({'picked.jpg': content}));
  await renderPhoneApp();

  await pressButton('Import');
  await pressButton('Photos');

  expect(await screen.findByText('1 added')).toBeOnTheScreen();
  expect(screen.queryAllByText(/removes locations/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
  await pressButton('Done');
  expect(activeTags.size).toBe(0);
});

test('the library imports through Photos on Android, and Album on iOS', async () => {
  permissionStatuses.clear();
  library.directory = createTemporaryDirectory();
  const content = await createMarkerJpeg(2);
  writeTestFiles({'Porto/library.jpg': content}, library.directory);
  await renderPhoneApp();

  await pressButton('Import');
  const buttonNames = Platform.OS === 'ios' ? ['Album', 'Porto'] : ['Photos'];
  for (const name of buttonNames) await pressButton(name);
  const importButton = await screen.findByRole('button', {
    name: 'Import all',
    disabled: false,
  });
  await act(async () => fireEvent.press(importButton));

  expect(await screen.findByText('1 added')).toBeOnTheScreen();
  await pressButton('Done');
});

test('a folder is imported and made a project', async () => {
  const directory = path.join(createTemporaryDirectory(), 'Kiln house');
  writeTestFiles({'a.jpg': await createMarkerJpeg()}, directory);
  await launchApp();
  directorySelection.push(directory);

  await pressButtons('Import', 'Folder', 'Make project “Kiln house”');

  await expectItems([{projectIds: [expect.any(String)]}]);
});

test('a pasted picture is filed like a shared one', async () => {
  await launchApp();
  clipboard.image = await createMarkerJpeg();
  await pressButtons('Import', 'Paste', 'Graphic');
  await expectItems([{type: 'graphic'}]);
});

test('Paste says when the clipboard holds no picture', async () => {
  await launchApp();
  clipboard.image = null;
  await pressButtons('Import', 'Paste');
  expect(await screen.findByText(/Nothing was pasted/)).toBeOnTheScreen();
});

test('a video in an album is imported with the album’s name', async () => {
  library.directory = createTemporaryDirectory();
  writeTestFiles({'Porto/clip.mp4': createMovieHeaders()}, library.directory);
  await launchApp();

  await pressButtons('Import', 'Album', 'Porto', 'Import all', 'Done');

  await expectItems([{kind: 'video', importedFolder: 'Porto'}]);
});

test('with limited access, Album explains and leads to the selected photos', async () => {
  library.directory = createTemporaryDirectory();
  library.isAccessLimited = true;
  writeTestFiles({'Porto/a.jpg': await createMarkerJpeg()}, library.directory);
  await launchApp();

  await pressButtons('Import', 'Album');
  await screen.findByText(/only the photos you selected/);
  await pressButtons('All photos');

  expect(
    await screen.findByRole('checkbox', {name: 'a.jpg'}),
  ).toBeOnTheScreen();
});
