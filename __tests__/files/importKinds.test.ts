/** Each kind of file is written by ExifTool, imported, shared and read back by it. */

import {execFileSync} from 'node:child_process';

import {openExportServices, shareTestItem} from '../support/exportServices';
import {drawMarker} from '../support/importFixtures';
import {importTestFiles, writeTestFiles} from '../support/importTestFiles';
import {expectNoLocation, expectValid, readTags} from './exportChecks';

const DATE = 'XMP-exif:DateTimeOriginal';
const KEYWORDS = 'XMP-dc:Subject';
const TITLE = 'XMP-dc:Title';
const AUTHOR = 'XMP-iptcExt:ArtworkCreator';

const TAKEOUT_SIDECAR = JSON.stringify({
  description: 'Cloister',
  photoTakenTime: {timestamp: '1258375918'},
  geoData: {latitude: 43.46, longitude: 6.26},
});

const LIGHTROOM = {
  tags: [
    '-HierarchicalSubject=Architects|Sigurd Lewerentz',
    '-XMP:City=Klippan',
    '-XMP:State=Skåne',
    '-XMP:Country=Sweden',
    '-XMP-dc:Creator=Studio',
    '-XMP-dc:Source=https://example.org/a',
  ],
  item: {placeName: 'Klippan, Sweden', tags: []},
  exported: {
    [AUTHOR]: 'Sigurd Lewerentz',
    'XMP-photoshop:Credit': 'Studio',
    'XMP-photoshop:Source': 'https://example.org/a',
  },
};

const KINDS = {
  'a messenger picture': {
    name: 'IMG-20190412-WA0007.jpg',
    exported: {[DATE]: '2019:04:12 12:00:00'},
  },
  'a screenshot': {
    name: 'Screenshot 2022-10-05 at 14.03.11.png',
    exported: {[DATE]: '2022:10:05 14:03:11'},
  },
  'an old camera’s photo': {
    tags: ['-IFD0:ModifyDate=2003:08:17 10:20:30'],
    exported: {[DATE]: '2003:08:17 10:20:30'},
  },
  'a scan dated in IPTC': {
    tags: [
      '-IPTC:DateCreated=1998:06:21',
      '-IPTC:TimeCreated=15:04:05+02:00',
      '-EXIF:CreateDate=2020:01:01 10:00:00',
    ],
    exported: {[DATE]: '1998:06:21 15:04:05+02:00'},
  },
  'a PNG with a creation time': {
    name: 'a.png',
    tags: ['-PNG:CreationTime=2016:11:02 08:15:00'],
    exported: {[DATE]: '2016:11:02 08:15:00'},
  },
  'a PNG with an RFC 1123 time': {
    name: 'a.png',
    tags: ['-PNG:CreationTime#=Wed, 2 Nov 2016 08:15:00 GMT'],
    exported: {[DATE]: '2016:11:02 08:15:00+00:00'},
  },
  'a Takeout photo': {
    tags: ['-EXIF:DateTimeOriginal=2009:11:16 13:51:58'],
    sidecars: {'a.jpg.supplemental-metadata.json': TAKEOUT_SIDECAR},
    item: {lat: 43.46, note: 'Cloister'},
    exported: {[DATE]: '2009:11:16 13:51:58+01:00'},
  },
  'a photo tagged in Windows': {
    tags: [
      '-XPTitle=Kiln yard 窯',
      '-XPComment=North wall',
      '-XPKeywords=brick;Säynätsalo',
      '-IFD0:Rating=4',
    ],
    item: {note: 'North wall', rating: 4},
    exported: {[TITLE]: 'Kiln yard 窯', [KEYWORDS]: 'Brick, Säynätsalo'},
  },
  'a digiKam photo': {
    tags: [
      '-TagsList=Materials/Brick',
      '-TagsList=Architects/Sigurd Lewerentz',
      '-TagsList=Places/Klippan',
    ],
    exported: {[KEYWORDS]: 'Brick', [AUTHOR]: 'Sigurd Lewerentz'},
  },
  'a Lightroom export': LIGHTROOM,
  'several keywords in one IPTC entry': {
    tags: ['-IPTC:Keywords=stair; concrete; dusk'],
    exported: {[KEYWORDS]: 'Element, Circulation, Stair, Concrete, dusk'},
  },
  'a camera’s name as text': {
    tags: [
      '-XMP:Title=SONY DSC',
      '-XMP:Description=SONY DSC',
      '-IPTC:Caption-Abstract=SONY DSC',
    ],
    item: {title: null, note: null},
    exported: {[TITLE]: undefined},
  },
  'ordinary words': {
    tags: [
      '-XMP:Title=Bathroom with 100 mm square tiles',
      '-XMP:Subject=2 storey terrace',
      '-XMP:Subject=Access via stair 2',
      '-HierarchicalSubject=Travel|brutalism',
    ],
    exported: {
      [TITLE]: 'Bathroom with 100 mm square tiles',
      [KEYWORDS]: '2 storey terrace, Access via stair 2, brutalism, Travel',
    },
  },
};

async function importAndShare(
  {name = 'a.jpg', tags = [], sidecars = {}},
  shareLocation = false,
) {
  const services = await openExportServices();
  const paths = writeTestFiles({[name]: '', ...sidecars});
  await drawMarker().toFile(paths[0]);
  if (tags.length > 0)
    execFileSync('exiftool', ['-overwrite_original', ...tags, paths[0]]);
  const [item] = await importTestFiles(services, paths);
  return {
    item,
    tags: readTags(await shareTestItem(services, item, shareLocation)),
  };
}

test.each(Object.entries(KINDS))(
  '%s comes in right, and goes out without location',
  async (_name, kind) => {
    const {item, tags} = await importAndShare(kind);
    expect(item).toMatchObject(kind.item ?? {});
    for (const [name, value] of Object.entries(kind.exported)) {
      expect([name, tags[name]?.[0]]).toEqual([name, value]);
    }
    expectValid(tags);
    expectNoLocation(tags);
  },
);

test('with location on, the imported city, state and country go out', async () => {
  expect((await importAndShare(LIGHTROOM, true)).tags).toMatchObject({
    'XMP-photoshop:City': ['Klippan'],
    'XMP-photoshop:State': ['Skåne'],
    'XMP-photoshop:Country': ['Sweden'],
    'IPTC:City': ['Klippan'],
  });
});
