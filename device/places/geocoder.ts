import {reverseGeocodeAsync} from 'expo-location';

import Geocoder from '@/modules/geocoder';
import type {Address, GeoPoint} from '@/services/capabilities/places';

export async function reverseGeocode({
  lat,
  lng,
}: GeoPoint): Promise<Address | null> {
  const [address] = Geocoder
    ? await Geocoder.findAddresses(lat, lng)
    : await reverseGeocodeAsync({latitude: lat, longitude: lng});
  if (!address) return null;
  const {city, subregion, region, country} = address;
  return {locality: city ?? subregion ?? region, country};
}
