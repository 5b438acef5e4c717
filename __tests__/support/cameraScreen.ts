/** Steps on the camera screen, through the phone entry. */

import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {mountedCameras} from '../fakes/packages/expo-camera';
import {countWatchers} from '../fakes/packages/expo-location';
import {motionListeners} from '../fakes/packages/expo-sensors';
import {permissionStatuses, sandboxFiles} from '../fakes/phoneState';
import {pressButton, renderPhoneApp} from './renderPhoneApp';

const appStateListeners = new Set<(state: string) => void>();

const getSystemTime = Date.now;
let clockOffsetMs = 0;

// Not fake timers, under which `waitFor` would time out before real I/O ends.
Date.now = () => getSystemTime() + clockOffsetMs;

export function advanceClock(minutes: number) {
  clockOffsetMs += minutes * 60_000;
}

export function setAppState(state: string) {
  act(() => {
    AppState.currentState = state;
    appStateListeners.forEach(listener => listener(state));
  });
}

export const getCameraView = () => [...mountedCameras][0];

export function expectRunningHardware(count: number) {
  return waitFor(() =>
    expect([
      mountedCameras.size,
      motionListeners.size,
      countWatchers(),
    ]).toEqual([count, count, count]),
  );
}

export async function openCamera() {
  await renderPhoneApp();
  await pressButton(/^Capture/);
}

export async function closeCamera() {
  await pressButton('Close');
  await expectRunningHardware(0);
}

export async function startRecording() {
  await openCamera();
  await pressButton('Video');
  await pressButton('Shutter');
  await waitFor(() => expect(getCameraView().recording).not.toBeNull());
}

export const listMediaNames = directory =>
  sandboxFiles.listNames(`${sandboxFiles.documentUri}/${directory}`);

export const findButton = name => screen.findByRole('button', {name});

/** Delays the next photo until the returned function is called. */
export function pauseNextPhoto() {
  const cameraView = getCameraView();
  const takePicture = cameraView.takePictureAsync.bind(cameraView);
  let resumePhoto;
  const resumed = new Promise(resolve => (resumePhoto = resolve));
  jest
    .spyOn(cameraView, 'takePictureAsync')
    .mockImplementationOnce(() => resumed.then(takePicture));
  return resumePhoto;
}

beforeEach(() => {
  permissionStatuses.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
});
