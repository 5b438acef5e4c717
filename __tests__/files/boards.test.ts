/** Board PDFs, printed by Chromium and read back by Poppler and ExifTool. */

import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';

import range from 'lodash/range';
import sharp from 'sharp';

import {MM} from '@/constants/boardFormats';
import {printWithChromium} from '@/dev/server/printWithChromium';
import {updateItems} from '@/services/archive/items';

import {exportItems, openBoardServices} from '../support/boardFixtures';
import {importTestFiles, writeTestFiles} from '../support/importTestFiles';
import {toPath} from '../support/nodeFiles';
import {createOrientedJpeg, findDarkCorner} from '../support/orientedPhotos';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

const TITLES = ['Łódź, zażółć gęślą', 'Παρθενώνας', '光の教会'];

const runTool = (command, ...args) =>
  execFileSync(command, args, {encoding: 'utf8'});

let services;
let items;

beforeAll(async () => {
  services = await openBoardServices(printWithChromium);
  const photos = await Promise.all(range(1, 9).map(createOrientedJpeg));
  const paths = writeTestFiles(
    Object.fromEntries(
      photos.map((content, index) => [`${index}.jpg`, content]),
    ),
  );
  runTool(
    'exiftool',
    '-overwrite_original',
    '-GPSLatitude*=59.9075',
    '-GPSLongitude*=10.7531',
    ...paths,
  );
  items = await importTestFiles(services, paths);
  for (const [index, title] of TITLES.entries()) {
    await updateItems(services.archive, [items[index].id], {title});
  }
});

describe.each([
  {format: 'b1', landscape: false, sizeMm: [707, 1000], pageCount: 1},
  {format: 'a2', landscape: true, sizeMm: [594, 420], pageCount: 1},
  {format: 'a4journal', landscape: false, sizeMm: [210, 297], pageCount: 6},
  {format: 'a1', landscape: false, sizeMm: [594, 841], pageCount: 1},
  {format: 'a3report', landscape: false, sizeMm: [420, 297], pageCount: 4},
  {format: 'slides', landscape: false, sizeMm: [339, 190], pageCount: 9},
])('$format', ({sizeMm, pageCount, ...fields}) => {
  let pdfPath;
  let picturePaths;

  beforeAll(async () => {
    const file = await exportItems(services, items, {
      ...fields,
      title: '<b>A & B</b>',
    });
    const directory = createTemporaryDirectory();
    pdfPath = toPath(file.uri);
    runTool('pdfimages', '-all', pdfPath, path.join(directory, 'plate'));
    picturePaths = readdirSync(directory).map(name =>
      path.join(directory, name),
    );
  });

  test('is true size', () => {
    const [, ...points] = /Page size: +([\d.]+) x ([\d.]+)/.exec(
      runTool('pdfinfo', pdfPath),
    );
    expect(points.map(length => Math.round(length / MM))).toEqual(sizeMm);
  });

  test('has no blank page', () => {
    expect(runTool('pdfinfo', pdfPath)).toMatch(
      new RegExp(`Pages: +${pageCount}\n`),
    );
  });

  test.each(['<b>A & B</b>', ...TITLES])('has "%s" as live text', text => {
    expect(runTool('pdftotext', pdfPath, '-')).toContain(text);
  });

  test('embeds both weights of Inter', () => {
    const names = runTool('pdffonts', pdfPath).match(/Inter-\w+/g);
    expect(names.sort()).toEqual(['Inter-Medium', 'Inter-Regular']);
  });

  test('has one upright picture for each of the eight orientations', async () => {
    const corners = await Promise.all(
      picturePaths.map(file => findDarkCorner(sharp(file))),
    );
    expect(corners).toEqual(Array(8).fill('top left'));
  });

  test('holds no coordinates', () => {
    const tags = runTool(
      'exiftool',
      '-a',
      '-G',
      '-ee',
      pdfPath,
      ...picturePaths,
    );
    expect(items[0].lat).toBeCloseTo(59.9075);
    expect(tags).not.toMatch(/GPS (Lat|Long|Pos)|\[(EXIF|XMP)\]/);
  });
});
