import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {useCameraStore} from '@/store/cameraStore';

import {installSkia} from '../fakes/packages/@shopify+react-native-skia';
import {selectionAsync} from '../fakes/packages/expo-haptics';
import {emitUrl} from '../fakes/packages/expo-linking';
import {emitGravity} from '../fakes/packages/expo-sensors';
import {permissionStatuses} from '../fakes/phoneState';
import {
  advanceClock,
  closeCamera,
  expectRunningHardware,
  findButton,
  getCameraView,
  listMediaNames,
  openCamera,
  pauseNextPhoto,
  setAppState,
  startRecording,
} from '../support/cameraScreen';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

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
});

test("the previous shot's banner is hidden while the next one is saving", async () => {
  await openCamera();
  for (const name of ['Shutter', 'Building', 'Civic', 'Keep'])
    await pressButton(name);
  const resumePhoto = pauseNextPhoto();

  await pressButton('Shutter');

  expect(screen.queryByRole('button', {name: 'Add more'})).toBeNull();
  resumePhoto();
  await pressButton(/^Keeping/);
  await closeCamera();
});

test('a tap just after a run ends takes a shot, while the last one is still saving', async () => {
  await openCamera();
  for (const name of ['Shutter', 'Building', 'Civic', 'Keep'])
    await pressButton(name);
  const {length: initialCount} = await listMediaNames('originals');
  const resumePhoto = pauseNextPhoto();

  for (const name of ['Shutter', /^Keeping/, 'Shutter'])
    await pressButton(name);
  resumePhoto();
  await closeCamera();

  expect(await listMediaNames('originals')).toHaveLength(initialCount + 2);
});

test.each([
  {lightMinutes: 30, pauseMinutes: 9, expected: true},
  {lightMinutes: 0, pauseMinutes: 10, expected: false},
])(
  'a torch lit for $lightMinutes minutes relights $pauseMinutes minutes after closing: $expected',
  async ({lightMinutes, pauseMinutes, expected}) => {
    useCameraStore.setState({torchLitAtMs: null});
    await openCamera();
    await pressButton('Torch');
    advanceClock(lightMinutes);
    await closeCamera();
    advanceClock(pauseMinutes);

    await pressButton(/^Capture/);
    await findButton('Torch');

    expect(getCameraView().props.enableTorch).toBe(expected);
  },
);
