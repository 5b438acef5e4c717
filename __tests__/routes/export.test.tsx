import {screen, waitFor} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';

import {shareArchiveAsZip} from '@/services/backup/exportEverything';

import {pickerSelection} from '../fakes/pickerState';
import {
  addItemWithContent,
  openExportServices,
} from '../support/exportServices';
import {createJpeg} from '../support/hidingPlaces';
import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';

test('a photo restored on first launch reaches the share sheet', async () => {
  const source = await openExportServices();
  await addItemWithContent(source, await createJpeg());
  await shareArchiveAsZip(source);
  pickerSelection.push(source.sharedPaths[0]);
  await renderPhoneApp();

  await pressButton('Restore my archive');
  await pressButton('ZIP');
  await screen.findByRole('heading', {name: '1 reference restored'});
  await pressButton('Done');
  await pressButton(/^Photo, Serralves/);
  await pressButton('Share');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/2026-05-14-siza-serralves\.jpg$/),
      {mimeType: 'image/jpeg'},
    ),
  );
});
