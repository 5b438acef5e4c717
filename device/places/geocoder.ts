import {reverseGeocodeAsync} from 'expo-location';

import type {Address, GeoPoint} from '@/services/capabilities/places';

/** On Android this also rejects without the location permission. */
export async function reverseGeocode({
  lat,
  lng,
}: GeoPoint): Promise<Address | null> {
  const [address] = await reverseGeocodeAsync({latitude: lat, longitude: lng});
  if (!address) return null;
  const {city, subregion, region, country} = address;
  return {locality: city ?? subregion ?? region, country};
}
