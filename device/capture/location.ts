import {Accuracy, watchPositionAsync} from 'expo-location';

import type {LocationProvider} from '@/services/capabilities/capture';

export const location: LocationProvider = {
  async watchPosition(listener) {
    const subscription = await watchPositionAsync(
      {accuracy: Accuracy.High, mayShowUserSettingsDialog: false},
      ({coords, timestamp}) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          timestampMs: timestamp,
        }),
    );
    return () => subscription.remove();
  },
};
