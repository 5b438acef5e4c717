import {Platform} from 'react-native';

import {captureCapabilities} from '@/device/capture';

import {sensorContract} from '../contracts/capture';
import {testContract} from '../contracts/contract';
import {
  emitLocation,
  getLastKnownPositionAsync,
} from '../fakes/packages/expo-location';
import {emitGravity, emitMotion} from '../fakes/packages/expo-sensors';
import {permissionStatuses} from '../fakes/phoneState';

const {location, watchGravity, playHapticTick} = captureCapabilities;

async function readFirstValue(subscribe, emitValue) {
  const listener = jest.fn();
  const unsubscribe = await subscribe(listener);
  emitValue();
  unsubscribe();
  return listener.mock.calls[0]?.[0];
}

const readFirstFix = () =>
  readFirstValue(location.watchPosition, () => emitLocation(60.17, 24.94));

testContract(sensorContract, () => ({
  readFirstFix,
  readFirstGravity: () =>
    readFirstValue(watchGravity, () => emitGravity({x: 0, y: -9.81, z: 0})),
  setLocationPermission: status => permissionStatuses.set('location', status),
  playHapticTick,
}));

test('the last known position comes first, with its own time', async () => {
  permissionStatuses.set('location', 'granted');
  getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: {latitude: 1, longitude: 2, accuracy: 30},
    timestamp: 1000,
  });
  expect(await readFirstFix()).toEqual({
    lat: 1,
    lng: 2,
    accuracyMeters: 30,
    timestampMs: 1000,
  });
});

test('a motion event without readings is ignored', async () => {
  expect(
    await readFirstValue(watchGravity, () => emitMotion({})),
  ).toBeUndefined();
});

test('only Android can have its sensor axes aligned to landscape', async () => {
  // The screen is in portrait, though the display is rotated by 90°.
  const gravity = await readFirstValue(watchGravity, () =>
    emitMotion({
      orientation: 90,
      acceleration: {x: 0, y: 0, z: 0},
      accelerationIncludingGravity: {x: -9, y: 0, z: 0},
    }),
  );
  expect(gravity.y).toBe(Platform.OS === 'android' ? -9 : 0);
});
