/** Import, judged on files that ExifTool wrote and on real files' manifest. */

import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {getMediaUri, getThumbnailFile} from '@/services/media/mediaFiles';
import {getTagLabel} from '@/services/records/filing';
import {toLocalTimestamp} from '@/utils/dates';

import {drawMarker} from '../support/importFixtures';
import {importTestFiles, writeTestFiles} from '../support/importTestFiles';
import {toPath} from '../support/nodeFiles';
import {openTestServices} from '../support/testServices';

async function importFile(filePath: string) {
  const services = await openTestServices();
  const [item] = await importTestFiles(services, [filePath]);
  const uri = getMediaUri(services.archive.files, getThumbnailFile(item));
  return {item, thumbnail: await sharp(toPath(uri)).metadata()};
}

async function importWithTags(format: string, assignments: string[]) {
  const content = await drawMarker().toFormat(format).toBuffer();
  const [filePath] = writeTestFiles({[`a.${format}`]: content});
  execFileSync('exiftool', ['-overwrite_original', ...assignments, filePath]);
  return (await importFile(filePath)).item;
}

test.each(['jpeg', 'png', 'webp', 'avif', 'tiff'])(
  'reads the EXIF and XMP that ExifTool writes into %s',
  async format => {
    const item = await importWithTags(format, [
      '-EXIF:DateTimeOriginal=2024:01:31 23:30:00',
      '-EXIF:OffsetTimeOriginal=+11:00',
      '-GPS:GPSLatitude*=-33.75',
      '-GPS:GPSLongitude*=151.25',
      '-XMP:HierarchicalSubject=Building|Public',
      '-XMP:ArtworkCreator=Jørn Utzon',
    ]);
    expect(item).toMatchObject({
      capturedAt: '2024-01-31T23:30:00+11:00',
      lat: -33.75,
      lng: 151.25,
      category: 'building.public',
      author: 'Jørn Utzon',
    });
  },
);

test.each([
  ['jpeg', 'UTF8'],
  ['jpeg', ''],
  ['tiff', 'UTF8'],
])(
  'reads IPTC alone from %s with character set "%s"',
  async (format, charset) => {
    const keywords = ['1962', 'a, b', 'Säynätsalo'];
    const item = await importWithTags(format, [
      `-IPTC:CodedCharacterSet=${charset}`,
      '-IPTC:ObjectName=Hôtel de ville',
      ...keywords.map(keyword => `-IPTC:Keywords=${keyword}`),
    ]);
    expect(item.title).toBe('Hôtel de ville');
    expect(item.tags.map(getTagLabel)).toEqual(keywords);
  },
);

test('reads the place names in IPTC', async () => {
  const {importedPlaces} = await importWithTags('jpeg', [
    '-IPTC:Sub-location=Ribeira',
    '-IPTC:City=Porto',
    '-IPTC:Province-State=Norte',
    '-IPTC:Country-PrimaryLocationName=Portugal',
  ]);
  expect(importedPlaces).toEqual({
    names: ['Ribeira', 'Porto', 'Norte', 'Portugal'],
    sublocations: ['Ribeira'],
    area: {city: 'Porto', state: 'Norte', country: 'Portugal'},
  });
});

function getExpectedDate(entry, filePath: string) {
  if (entry.capturedLocal) return entry.capturedLocal + (entry.utcOffset ?? '');
  const options = ['-s3', '-d', '%Y-%m-%dT%H:%M:%S', '-EXIF:ModifyDate'];
  const modifiedAt = String(execFileSync('exiftool', [...options, filePath]));
  if (/^[12]/.test(modifiedAt)) return modifiedAt.trim();
  return toLocalTimestamp(
    entry.capturedUtc
      ? Date.parse(entry.capturedUtc)
      : statSync(filePath).mtimeMs,
  );
}

if (process.env.PHOTOS_DIR) {
  const directory = path.join(process.env.PHOTOS_DIR, 'imports');
  const manifest = JSON.parse(
    readFileSync(`${directory}/manifest.json`, 'utf8'),
  );

  test.each(manifest)('$file matches its manifest', async entry => {
    const filePath = path.join(directory, entry.file);
    const {item, thumbnail} = await importFile(filePath);

    expect(item).toMatchObject({
      width: entry.uprightWidth,
      height: entry.uprightHeight,
      capturedAt: getExpectedDate(entry, filePath),
      lat: entry.lat && expect.closeTo(entry.lat, 5),
      lng: entry.lng && expect.closeTo(entry.lng, 5),
      title: entry.title,
      rating: Math.max(0, entry.rating ?? 0),
      author: null,
    });
    expect(new Set(item.tags.map(getTagLabel))).toEqual(
      new Set(entry.keywords),
    );
    expect(thumbnail.width / thumbnail.height).toBeCloseTo(
      item.width / item.height,
      1,
    );
  });
}
