import path from 'node:path';

import fc from 'fast-check';
import pick from 'lodash/pick';
import times from 'lodash/times';
import sharp from 'sharp';

import {OPTIONAL_FIELDS} from '@/constants/fields';
import {createProject} from '@/services/archive/projects';
import {insertRecord} from '@/services/archive/recordEdits';
import {getSettings} from '@/services/database/settingsRecord';

import {
  addItemWithContent,
  openExportServices,
  shareContent,
  shareTestItem,
  toKeywordTags,
} from '../../support/exportServices';
import {createJpeg, createPng, drawPicture} from '../../support/hidingPlaces';
import {importTestFiles} from '../../support/importTestFiles';
import {createVideo} from './testVideos';

const KEPT_FIELDS = [
  'type',
  'category',
  'value',
  'typology',
  'room',
  'yearEnd',
  'sourceText',
  'credit',
  'tags',
  'title',
  'author',
  'year',
  'rating',
  'capturedAt',
  'note',
];

/** Shares `item`, and imports the file into an empty archive. */
async function exportAndImport({services, item}, shareLocation = false) {
  const filePath = await shareTestItem(services, item, shareLocation);
  const receiver = await openExportServices();
  const [imported] = await importTestFiles(receiver, [filePath]);
  return {services: receiver, item: imported};
}

async function createSender(content, fields = {}) {
  const services = await openExportServices();
  return {services, item: await addItemWithContent(services, content, fields)};
}

async function expectTwoRoundTrips(content, fields) {
  const sender = await createSender(content, fields);
  const {item} = await exportAndImport(await exportAndImport(sender));
  expect(pick(item, KEPT_FIELDS)).toEqual(pick(sender.item, KEPT_FIELDS));
}

test.each([
  ['JPEG', createJpeg],
  ['PNG', createPng],
  ['WebP', () => drawPicture().webp().toBuffer()],
  ['MP4', createVideo],
  ['MOV', () => createVideo({brand: 'qt  '})],
])(
  'any script and 300 keywords survive two round trips as %s',
  async (_name, createContent) => {
    const keywords = [
      'Łódź',
      '安藤忠雄',
      'A&B <x>',
      'a|b',
      'a, b',
      'stair',
      ...times(294, index => `keyword ${index}`),
    ];
    await expectTwoRoundTrips(await createContent(), {
      title: 'Łódź A&B <x>',
      author: '安藤忠雄',
      tags: toKeywordTags(keywords),
    });
  },
);

test('keywords that overflow a JPEG segment survive', async () => {
  const tags = toKeywordTags(
    times(300, index => `${'安藤忠雄'.repeat(12)} ${index}`),
  );
  await expectTwoRoundTrips(await createJpeg(), {tags});
});

test.each([
  {year: -447},
  {year: 537},
  {year: 1959, yearEnd: 1973},
  {year: -447, yearEnd: -432},
  {year: -27, yearEnd: 14},
  {sourceText: 'https://example.org/a?b=1&c=<2>', credit: 'Hélène Studio'},
  {
    type: 'graphic',
    category: 'graphic.plan',
    typology: 'building.residential',
    room: 'room.kitchen',
  },
  {capturedAt: '2026-01-31T23:30:00'},
  {capturedAt: '1962-01-31T23:30:00-03:30'},
  {
    type: 'element',
    category: 'element.openings',
    value: 'element.openings.window',
  },
  {
    type: null,
    category: null,
    tags: [],
    title: null,
    author: null,
    year: null,
    rating: 0,
  },
])('%j survives two round trips', async fields => {
  await expectTwoRoundTrips(await createJpeg(), fields);
});

test('no title can break the metadata around it', async () => {
  const services = await openExportServices();
  const content = await createJpeg();
  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: fc.constantFrom(...'<>&"\'\0\x0b\uffff\ud800]')}),
      fc.nat(2000),
      async (title, year) => {
        const item = await addItemWithContent(services, content, {
          title,
          year: year + 1,
        });
        const [imported] = await importTestFiles(services, [
          await shareTestItem(services, item),
        ]);
        expect(imported).toMatchObject(pick(item, 'author', 'year', 'tags'));
      },
    ),
    {seed: 7, numRuns: 12},
  );
});

test('notes, recognised text and project names stay out', async () => {
  const services = await openExportServices();
  const projectId = await createProject(services.archive, 'Private client');
  const output = await shareContent(services, await createJpeg(), {
    projectIds: [projectId],
    note: 'Private note',
    recognisedText: 'Private text',
  });
  expect(output.includes('Private')).toBe(false);
});

test('fields that are switched off stay out, even with location on', async () => {
  const sender = await createSender(await createJpeg());
  const {archive} = sender.services;
  await insertRecord(archive, {
    ...(await getSettings(archive.db)),
    disabledFields: OPTIONAL_FIELDS,
  });
  const {item} = await exportAndImport(sender, true);
  expect(item).toMatchObject({
    category: 'building.public',
    tags: [],
    title: null,
    author: null,
    year: null,
    rating: 0,
    lat: null,
  });
});

test('the photographer and copyright are kept when a still is converted', async () => {
  const credits = {Artist: 'Studio photographer', Copyright: 'CC BY 4.0'};
  const input = await drawPicture().withExif({IFD0: credits}).webp().toBuffer();
  const {format, xmp} = await sharp(
    await shareContent(await openExportServices(), input),
  ).metadata();
  expect(format).toBe('jpeg');
  expect(xmp.toString()).toMatch(/<dc:creator>.*Studio photographer/);
  expect(xmp.toString()).toMatch(/<dc:rights>.*CC BY 4.0/);
});

test.each(['jpeg', 'png'])(
  'a %s keeps its colour profile, orientation and density',
  async format => {
    const input = await drawPicture()
      .withMetadata({orientation: 6, density: 300})
      .withIccProfile('p3')
      .toFormat(format)
      .toBuffer();
    const output = await shareContent(await openExportServices(), input);
    const {icc} = await sharp(input).metadata();
    expect(await sharp(output).metadata()).toMatchObject({
      format,
      icc,
      orientation: 6,
      density: 300,
    });
  },
);

test.each([
  [{}, '2026-05-14-siza-serralves.jpg'],
  [{title: '../a/b', author: null}, '2026-05-14-a-b.jpg'],
  [{title: null, author: null, type: null}, '2026-05-14-photo.jpg'],
])('%j gives the file name %s', async (fields, expected) => {
  const {services, item} = await createSender(await createJpeg(), fields);
  expect(path.basename(await shareTestItem(services, item))).toBe(expected);
});
