import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';

import {placeCapabilities} from '@/device/places';
import SystemMap from '@/device/places/SystemMap';

import {testContract} from '../contracts/contract';
import {geocoderContract, OSLO} from '../contracts/places';
import {geocoder} from '../fakes/modules/geocoder';
import {reverseGeocodeAsync} from '../fakes/packages/expo-location';

const {reverseGeocode} = placeCapabilities;
const WORLD = {south: -60, west: -200, north: 80, east: 200};
const NO_ADDRESS = {city: null, subregion: null, region: null, country: null};

function createCell(lat: number, lng: number, itemCount: number) {
  return {
    position: {lat, lng},
    bounds: {south: lat, west: lng, north: lat, east: lng},
    itemCount,
  };
}

const NEARBY_CELLS = [createCell(59.9, 10.7, 1200), createCell(59.7, 10.2, 34)];

function renderSystemMap() {
  const handlers = {onPressPin: jest.fn(), onBoundsChange: jest.fn()};
  render(
    <SystemMap
      {...handlers}
      targetBounds={WORLD}
      cells={[...NEARBY_CELLS, createCell(35, 135.8, 7)]}
      colorScheme="light"
      renderPin={itemCount => <Text>{itemCount}</Text>}
    />,
  );
  return handlers;
}

describe('reverseGeocode', () => {
  beforeEach(() => {
    reverseGeocodeAsync.mockImplementation(async ({latitude}) =>
      latitude === OSLO.lat
        ? [{...NO_ADDRESS, city: 'Oslo', country: 'Norway'}]
        : [],
    );
  });

  test('uses the module that needs no permission on Android', async () => {
    await reverseGeocode(OSLO);
    expect(geocoder.findAddresses.mock.calls).toEqual(
      Platform.select({ios: [], android: [[OSLO.lat, OSLO.lng]]}),
    );
  });

  testContract(geocoderContract, () => ({
    reverseGeocode,
    goOffline: () =>
      reverseGeocodeAsync.mockRejectedValue(
        new Error('Geocoding rate limit exceeded'),
      ),
  }));

  test('falls back to the county outside any town', async () => {
    reverseGeocodeAsync.mockResolvedValue([
      {...NO_ADDRESS, subregion: 'Surselva', region: 'GR'},
    ]);
    expect(await reverseGeocode(OSLO)).toMatchObject({locality: 'Surselva'});
  });
});

describe('SystemMap', () => {
  test('is handed in only on iOS when the build has no maps key', () => {
    expect(placeCapabilities.SystemMap).toBe(
      Platform.OS === 'ios' ? SystemMap : null,
    );
  });

  test('a cluster counts items and not cells', () => {
    renderSystemMap();
    expect(screen.getByText('1234')).toBeOnTheScreen();
    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test('a pressed cluster reports its cells', () => {
    const {onPressPin} = renderSystemMap();
    fireEvent.press(
      screen.getByRole('button', {name: 'Pin, 1,234 references'}),
    );
    expect(onPressPin).toHaveBeenCalledWith(NEARBY_CELLS);
  });

  test('a negative span across the antimeridian gives increasing longitudes', () => {
    const {onBoundsChange} = renderSystemMap();
    const region = {
      latitude: 0,
      longitude: 175,
      latitudeDelta: 10,
      longitudeDelta: -340,
    };
    fireEvent(screen.getByTestId('system-map'), 'regionChangeComplete', region);
    expect(onBoundsChange).toHaveBeenLastCalledWith({
      south: -5,
      west: 165,
      north: 5,
      east: 185,
    });
  });
});
