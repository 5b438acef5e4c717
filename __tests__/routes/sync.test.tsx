import {act, screen} from '@testing-library/react-native';

import {
  BackgroundTaskResult,
  runRegisteredTasks,
} from '../fakes/packages/expo-background-task';
import {setNetworkStateType} from '../fakes/packages/expo-network';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

test('sync is set up, paused and disconnected from Settings', async () => {
  await renderPhoneApp();
  await pressButton('Settings');
  await pressButton('Set up sync');
  await pressButton(/^(Use iCloud Drive|Choose folder)$/);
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
