import {readFileSync} from 'node:fs';

import {updateItems} from '@/services/archive/items';
import {setPosition} from '@/services/places/positionEdits';

import {
  openExportServices,
  readSharedMetadata,
  shareTestItem,
} from '../../support/exportServices';
import {createXmp, drawMarker} from '../../support/importFixtures';
import {importTestFiles, writeTestFiles} from '../../support/importTestFiles';

const EXIF_GPS = {
  GPSLatitude: '41/1 30/1 0/1',
  GPSLatitudeRef: 'N',
  GPSLongitude: '8/1 30/1 0/1',
  GPSLongitudeRef: 'W',
};
const XMP = createXmp({
  'exif:GPSLatitude': '41,30N',
  'exif:GPSLongitude': '8,30W',
  'photoshop:City': 'Braga',
  'photoshop:Country': 'Portugal',
});

let services;
let filePaths: string[];
let item;
beforeEach(async () => {
  services = await openExportServices();
  const photo = drawMarker().withExif({IFD3: EXIF_GPS}).withXmp(XMP).jpeg();
  filePaths = writeTestFiles({'a.jpg': await photo.toBuffer()});
  [item] = await importTestFiles(services, filePaths);
});

const shareWithLocation = async () =>
  readFileSync(await shareTestItem(services, item, true), 'latin1');

test('an unedited photo goes out with its imported city and country', async () => {
  await shareWithLocation();
  expect(await readSharedMetadata(services)).toMatchObject({
    position: {lat: 41.5, lng: -8.5},
    city: 'Braga',
    country: 'Portugal',
  });
});

describe.each([
  ['removed', null],
  ['corrected', {lat: 56.25, lng: 13.25}],
])('after the position is %s', (_name, position) => {
  beforeEach(() =>
    updateItems(services.archive, [item.id], setPosition(item, position)),
  );

  test('only the record’s position goes out', async () => {
    await shareWithLocation();
    expect((await readSharedMetadata(services)).position ?? null).toEqual(
      position,
    );
  });

  test('the original’s location stays out, even after a second import', async () => {
    await importTestFiles(services, filePaths);
    expect(
      /Braga|Portugal|41,30/.exec(await shareWithLocation())?.[0],
    ).toBeUndefined();
  });
});
