import {act, screen} from '@testing-library/react-native';

import {shareFilesIn} from '../fakes/packages/expo-share-intent';
import {drawMarker} from '../support/importFixtures';
import {writeTestFiles} from '../support/importTestFiles';
import {
  expectCellCount,
  expectItems,
  findButton,
  launchApp,
  pressButtons,
} from '../support/routeSteps';

const createScreenshot = seed => drawMarker(seed).png().toBuffer();

async function shareIn(contentsByName) {
  await launchApp();
  await act(async () => shareFilesIn(writeTestFiles(contentsByName)));
}

test('a shared screenshot filed as Graphic is partial, with source share', async () => {
  await shareIn({'Screenshot.png': await createScreenshot(1)});
  await pressButtons('Graphic');

  await screen.findByText('Saved');
  await expectCellCount(1);
  await expectItems([{type: 'graphic', status: 'partial', source: 'share'}]);
});

test('shared images are saved as untagged before a type is chosen', async () => {
  await shareIn({
    '1.png': await createScreenshot(1),
    '2.png': await createScreenshot(2),
  });
  await findButton('Graphic');
  await expectItems([{status: 'untagged'}, {status: 'untagged'}]);
});
