import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import times from 'lodash/times';

import {
  openFilledServices,
  takeSnapshot,
} from '@/__tests__/services/backup/testArchive';
import {shareArchiveAsZip} from '@/services/backup/exportEverything';
import {restoreFromZip} from '@/services/backup/restore/restoreArchive';

import {
  addItemWithContent,
  openExportServices,
  shareTestItem,
} from '../support/exportServices';
import {createJpeg, createPng} from '../support/hidingPlaces';
import {writeTestFiles} from '../support/importTestFiles';
import {toUri} from '../support/nodeFiles';
import {createTemporaryDirectory} from '../support/temporaryDirectory';
import {
  expectNoLocation,
  expectPosition,
  expectValid,
  probeVideo,
  readTags,
} from './exportChecks';

async function readExportedTags(content, fields = {}, shareLocation = false) {
  const services = await openExportServices();
  const item = await addItemWithContent(services, content, fields);
  const tags = readTags(await shareTestItem(services, item, shareLocation));
  expectValid(tags);
  return tags;
}

test('a JPEG says the same in XMP, EXIF and IPTC', async () => {
  const fields = {title: 'Łódź A&B <x>', author: '安藤忠雄'};
  const caption = ['Public · 安藤忠雄 · 1999'];
  const keywords = ['Building, Public, Concrete, white render'];
  expect(await readExportedTags(await createJpeg(), fields)).toMatchObject({
    'XMP-dc:Title': [fields.title],
    'IPTC:ObjectName': [fields.title],
    'XMP-dc:Description': caption,
    'IPTC:Caption-Abstract': caption,
    'IFD0:ImageDescription': caption,
    'XMP-dc:Subject': keywords,
    'IPTC:Keywords': keywords,
    'XMP-lr:HierarchicalSubject': [
      'Building|Public, Materials|Concrete, Keywords|white render',
    ],
    'XMP-xmp:Rating': ['4'],
    'XMP-iptcExt:ArtworkCreator': [fields.author],
    'XMP-iptcExt:ArtworkDateCreated': ['1999'],
    'XMP-photoshop:DateCreated': ['2026:05:14 11:42:00+02:00'],
    'ExifIFD:DateTimeOriginal': ['2026:05:14 11:42:00'],
    'ExifIFD:OffsetTimeOriginal': ['+02:00'],
    'IPTC:DateCreated': ['2026:05:14'],
    'IPTC:TimeCreated': ['11:42:00+02:00'],
  });
});

test('a JPEG holds a 10,000-character title and 1,000 long keywords', async () => {
  const title = '安'.repeat(10_000);
  const keywords = times(1000, index => `${'Łódź '.repeat(7)}${index}`);
  const fields = {
    title,
    type: null,
    tags: keywords.map(value => ({facet: 'keyword', value})),
  };
  expect(await readExportedTags(await createJpeg(), fields)).toMatchObject({
    'XMP-dc:Title': [title],
    'XMP-dc:Subject': [keywords.sort().join(', ')],
  });
});

test.each([
  {lat: 41.1596, lng: 8.6597},
  {lat: 41.1596, lng: -8.6597},
  {lat: -33.8568, lng: 151.2153},
  {lat: -0.5, lng: -0.25},
])('the position %j is read from a JPEG, a PNG and a video', async position => {
  const video = readFileSync(recordVideo('mp4', ''));
  for (const content of [await createJpeg(), await createPng(), video]) {
    expectPosition(await readExportedTags(content, position, true), position);
  }
});

test('Adobe RGB that a camera declares without a profile is kept', async () => {
  const [filePath] = writeTestFiles({'camera.jpg': await createJpeg()});
  execFileSync('exiftool', [
    '-n',
    '-ColorSpace=65535',
    '-InteropIndex=R03',
    filePath,
  ]);
  expect(await readExportedTags(readFileSync(filePath))).toMatchObject({
    'ExifIFD:ColorSpace': ['65535'],
    'InteropIFD:InteropIndex': ['R03'],
  });
});

function recordVideo(extension: string, options: string) {
  const [subtitlePath] = writeTestFiles({
    'drone.srt': '1\n00:00:00,000 --> 00:00:01,000\nlatitude: 48.8583\n',
  });
  const filePath = `${subtitlePath}.${extension}`;
  const inputs =
    '-v error -f lavfi -i testsrc=d=1:s=64x48 -f lavfi -i sine=d=1 -i';
  const output = `-g 10 -c:s mov_text -metadata location=+48.8583+002.2944/ ${options}`;
  execFileSync('ffmpeg', [
    ...inputs.split(' '),
    subtitlePath,
    ...output.trim().split(' '),
    filePath,
  ]);
  return filePath;
}

test.each([
  ['mp4', '-movflags faststart'],
  ['mp4', '-movflags frag_keyframe'],
  ['mp4', '-movflags frag_keyframe+empty_moov+default_base_moof'],
  ['mp4', '-movflags frag_keyframe+empty_moov+omit_tfhd_offset'],
  ['mp4', '-c:v libvpx-vp9 -c:a libopus'],
  [
    'mov',
    '-c:v libx265 -x265-params log-level=none -tag:v hvc1 -timecode 01:00:00:00',
  ],
  ['mov', '-c:v prores -c:a pcm_s24le'],
  ['mov', '-c:v mpeg4 -c:a pcm_s16le'],
])(
  'an %s made with "%s" keeps its packets and loses its location',
  async (extension, options) => {
    const services = await openExportServices();
    const inputPath = recordVideo(extension, options);
    const item = await addItemWithContent(services, readFileSync(inputPath));
    const outputPath = await shareTestItem(services, item);
    const tags = readTags(outputPath);
    expectValid(tags, inputPath);
    expectNoLocation(tags);
    expect(readFileSync(outputPath).includes('48.8583')).toBe(false);
    expect(tags['XMP-dc:Title']).toEqual(['Serralves']);
    expect(probeVideo(outputPath)).toEqual(probeVideo(inputPath));
  },
);

test('an archive restores after Info-ZIP has unzipped it and zipped it as ZIP64', async () => {
  const source = await openFilledServices();
  await shareArchiveAsZip(source);
  const cwd = createTemporaryDirectory();
  execFileSync('unzip', [source.sharedPaths[0], '-d', 'Łódź archive'], {cwd});
  execFileSync('zip', ['-r', '-fz', 'again.zip', 'Łódź archive'], {cwd});
  const target = await openExportServices();
  await restoreFromZip(target, toUri(path.join(cwd, 'again.zip')));
  expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});
