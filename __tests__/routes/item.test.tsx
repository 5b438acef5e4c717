import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

function moveAppToBackground() {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
}

test('a keyword being typed is saved when the app goes to the background', async () => {
  await renderPhoneApp();
  await pressButtons(/^Capture/, 'Shutter', 'Building', 'Civic', 'Close');
  jest.mocked(AppState.addEventListener).mockClear();
  await pressButton(/^Photo, Civic/);

  fireEvent.changeText(
    await screen.findByPlaceholderText('Add keywords'),
    'entasis',
  );
  moveAppToBackground();

  expect(
    await screen.findByRole('button', {name: 'entasis', selected: true}),
  ).toBeOnTheScreen();
});

test('Settings starts with location stripped from shared photos', async () => {
  await renderPhoneApp();

  await pressButton('Settings');

  expect(
    await screen.findByRole('switch', {name: 'Keep location when sharing'}),
  ).not.toBeChecked();
});
