import {TOWNS} from '@/dev/sample/towns';
import type {PlaceCapabilities} from '@/services/capabilities/places';

const TOWN_RADIUS_DEGREES = 0.3;

export const placeCapabilities: PlaceCapabilities = {
  SystemMap: null,
  async reverseGeocode(point) {
    if (!navigator.onLine) throw new Error('The geocoder needs a network');
    const town = TOWNS.find(
      ({lat, lng}) =>
        Math.hypot(lat - point.lat, lng - point.lng) < TOWN_RADIUS_DEGREES,
    );
    return town ? {locality: town.name, country: town.country} : null;
  },
};
