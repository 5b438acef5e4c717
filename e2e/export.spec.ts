import {randomUUID} from 'node:crypto';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {DOMParser} from '@xmldom/xmldom';
import ExifReader from 'exifreader';
import {unzipSync} from 'fflate';

import {exportsContract} from '@/__tests__/contracts/exports';
import {createJpeg, drawPicture} from '@/__tests__/support/hidingPlaces';

import {getCells, openApp, pressButtons} from './support/app';
import {setPickedDirectory} from './support/directoryPicker';
import {chooseFiles, importFiles} from './support/importFiles';
import {testStandInContract} from './support/standIns';
import {expect, test} from './support/test';

const KEYWORD_XMP =
  '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:subject><rdf:Bag><rdf:li>study trip</rdf:li></rdf:Bag></dc:subject></rdf:Description></rdf:RDF>';

testStandInContract('exports', exportsContract, (device, page) => {
  let chosenFiles = [];
  page.on('filechooser', chooser =>
    chosenFiles.length > 0
      ? chooser.setFiles(chosenFiles)
      : chooser.element().dispatchEvent('cancel'),
  );
  return {
    ...device,
    chooseEmptyDirectory: () => setPickedDirectory(page, randomUUID()),
    async chooseFile(content) {
      chosenFiles = [
        {
          name: 'a.zip',
          mimeType: 'application/zip',
          buffer: Buffer.from(content),
        },
      ];
    },
    async cancelPicker() {
      chosenFiles = [];
      await setPickedDirectory(page, null);
    },
  };
});

/** Presses the named buttons, and returns the file that is then shared. */
async function receiveFile(page, ...buttonNames) {
  const downloadEvent = page.waitForEvent('download');
  await pressButtons(page, ...buttonNames);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: readFileSync(await download.path()),
  };
}

async function importAndShareLocatedPhoto(page) {
  const buffer = await drawPicture()
    .withExif({
      IFD2: {DateTimeOriginal: '2026:05:14 11:42:00'},
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '34/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '56/1 15/1 0/1',
      },
    })
    .withXmp(KEYWORD_XMP)
    .jpeg()
    .toBuffer();
  await importFiles(page, {name: 'site.jpg', mimeType: 'image/jpeg', buffer});
  const file = await receiveFile(page, /^Photo,/, 'Share');
  return ExifReader.load(file.buffer, {
    expanded: true,
    domParser: new DOMParser(),
  });
}

test('a shared photo has its keywords and capture date, and no GPS', async ({
  page,
}) => {
  await openApp(page);
  const tags = await importAndShareLocatedPhoto(page);
  expect(tags.xmp.subject.description).toBe('study trip');
  expect(tags.exif.DateTimeOriginal.description).toBe('2026:05:14 11:42:00');
  expect(JSON.stringify(tags)).not.toMatch(/gps/i);
});

test('a shared photo keeps its GPS once the switch is on', async ({page}) => {
  await openApp(page);
  await pressButtons(page, 'Settings');
  await page.getByRole('switch', {name: 'Keep location when sharing'}).click();
  await pressButtons(page, 'Back');
  const {gps} = await importAndShareLocatedPhoto(page);
  expect(gps).toEqual({Latitude: -34.5, Longitude: -56.25});
});

async function selectTwoPhotos(page) {
  await openApp(page);
  const files = [1, 2].map(async seed => ({
    name: `${seed}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await createJpeg(seed),
  }));
  await importFiles(page, await Promise.all(files));
  await pressButtons(page, 'Select');
  for (const index of [0, 1]) await getCells(page).nth(index).click();
}

test('a selection is shared as one ZIP', async ({page}) => {
  await selectTwoPhotos(page);
  const {buffer} = await receiveFile(page, 'Export', 'ZIP');
  expect(Object.keys(unzipSync(buffer))).toEqual([
    expect.stringMatching(/-photo\.jpg$/),
    expect.stringMatching(/-photo-2\.jpg$/),
  ]);
});

test('a selection is saved to a chosen folder', async ({page}) => {
  await selectTwoPhotos(page);
  await setPickedDirectory(page, 'Review');
  await pressButtons(page, 'Export', 'Folder');
  await expect(
    page.getByRole('dialog', {name: '2 references exported'}),
  ).toContainText('Saved to “Review”.');
});

async function exportEverythingAndReset(page) {
  await openApp(page, '/?sample=2');
  await pressButtons(page, 'Settings', 'Export everything');
  await expect(page.getByRole('dialog')).toContainText(
    'This includes location',
  );
  const file = await receiveFile(page, 'ZIP');
  await pressButtons(page, 'Dev panel', /^Reset/, 'Restore my archive');
  return file;
}

test('the ZIP of everything restores on first launch', async ({page}) => {
  await chooseFiles(page, ['ZIP'], await exportEverythingAndReset(page));
  await pressButtons(
    page.getByRole('dialog', {name: '2 references restored'}),
    'Done',
  );
  await expect(getCells(page)).toHaveCount(2);
});

test('the unzipped archive restores from its folder', async ({
  page,
}, testInfo) => {
  const {buffer} = await exportEverythingAndReset(page);
  for (const [name, content] of Object.entries(unzipSync(buffer))) {
    const filePath = testInfo.outputPath('archive', name);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, content);
  }
  await chooseFiles(page, ['Folder'], testInfo.outputPath('archive'));
  await expect(
    page.getByRole('dialog', {name: '2 references restored'}),
  ).toBeVisible();
});

test('restoring a damaged ZIP says what to do', async ({page}) => {
  await openApp(page, '/restore');
  await chooseFiles(page, ['ZIP'], {
    name: 'a.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('PK damaged'),
  });
  await expect(
    page.getByRole('dialog', {name: 'The restore did not finish'}),
  ).toContainText('choose another copy');
});
