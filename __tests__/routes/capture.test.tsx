import {screen} from '@testing-library/react-native';

import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

test('a shot filed in two taps appears in Time', async () => {
  await renderPhoneApp();

  await pressButton(/^Capture/);
  await pressButton('Shutter');
  await pressButton('Building');
  await pressButton('Civic');
  await pressButton('Close');

  expect(
    await screen.findByRole('button', {name: /^Photo, Civic/}),
  ).toBeOnTheScreen();
});
