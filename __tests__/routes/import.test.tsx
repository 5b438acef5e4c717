import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {activeTags} from '../fakes/packages/expo-keep-awake';
import {library} from '../fakes/packages/expo-media-library';
import {permissionStatuses} from '../fakes/phoneState';
import {pickerSelection} from '../fakes/pickerState';
import {createMarkerJpeg} from '../support/importFixtures';
import {writeTestFiles} from '../support/importTestFiles';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

test('Photos uses the picker when the library permission is refused', async () => {
  permissionStatuses.set('photos', 'denied');
  const content = await createMarkerJpeg(1);
  pickerSelection.push(...writeTestFiles({'picked.jpg': content}));
  await renderPhoneApp();

  await pressButton('Import');
  await pressButton('Photos');

  expect(await screen.findByText('1 added')).toBeOnTheScreen();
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
