import {act, fireEvent, screen} from '@testing-library/react-native';

import {shareFilesIn} from '../fakes/packages/expo-share-intent';
import {
  createMarkerJpeg,
  createXmp,
  drawMarker,
} from '../support/importFixtures';
import {writeTestFiles} from '../support/importTestFiles';
import {
  expectCellCount,
  expectItems,
  findButton,
  launchApp,
  pressButtons,
} from '../support/routeSteps';
import {createTestPdf} from '../support/testPdfs';

const createScreenshot = seed => drawMarker(seed).png().toBuffer();

async function shareIn(contentsByName, options = {}) {
  await launchApp();
  await act(async () => shareFilesIn(writeTestFiles(contentsByName), options));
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

test('a second share joins the open sheet, and both are filed', async () => {
  await shareIn({'1.png': await createScreenshot(1)});
  await findButton('Graphic');
  const paths = writeTestFiles({'2.png': await createScreenshot(2)});
  await act(async () => shareFilesIn(paths));
  await screen.findByText('2 pictures added to your archive');
  await pressButtons('Graphic');

  await expectItems([{type: 'graphic'}, {type: 'graphic'}]);
});

test('a shared photo keyworded "stair" is filed by choosing Element', async () => {
  await shareIn({
    'a.jpg': await createMarkerJpeg(1, createXmp({'dc:subject': ['stair']})),
  });
  await pressButtons('Element');

  await expectItems([
    {status: 'filed', value: 'element.circulation.stair', tags: []},
  ]);
});

test('a link shared with a picture becomes its Source', async () => {
  await shareIn(
    {'1.png': await createScreenshot(1)},
    {text: 'Kiln yard (https://example.org/kiln).'},
  );
  await findButton('Graphic');
  await expectItems([{sourceText: 'https://example.org/kiln'}]);
});

test('a chosen page of a shared PDF becomes a Graphic', async () => {
  await shareIn({
    'plans.pdf': await createTestPdf([
      [400, 30],
      [400, 40],
    ]),
  });
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Page 2'}));
  await pressButtons('Import selected', 'Done');

  await expectItems([{type: 'graphic', sourceText: 'plans.pdf, page 2'}]);
});
