/** Answers as the iOS fake does. As on a phone, only Android has the module. */

import {Platform} from 'react-native';

import {reverseGeocodeAsync} from '../packages/expo-location';

export const geocoder = {
  findAddresses: jest.fn((latitude, longitude) =>
    reverseGeocodeAsync({latitude, longitude}),
  ),
};

export default Platform.OS === 'android' ? geocoder : null;
