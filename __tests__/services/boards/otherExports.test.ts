import {readFileSync} from 'node:fs';

import {unzipSync} from 'fflate';
import {parse as parseTable} from 'papaparse';
import sharp from 'sharp';

import {insertRecord} from '@/services/archive/recordEdits';
import {shareCarousel} from '@/services/boards/output/carousel';
import {sharePicturesAndCaptions} from '@/services/boards/output/picturesAndCaptions';

import {
  addPhoto,
  buildBoard,
  exportItems,
  openBoardServices,
} from '../../support/boardFixtures';
import {toExportServices} from '../../support/exportServices';
import {toPath} from '../../support/nodeFiles';
import {createTestPhoto} from '../../support/nodeImages';

let services;
let captureFeedImage;

beforeAll(async () => {
  services = toExportServices(await openBoardServices());
});
beforeEach(() => {
  captureFeedImage = jest.fn(() =>
    createTestPhoto(services.device.files.cacheUri),
  );
});

const readSharedZip = () =>
  unzipSync(readFileSync(services.sharedPaths.at(-1)));
const listCapturedPictures = () =>
  captureFeedImage.mock.calls.map(([{page}]) => page.pictures);

describe('Pictures and captions', () => {
  async function shareTable(
    items,
    {captions = {}, shareLocation = false} = {},
  ) {
    await sharePicturesAndCaptions(
      services,
      {board: buildBoard({captions}), items},
      {shareLocation},
    );
    const {'captions.txt': table, ...pictures} = readSharedZip();
    const text = Buffer.from(table).toString('utf16le');
    const rows = parseTable(text, {header: true, delimiter: '\t'}).data;
    return {table, rows, pictureNames: Object.keys(pictures).sort()};
  }

  test('numbers the files in plate order, and names each in @Picture', async () => {
    const items = [
      await addPhoto(services, {title: 'Stair'}),
      await addPhoto(services, {title: 'Arch'}),
    ];
    const {rows, pictureNames} = await shareTable(items);
    expect(pictureNames).toEqual([
      '01-2026-05-14-stair.jpg',
      '02-2026-05-14-arch.jpg',
    ]);
    expect(rows.map(row => row['@Picture'])).toEqual(pictureNames);
  });

  test('is UTF-16 with a byte order mark', async () => {
    const {table, rows} = await shareTable([
      await addPhoto(services, {title: '光の教会, "Łódź" 🏛'}),
    ]);
    expect([...table.slice(0, 2)]).toEqual([0xff, 0xfe]);
    expect(rows[0].Title).toBe('光の教会, "Łódź" 🏛');
  });

  test.each([
    ['=1+1', '\u200B=1+1'],
    ['@studio', '\u200B@studio'],
    ['one\ntwo\tthree', 'one two three'],
  ])('writes the caption %j as %j', async (caption, expected) => {
    const item = await addPhoto(services);
    const {rows} = await shareTable([item], {captions: {[item.id]: caption}});
    expect(rows[0].Caption).toBe(expected);
  });

  test.each([
    [true, 'Oslo'],
    [false, ''],
  ])(
    'with shareLocation %s has the place "%s"',
    async (shareLocation, expected) => {
      const {rows} = await shareTable(
        [await addPhoto(services, {placeName: 'Oslo'})],
        {shareLocation},
      );
      expect(rows[0]).toMatchObject({Place: expected, Caption: expected});
    },
  );
});

describe('a Carousel of two plates', () => {
  beforeEach(async () => {
    const itemIds = [
      (await addPhoto(services)).id,
      (await addPhoto(services)).id,
    ];
    const board = await insertRecord(
      services.archive,
      buildBoard({itemIds, format: 'square'}),
    );
    await shareCarousel(services, board.id, {captureFeedImage});
  });

  test('is the Board, then one image for each plate', () => {
    const numbers = listCapturedPictures().map(pictures =>
      pictures.map(({plate}) => plate.number),
    );
    expect(numbers).toEqual([[1, 2], [1], [2]]);
  });

  test('has file names that sort in that order', () => {
    expect(Object.keys(readSharedZip())).toEqual([
      'references-square-00.jpg',
      'references-square-01.jpg',
      'references-square-02.jpg',
    ]);
  });
});

test('an unfiled floor plan is whole before the background task has seen it', async () => {
  const size = {width: 900, height: 500};
  const uri = `${services.device.files.cacheUri}/plan.jpg`;
  const svg = `<svg width="900" height="500"><rect width="900" height="500" fill="white"/>
    <path d="M60 60H840V440H60ZM300 60V300M520 440V200H840M60 300H220" fill="none" stroke="black" stroke-width="6"/></svg>`;
  await sharp(Buffer.from(svg)).jpeg().toFile(toPath(uri));
  const plan = await addPhoto(services, {}, {uri, ...size});

  await exportItems(services, [plan], {format: 'square'}, {captureFeedImage});

  expect(listCapturedPictures()[0][0].crop.width).toBeCloseTo(1);
});
