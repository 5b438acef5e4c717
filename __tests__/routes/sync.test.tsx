import {rmSync} from 'node:fs';

import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {getSyncSettings} from '@/services/sync/syncSettings';

import {
  BackgroundTaskResult,
  runRegisteredTasks,
} from '../fakes/packages/expo-background-task';
import {setNetworkStateType} from '../fakes/packages/expo-network';
import {directorySelection} from '../fakes/pickerState';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';
import {launchApp, pressButtons, toggleSwitch} from '../support/routeSteps';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

afterEach(() => setNetworkStateType('WIFI'));

test('sync is set up, paused and disconnected from Settings', async () => {
  await renderPhoneApp();
  await pressButton('Settings');
  await pressButton('Set up sync');
  await pressButton(
    Platform.OS === 'ios' ? 'Use iCloud Drive' : 'Choose folder',
  );
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Success]);

  act(() => setNetworkStateType('NONE'));
  expect(await screen.findByText('Syncing paused')).toBeOnTheScreen();

  await pressButton('Disconnect');
  await screen.findByRole('heading', {name: 'Disconnect sync?'});
  await pressButton('Disconnect');
  await screen.findByText('One archive everywhere');
  expect(await runRegisteredTasks()).toEqual([]);
});

test('downloading on demand can be chosen before the first sync', async () => {
  directorySelection.push(createTemporaryDirectory());
  const {db} = await launchApp();
  await pressButtons('Settings', 'Set up sync');
  await toggleSwitch('Download originals when needed');
  await pressButtons('Choose folder');
  await screen.findByText('Up to date');
  expect(await getSyncSettings(db)).toMatchObject({downloadsOnDemand: true});
});

test('a sync folder that is gone marks Settings, where it is chosen again', async () => {
  const directory = createTemporaryDirectory();
  directorySelection.push(directory);
  await launchApp();
  await pressButtons('Settings', 'Set up sync', 'Choose folder');
  await screen.findByText('Up to date');

  rmSync(directory, {recursive: true});
  await pressButtons('Sync now', 'Back', 'Back');
  await screen.findByRole('img', {name: 'Settings needs attention'});
  await pressButtons('Settings', 'Choose folder');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});
