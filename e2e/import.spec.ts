import {
  createMarkerJpeg,
  createXmp,
  drawMarker,
  MONTEVIDEO_EXIF,
} from '@/__tests__/support/importFixtures';
import {writeTestFiles} from '@/__tests__/support/importTestFiles';
import {
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '@/__tests__/support/temporaryDirectory';

import {
  getButton,
  getCells,
  openApp,
  pressButtons,
  setDevControl,
} from './support/app';
import {readItemColumns} from './support/database';
import {
  chooseFiles,
  getImportSummary,
  importFiles,
  toChosenFile,
} from './support/importFiles';
import {expect, test} from './support/test';

test.use({timezoneId: 'Pacific/Auckland'});
test.beforeEach(({page}) => openApp(page));
test.afterAll(removeTemporaryDirectories);

async function createPhoto(seed: number) {
  return toChosenFile(`${seed}.jpg`, await createMarkerJpeg(seed));
}

/** Starts importing two photos, and returns a function that lets the first finish. */
async function startPausedImport(page) {
  await page.evaluate(() => {
    const {files} = window.spolia.device;
    const {computeHash} = files;
    const resumed = new Promise(resolve => (window.resumeImport = resolve));
    files.computeHash = async uri => {
      if (uri.startsWith('blob:')) await resumed;
      return computeHash(uri);
    };
  });
  const photos = [await createPhoto(1), await createPhoto(2)];
  await chooseFiles(page, ['Import', 'Files'], photos);
  await expect(page.getByText('0 of 2')).toBeVisible();
  return () => page.evaluate(() => window.resumeImport());
}

test('an imported photo keeps its month, position and orientation', async ({
  page,
}) => {
  const image = drawMarker()
    .withExif(MONTEVIDEO_EXIF)
    .withMetadata({orientation: 6});
  const photo = toChosenFile('a.jpg', await image.jpeg().toBuffer());

  await chooseFiles(page, ['Import', 'Photos'], [photo]);
  await pressButtons(getImportSummary(page), 'Done');

  await expect(page.getByText('January 2024').first()).toBeVisible();
  expect(await readItemColumns(page, 'lat, lng, width, height')).toEqual([
    [-34.75, -56.25, 48, 64],
  ]);
});

test('a sidecar’s keywords are found by search after a reload', async ({
  page,
}) => {
  const xmp = Buffer.from(createXmp({'dc:subject': ['stair', 'oak']}));
  const photos = [await createPhoto(1), await createPhoto(2)];
  await importFiles(page, [...photos, toChosenFile('1.xmp', xmp)]);

  await page.reload();
  await page.getByRole('textbox', {name: 'Search'}).fill('timber');

  await expect(getCells(page)).toHaveCount(1);
  await expect(getCells(page)).toHaveAccessibleName(/^Photo, Stair/);
});

test('the summary names what was added, skipped and failed', async ({page}) => {
  const photo = await createPhoto(1);
  const truncatedPhoto = toChosenFile('cut.jpg', photo.buffer.subarray(0, 30));
  const files = [photo, {...photo, name: 'copy.jpg'}, truncatedPhoto];

  await chooseFiles(page, ['Import', 'Files'], files);

  const summary = getImportSummary(page);
  await expect(summary).toContainText(/1 added\s*1\.jpg/);
  await expect(summary).toContainText(/Already in your archive\s*copy\.jpg/);
  await expect(summary).toContainText(/damaged or incomplete\s*cut\.jpg/);
});

test('Undo removes only what that import added', async ({page}) => {
  const photos = [await createPhoto(1), await createPhoto(2)];
  await importFiles(page, [photos[0]]);
  await chooseFiles(page, ['Import', 'Files'], photos);

  await pressButtons(getImportSummary(page), 'Undo');

  await expect(page.getByText('1 reference moved')).toBeVisible();
  await expect(getCells(page)).toHaveCount(1);
});

test('Cancel stops after the current photo', async ({page}) => {
  const resumeImport = await startPausedImport(page);

  await pressButtons(page, 'Cancel');
  await resumeImport();

  const summary = page.getByRole('dialog', {name: 'Import cancelled'});
  await expect(summary).toContainText('1 file left to import');
});

test('the summary waits until the camera is closed', async ({page}) => {
  const resumeImport = await startPausedImport(page);
  await pressButtons(page, /^Capture/, 'Shutter', 'Building', 'Civic');

  await resumeImport();
  await expect(getButton(page, 'Summary')).toBeVisible();
  await expect(getImportSummary(page)).toBeHidden();
  await pressButtons(page, 'Close');

  await expect(getImportSummary(page)).toContainText('2 added');
});

test('chosen photos of an album are imported', async ({page}) => {
  const directory = createTemporaryDirectory();
  for (const seed of [1, 2]) {
    const content = await createMarkerJpeg(seed);
    writeTestFiles({[`Porto/${seed}.jpg`]: content}, directory);
  }
  await chooseFiles(page, ['Import', 'Album'], directory);

  await pressButtons(page, 'Porto');
  await page.getByRole('checkbox', {name: '2.jpg'}).click();
  await pressButtons(page, 'Import selected');

  await expect(getImportSummary(page)).toContainText(/1 added\s*2\.jpg/);
});

test('Album offers Settings when the permission is refused', async ({page}) => {
  await setDevControl(page, 'Photos permission', 'denied');
  await pressButtons(page, 'Import', 'Album');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
