import Constants from 'expo-constants';
import {Platform} from 'react-native';

import type {PlaceCapabilities} from '@/services/capabilities/places';

import {reverseGeocode} from './geocoder';
import SystemMap from './SystemMap';

// Google Maps crashes the app when it is mounted without an API key.
const hasSystemMap =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;

export const placeCapabilities: PlaceCapabilities = {
  SystemMap: hasSystemMap ? SystemMap : null,
  reverseGeocode,
};
