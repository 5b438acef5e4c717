import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import sharp from 'sharp';

import Thumbnail from '@/components/common/Thumbnail';

import {shareAsync} from '../fakes/packages/expo-sharing';
import {toPath} from '../support/nodeFiles';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

function waitUntilPlateIsDeveloped() {
  return waitFor(() => {
    const plate = screen.getByRole('button', {name: /^Plate 1,/});
    expect(plate.findByType(Thumbnail).props.thumbName).not.toBeNull();
  });
}

test('a shot becomes a feed image in the share sheet', async () => {
  await renderPhoneApp();
  for (const name of [/^Capture/, 'Shutter', 'Building', 'Civic', 'Close']) {
    await pressButton(name);
  }
  for (const name of [
    'Select',
    /^Photo, Civic/,
    'Make Board',
    'Feed Portrait',
  ]) {
    await pressButton(name);
  }

  await waitUntilPlateIsDeveloped();

  await pressButton('Export');
  // No native view loads here, so the test reports the picture as displayed.
  const picture = await waitFor(
    () =>
      screen.UNSAFE_getAllByProps({loading: 'eager', contentFit: 'fill'})[0],
  );
  fireEvent(picture, 'display');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/references-portrait\.jpg$/);
  expect(await sharp(toPath(uri)).metadata()).toMatchObject({
    width: 1080,
    height: 1350,
  });
});
