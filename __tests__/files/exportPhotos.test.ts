/** Every real file under PHOTOS_DIR goes in, and out with the switch off and on. */

import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import pick from 'lodash/pick';
import sharp from 'sharp';

import {updateItems} from '@/services/archive/items';
import {getTagLabel} from '@/services/records/filing';

import {openExportServices, shareTestItem} from '../support/exportServices';
import {importTestFiles} from '../support/importTestFiles';
import {
  expectNoLocation,
  expectNoTrailer,
  expectPosition,
  expectValid,
  probeVideo,
  readTags,
} from './exportChecks';

const {PHOTOS_DIR} = process.env;
const getInputPath = name => path.join(PHOTOS_DIR, 'imports', name);
const FIELDS = {
  title: 'Łódź A&B <x>',
  author: '安藤忠雄',
  year: 1962,
  rating: 4,
};

const names = PHOTOS_DIR
  ? JSON.parse(readFileSync(getInputPath('manifest.json'), 'utf8')).map(
      ({file}) => file,
    )
  : [];

async function decodePicture(filePath: string) {
  const image = sharp(filePath, {failOn: 'none'});
  const {format, icc, orientation = 1} = await image.metadata();
  const pixels = await image.raw().toBuffer();
  return {
    format,
    icc,
    orientation,
    hash: createHash('md5').update(pixels).digest('hex'),
  };
}

async function expectSameMedia(item, inputPath: string, outputPath: string) {
  if (item.kind === 'video') {
    expect(probeVideo(outputPath)).toEqual(probeVideo(inputPath));
    return;
  }
  expectNoTrailer(outputPath);
  if (/\.(jpg|png)$/.test(item.fileName)) {
    expect(await decodePicture(outputPath)).toEqual(
      await decodePicture(inputPath),
    );
  } else {
    expect(await sharp(outputPath).metadata()).toMatchObject({
      format: 'jpeg',
      orientation: 1,
      ...pick(item, 'width', 'height'),
    });
  }
}

function expectItemTags(tags, item) {
  expect(tags).toMatchObject({
    'XMP-dc:Title': [FIELDS.title],
    'XMP-iptcExt:ArtworkCreator': [FIELDS.author],
    'XMP-iptcExt:ArtworkDateCreated': ['1962'],
    'XMP-xmp:Rating': ['4'],
    'XMP-photoshop:DateCreated': [
      item.capturedAt.replace(/-(..)-(..)T/, ':$1:$2 '),
    ],
  });
  for (const tag of item.tags) {
    expect(tags['XMP-dc:Subject'][0]).toContain(getTagLabel(tag));
  }
}

if (!PHOTOS_DIR) test.skip('real files need PHOTOS_DIR', () => {});

for (const name of names) {
  test(`${name} exports with its tags, and its location only when asked`, async () => {
    const services = await openExportServices();
    const inputPath = getInputPath(name);
    const [item] = await importTestFiles(services, [inputPath]);
    await updateItems(services.archive, [item.id], FIELDS);

    for (const shareLocation of [false, true]) {
      const tags = readTags(await shareTestItem(services, item, shareLocation));
      expectValid(tags, inputPath);
      expectItemTags(tags, item);
      if (!shareLocation) expectNoLocation(tags);
      else if (item.lat !== null) expectPosition(tags, item);
      else expect(Object.keys(tags).join()).not.toContain('GPS');
    }
    await expectSameMedia(item, inputPath, services.sharedPaths[0]);
  });
}
