import {expect} from 'expect';

import type {PlaceCapabilities} from '@/services/capabilities/places';

import type {Contract} from './contract';

type Subject = Pick<PlaceCapabilities, 'reverseGeocode'> & {
  goOffline: () => unknown;
};

export const OSLO = {lat: 59.91, lng: 10.75};

export const geocoderContract: Contract<Subject> = {
  async 'a point in a town gives its locality and country'({reverseGeocode}) {
    expect(await reverseGeocode(OSLO)).toEqual({
      locality: 'Oslo',
      country: 'Norway',
    });
  },

  async 'a point in the open sea gives null'({reverseGeocode}) {
    expect(await reverseGeocode({lat: 30, lng: -40})).toBeNull();
  },

  async 'a lookup rejects while offline'({reverseGeocode, goOffline}) {
    await goOffline();
    await expect(reverseGeocode(OSLO)).rejects.toThrow();
  },
};
