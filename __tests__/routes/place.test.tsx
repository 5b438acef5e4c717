import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {OSLO} from '../contracts/places';
import {
  countWatchers,
  emitLocation,
  reverseGeocodeAsync,
} from '../fakes/packages/expo-location';
import {printedText} from '../fakes/printedText';
import {layOutPage, TITLE_PAGE} from '../support/pages';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

test('a page is read on the banner, and named on the map once the camera closes', async () => {
  printedText.lines = layOutPage(TITLE_PAGE);
  reverseGeocodeAsync.mockImplementation(async () => {
    const isCameraOpen =
      screen.queryByRole('button', {name: 'Shutter'}) !== null;
    return isCameraOpen ? [] : [{city: 'Oslo', country: 'Norway'}];
  });
  await renderPhoneApp();
  await pressButton(/^Capture/);
  await waitFor(() => expect(countWatchers()).toBe(1));
  emitLocation(OSLO.lat, OSLO.lng);

  for (const name of ['Shutter', 'Graphic', 'Book', 'Use all', 'Close'])
    await pressButton(name);
  fireEvent.press(await screen.findByRole('tab', {name: 'Place'}));
  fireEvent(await screen.findByLabelText('Map'), 'layout', {
    nativeEvent: {layout: {width: 350, height: 300}},
  });
  await screen.findByRole('button', {name: 'Oslo, Norway'});
  expect(screen.queryByTestId('system-map') !== null).toBe(
    Platform.OS === 'ios',
  );
  await pressButton('Pin, 1 reference');

  expect(
    await screen.findByRole('button', {
      name: /^Photo, Experiencing Architecture/,
    }),
  ).toBeOnTheScreen();
});
