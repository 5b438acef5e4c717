import {readFileSync} from 'node:fs';

import {screen, waitFor} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';

import {library} from '../fakes/packages/expo-media-library';
import {permissionStatuses} from '../fakes/phoneState';
import {addItemWithContent} from '../support/exportServices';
import {createJpeg} from '../support/hidingPlaces';
import {readTestMetadata} from '../support/readTestMetadata';
import {
  findButton,
  launchApp,
  pressButtons,
  toggleSwitch,
} from '../support/routeSteps';

async function launchWithPhotos(...fieldSets) {
  const archive = await launchApp();
  for (const fields of fieldSets)
    await addItemWithContent({archive}, await createJpeg(), fields);
  jest.mocked(shareAsync).mockClear();
}

const expectSharedName = (name: string) =>
  waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringContaining(name),
      expect.anything(),
    ),
  );

async function saveTwoToPhotos() {
  await pressButtons('Select', 'Select all', 'Export', 'Save to Photos');
}

test('a possible address is left out unless it is switched on', async () => {
  await launchWithPhotos({title: '12 Flask Walk'});
  await pressButtons(/^Photo,/, 'Share', 'Continue');
  await expectSharedName('2026-05-14-siza-public.jpg');
});

test('one tap includes a possible address', async () => {
  await launchWithPhotos({title: '432 Park Avenue'});
  await pressButtons(/^Photo,/, 'Share');
  await toggleSwitch('432 Park Avenue');
  await screen.findByText('Included');
  await pressButtons('Continue');
  await expectSharedName('siza-432-park-avenue.jpg');
});

test('Save to Photos adds tagged copies without location', async () => {
  await launchWithPhotos({}, {});
  await saveTwoToPhotos();

  await screen.findByText('Saved to Photos');
  expect(library.savedPaths).toHaveLength(2);
  expect(
    await readTestMetadata(readFileSync(library.savedPaths[0])),
  ).toMatchObject({title: 'Serralves', position: undefined});
});

test('Save to Photos under More ends a selection of one', async () => {
  await launchWithPhotos({});
  await pressButtons('Select', 'Select all', 'More', 'Save to Photos');
  await screen.findByText('Saved to Photos');
  expect(await findButton('Select')).toBeOnTheScreen();
});

test('Save to Photos offers Settings when it is refused', async () => {
  await launchWithPhotos({}, {});
  permissionStatuses.set('libraryWrite', 'denied');
  await saveTwoToPhotos();
  expect(await findButton('Open Settings')).toBeOnTheScreen();
});
