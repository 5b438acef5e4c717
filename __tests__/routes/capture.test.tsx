import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';

import {mountedCameras} from '../fakes/packages/expo-camera';
import {selectionAsync} from '../fakes/packages/expo-haptics';
import {installSkia} from '../fakes/packages/@shopify+react-native-skia';
import {emitUrl} from '../fakes/packages/expo-linking';
import {countWatchers} from '../fakes/packages/expo-location';
import {emitGravity, motionListeners} from '../fakes/packages/expo-sensors';
import {permissionStatuses, sandboxFiles} from '../fakes/phoneState';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

const appStateListeners = new Set<(state: string) => void>();

function setAppState(state: string) {
  act(() => {
    AppState.currentState = state;
    appStateListeners.forEach(listener => listener(state));
  });
}

function expectRunningHardware(count: number) {
  return waitFor(() =>
    expect([
      mountedCameras.size,
      motionListeners.size,
      countWatchers(),
    ]).toEqual([count, count, count]),
  );
}

async function openCamera() {
  await renderPhoneApp();
  await pressButton(/^Capture/);
}

async function startRecording() {
  await openCamera();
  await pressButton('Video');
  await pressButton('Shutter');
  await waitFor(() => expect([...mountedCameras][0].recording).not.toBeNull());
}

const listMediaNames = directory =>
  sandboxFiles.listNames(`${sandboxFiles.documentUri}/${directory}`);

/** Otherwise the queue may still be writing when the sandbox is removed. */
async function waitUntilDeveloped() {
  const {length} = await listMediaNames('originals');
  await waitFor(async () =>
    expect(await listMediaNames('thumbnails')).toHaveLength(length),
  );
}

const findButton = name => screen.findByRole('button', {name});

beforeEach(() => {
  permissionStatuses.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
});

test('a shot filed in two taps appears in Time', async () => {
  await openCamera();
  await pressButton('Shutter');
  await pressButton('Building');
  await pressButton('Civic');
  await pressButton('Close');
  expect(await findButton(/^Photo, Civic/)).toBeOnTheScreen();
});

test('a link opens the camera and offers to create its project', async () => {
  await renderPhoneApp();
  await act(async () =>
    emitUrl('spolia://capture?project=Malm%C3%B6%20%26%20Lund'),
  );
  await pressButton('Create');
  expect(await findButton('Malmö & Lund')).toBeOnTheScreen();
});

test('a refused camera offers Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  permissionStatuses.set('camera', 'denied');
  await openCamera();
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('photo mode does not ask for the microphone', async () => {
  await openCamera();
  await expectRunningHardware(1);
  expect(permissionStatuses.has('microphone')).toBe(false);
});

test('the camera, sensors and location stop in the background', async () => {
  await openCamera();
  await expectRunningHardware(1);
  setAppState('background');
  await expectRunningHardware(0);
  setAppState('active');
  await expectRunningHardware(1);
});

test('coming level gives a haptic tick', async () => {
  await openCamera();
  await expectRunningHardware(1);
  act(() => emitGravity({x: 1, y: -9.8, z: 0}));
  act(() => emitGravity({x: 0.05, y: -9.8, z: 0}));
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('leaving the app stops a recording and keeps the clip', async () => {
  await startRecording();
  setAppState('background');
  expect(await findButton('Later')).toBeOnTheScreen();
});

test('closing the camera stops a recording and keeps the clip', async () => {
  permissionStatuses.set('microphone', 'denied');
  await startRecording();
  await pressButton('Close');
  expect(await screen.findAllByRole('button', {name: /^Video,/})).not.toEqual(
    [],
  );
});

test('Adjust draws its preview, with the camera stopped beneath it', async () => {
  await installSkia();
  await openCamera();
  for (const name of ['Shutter', 'Later', 'Last shot', 'Adjust'])
    await pressButton(name);
  expect(await screen.findByLabelText('Preview')).toBeOnTheScreen();
  await expectRunningHardware(0);
  await waitUntilDeveloped();
});
