import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';

import {
  captureViewContract,
  printerContract,
} from '@/__tests__/contracts/boards';
import {buildBoard, buildItems} from '@/__tests__/support/boardFixtures';
import {
  createOrientedJpeg,
  findDarkCorner,
} from '@/__tests__/support/orientedPhotos';
import {MM} from '@/constants/boardFormats';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';

import {getButton, openApp, pressButtons} from './support/app';
import {exportBoardFile, getSwitch, startBoard} from './support/boards';
import {importFiles} from './support/importFiles';
import {testStandInContract} from './support/standIns';
import {expect, test} from './support/test';

/** Imports one photo for each orientation up to `count`, and opens their Board. */
async function openOrientedBoard(page, count: number) {
  const files = range(1, count + 1).map(async orientation => ({
    name: `${orientation}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await createOrientedJpeg(orientation),
  }));
  await openApp(page);
  await importFiles(page, await Promise.all(files));
  await startBoard(page);
}

/** Exports a PDF and reads its first page. */
async function exportPdf(page) {
  const {name, content} = await exportBoardFile(page);
  const pdf = await getDocument(new Uint8Array(content)).promise;
  const pdfPage = await pdf.getPage(1);
  const {items} = await pdfPage.getTextContent();
  const {fnArray} = await pdfPage.getOperatorList();
  return {
    name,
    pageCount: pdf.numPages,
    sizeMm: pdfPage.view.slice(2).map(points => Math.round(points / MM)),
    pictureCount: fnArray.filter(code => code === OPS.paintImageXObject).length,
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
  };
}

testStandInContract('printer', printerContract);
testStandInContract('captureView', captureViewContract, (device, page) => ({
  files: device.files,
  captureMissingView: pixelSize => device.captureView(null, pixelSize),
  captureMountedView: pixelSize =>
    page.evaluate(size => {
      const view = document.body.appendChild(document.createElement('div'));
      view.style.cssText = `width:${size.width}px;height:${size.height}px`;
      return window.spolia.device.captureView(view, size);
    }, pixelSize),
}));

test('a B1 of 12 has a three-line footer, and a mark that can be turned off', async ({
  page,
}) => {
  await openApp(page, '/?sample=12');
  await startBoard(page);
  await page
    .getByRole('textbox', {name: 'Title', exact: true})
    .fill('<b>A & B</b>');

  const {text, ...pdf} = await exportPdf(page);
  expect(pdf).toEqual({
    name: 'b-a-b-b-b1.pdf',
    pageCount: 1,
    sizeMm: [707, 1000],
    pictureCount: 12,
  });
  expect(text).toMatch(
    /<b>A & B<\/b>\nCaptions from archive tags · .+\nPlates 1–12 Spolia$/,
  );

  await pressButtons(page, 'Options');
  await getSwitch(page, 'App mark').click();
  expect((await exportPdf(page)).text).toBe(text.replace(' Spolia', ''));
});

test('three photos fill the picture area of a 1080 × 1350 image', async ({
  page,
}) => {
  await openOrientedBoard(page, 3);
  await pressButtons(page, 'Feed Portrait');

  const {content} = await exportBoardFile(page);

  const aboveFooter = await sharp(content)
    .extract({left: 0, top: 0, width: 1080, height: 1240})
    .greyscale()
    .png()
    .toBuffer();
  const {info} = await sharp(aboveFooter)
    .trim({threshold: 60})
    .toBuffer({resolveWithObject: true});
  expect(await sharp(content).metadata()).toMatchObject({
    width: 1080,
    height: 1350,
  });
  expect(info).toMatchObject({
    trimOffsetLeft: -64,
    trimOffsetTop: -64,
    width: 952,
    height: 1158,
  });
});

function toRegion({x, y, width, height}) {
  return mapValues({left: x, top: y, width, height}, Math.round);
}

/** The darkest grey level in `region` of an image. */
async function findMinLevel(content: Buffer, region) {
  const levels = await sharp(content)
    .extract(region)
    .greyscale()
    .raw()
    .toBuffer();
  return Math.min(...levels);
}

test('a dragged crop decides what a feed image shows', async ({page}) => {
  const buffer = await sharp({
    create: {width: 300, height: 200, channels: 3, background: '#c84'},
  })
    .extend({right: 20, background: 'black'})
    .jpeg()
    .toBuffer();
  await openApp(page);
  await importFiles(page, [{name: 'edge.jpg', mimeType: 'image/jpeg', buffer}]);
  await startBoard(page);
  await pressButtons(page, 'Feed Portrait', /^Plate 1,/);

  await getButton(page, 'Move crop right').waitFor();
  await page.getByRole('img', {name: 'Crop'}).hover();
  await page.mouse.down();
  await page.mouse.move(360, 180, {steps: 8});
  await page.mouse.up();
  await pressButtons(page, 'Done');

  const {content} = await exportBoardFile(page);
  const rightEdge = {left: 990, top: 600, width: 10, height: 10};
  expect(await findMinLevel(content, rightEdge)).toBeLessThan(30);
});

for (const deviceScaleFactor of [1, 2, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({deviceScaleFactor});

    test('feed images are JPEGs of exact size, without metadata', async ({
      page,
    }) => {
      await openApp(page, '/?sample=1');
      await startBoard(page);
      const heights = {
        'Feed Square': 1080,
        'Feed Portrait': 1350,
        'Feed Story': 1920,
      };
      for (const [label, height] of Object.entries(heights)) {
        await pressButtons(page, label);
        const metadata = await sharp(
          (await exportBoardFile(page)).content,
        ).metadata();
        expect(metadata).toMatchObject({
          format: 'jpeg',
          space: 'srgb',
          width: 1080,
          height,
        });
        expect(metadata.exif ?? metadata.xmp).toBeUndefined();
      }
    });
  });
}

test("a feed image has the mark's arch", async ({page}) => {
  await openApp(page, '/?sample=1');
  await startBoard(page);
  await pressButtons(page, 'Feed Square');

  const {content} = await exportBoardFile(page);

  const [{marks}] = layOutBoard(
    buildBoard({format: 'square'}),
    buildItems(1),
  ).pages;
  expect(await findMinLevel(content, toRegion(marks[0]))).toBeLessThan(120);
});

test('all eight orientations are upright in a feed image', async ({page}) => {
  await openOrientedBoard(page, 8);
  await pressButtons(page, 'Feed Square');

  const {content} = await exportBoardFile(page);

  const items = buildItems(8, {width: 120, height: 80});
  const [{pictures}] = layOutBoard(buildBoard({format: 'square'}), items).pages;
  const corners = pictures.map(({frame}) =>
    findDarkCorner(sharp(content).extract(toRegion(frame))),
  );
  expect(await Promise.all(corners)).toEqual(Array(8).fill('top left'));
});
