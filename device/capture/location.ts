import {
  Accuracy,
  getLastKnownPositionAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';

import type {
  LocationFix,
  LocationProvider,
} from '@/services/capabilities/capture';

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  // No minimum distance, so that the fix stays fresh while standing still.
  distanceInterval: 0,
  timeInterval: 5000,
  mayShowUserSettingsDialog: false,
};

function toFix({coords, timestamp}: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? 0,
    timestampMs: timestamp,
  };
}

export const location: LocationProvider = {
  async watchPosition(listener) {
    const lastPosition = await getLastKnownPositionAsync();
    if (lastPosition) listener(toFix(lastPosition));
    const subscription = await watchPositionAsync(WATCH_OPTIONS, position =>
      listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
