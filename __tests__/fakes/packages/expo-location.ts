import {getPermission, requestPermission} from '../phoneState';

const watchers = new Set<(location: object) => void>();

export const Accuracy = {Balanced: 3, High: 4};
export const getForegroundPermissionsAsync = () => getPermission('location');
export const requestForegroundPermissionsAsync = () =>
  requestPermission('location');

async function assertPermission() {
  if (!(await getPermission('location')).granted) {
    throw new Error('Not authorized to use location services');
  }
}

export const watchPositionAsync = jest.fn(async (_options, watcher) => {
  await assertPermission();
  watchers.add(watcher);
  return {remove: () => watchers.delete(watcher)};
});

export const getLastKnownPositionAsync = jest.fn(async () => {
  await assertPermission();
  return null;
});

export const reverseGeocodeAsync = jest.fn(async () => []);

export function emitLocation(latitude, longitude, timestamp = Date.now()) {
  watchers.forEach(watcher =>
    watcher({coords: {latitude, longitude}, timestamp}),
  );
}

export const countWatchers = () => watchers.size;
