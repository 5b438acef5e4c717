import path from 'node:path';

import {insertRecord} from '@/services/archive/recordEdits';
import {getSettings} from '@/services/database/settingsRecord';
import {saveAddressAnswers} from '@/services/export/location/addressAnswers';
import {listUnansweredTexts} from '@/services/export/location/addressQuestions';
import {fetchPlaceName} from '@/services/places/placeNames';

import {
  addItemWithContent,
  openExportServices,
  readSharedMetadata,
  shareTestItem,
  toKeywordTags,
} from '../../support/exportServices';
import {createMarkerJpeg, createXmp} from '../../support/importFixtures';
import {importTestFiles, writeTestFiles} from '../../support/importTestFiles';

const UNFILED = {type: null, category: null};
const NO_PLACE = {lat: null, lng: null, placeName: null};
const ESTATE_XMP = {
  'lr:hierarchicalSubject': ['Places|Portugal|Porto|Quinta do Vale', 'dusk'],
};

let services;
beforeEach(async () => {
  services = await openExportServices();
});

/** The archive keeps no sidecar, so only the record knows what it said. */
async function importWithSidecar(properties) {
  const filePaths = writeTestFiles({
    'a.jpg': await createMarkerJpeg(1),
    'a.xmp': createXmp(properties),
  });
  return (await importTestFiles(services, filePaths))[0];
}

async function addTestItem(fields, keywords = []) {
  return addItemWithContent(services, await createMarkerJpeg(), {
    ...UNFILED,
    tags: toKeywordTags(keywords),
    ...fields,
  });
}

async function shareAndRead(item) {
  const fileName = path.basename(await shareTestItem(services, item));
  return {fileName, ...(await readSharedMetadata(services))};
}

describe('with location off, a keyword is withheld', () => {
  test.each([
    'Places|Portugal|Porto|Quinta do Vale',
    '[3 WHERE]|Foz|Quinta do Vale',
    'Orte|Foz',
    'Portugal|Porto|Foz',
    'dusk|Address|Quinta do Vale',
  ])('under the hierarchy %s', async keywordPath => {
    const item = await importWithSidecar({
      'dc:subject': keywordPath.split('|'),
      'lr:hierarchicalSubject': [keywordPath, 'dusk'],
    });
    expect((await shareAndRead(item)).keywords).toEqual(['dusk']);
  });

  test.each([
    'Iptc4xmpCore:Location',
    'photoshop:City',
    'photoshop:State',
    'photoshop:Country',
  ])('if it repeats the file’s %s', async property => {
    const item = await importWithSidecar({
      'dc:subject': ['evora', 'dusk'],
      [property]: 'Évora',
    });
    expect((await shareAndRead(item)).keywords).toEqual(['dusk']);
  });

  test('if it repeats a typed address without its number', async () => {
    const item = await addTestItem({placeName: '14 The Coppice, Oxted'}, [
      'the coppice kitchen',
      'dusk',
    ]);
    expect((await shareAndRead(item)).keywords).toEqual(['dusk']);
  });

  test.each([null, ''])(
    'if the geocoder gave it for the position and placeName is %j',
    async placeName => {
      const reverseGeocode = async () => ({locality: 'Porto', country: null});
      await fetchPlaceName(
        {...services, device: {reverseGeocode}},
        {lat: 41.16, lng: -8.66},
      );
      const item = await addTestItem({placeName}, ['Porto', 'dusk']);
      expect((await shareAndRead(item)).keywords).toEqual(['dusk']);
    },
  );

  test('if the Place field that holds it is switched off', async () => {
    const {archive} = services;
    const settings = await getSettings(archive.db);
    await insertRecord(archive, {...settings, disabledFields: ['place']});
    const item = await addTestItem({}, ['Porto', 'dusk']);
    expect((await shareAndRead(item)).keywords).toEqual(['dusk']);
  });

  test('if it is an address that the user has not included', async () => {
    const item = await addTestItem(NO_PLACE, ['12 Acacia Avenue', 'dusk']);
    expect((await shareAndRead(item)).keywords).toEqual(['dusk']);
  });

  test('after a round trip with location on', async () => {
    const original = await importWithSidecar(ESTATE_XMP);
    const filePath = await shareTestItem(services, original, true);
    services = await openExportServices();
    const [item] = await importTestFiles(services, [filePath]);
    expect(item.tags).toEqual(original.tags);
    expect((await shareAndRead(item)).keywords).toEqual(['dusk']);
  });
});

test('place keywords stay in the archive', async () => {
  const {tags} = await importWithSidecar(ESTATE_XMP);
  expect(tags).toEqual(
    toKeywordTags(['dusk', 'Places', 'Porto', 'Portugal', 'Quinta do Vale']),
  );
});

describe('with location off, a title', () => {
  test.each([
    {title: 'Smith house, 12 Acacia Avenue'},
    {title: 'Porto, Portugal 2019'},
    {title: 'Kitchen at the Coppice', placeName: '14 The Coppice, Oxted'},
    {title: 'Coppice Oxted.JPG'},
    {title: 'coppice_oxted_04', importedName: 'coppice_oxted_04.jpg'},
  ])('is withheld for %j', async fields => {
    const {title, fileName} = await shareAndRead(await addTestItem(fields));
    expect([title, fileName]).toEqual([undefined, '2026-05-14-siza.jpg']);
  });

  test('is withheld if it holds the file’s sublocation', async () => {
    const item = await importWithSidecar({
      'dc:title': 'Kitchen at Quinta do Vale',
      'Iptc4xmpCore:Location': 'Quinta do Vale',
    });
    expect((await shareAndRead(item)).title).toBeUndefined();
  });

  test.each([
    {title: 'Porto Metro'},
    {title: '1962'},
    {title: 'Villa Savoye', importedName: 'Villa Savoye.jpg'},
  ])('is kept for %j', async fields => {
    const {title} = await shareAndRead(await addTestItem(fields));
    expect(title).toBe(fields.title);
  });
});

describe('with location off, a keyword goes out', () => {
  test('if it is the place name of another item', async () => {
    await addTestItem({placeName: 'Bath, United Kingdom'});
    const item = await addTestItem(NO_PLACE, ['bath']);
    expect((await shareAndRead(item)).keywords).toEqual(['bath']);
  });

  test('if it only mentions the item’s town', async () => {
    const item = await addTestItem({}, ['Porto school']);
    expect((await shareAndRead(item)).keywords).toEqual(['Porto school']);
  });
});

describe('a possible address', () => {
  const title = '432 Park Avenue';
  const listQuestions = (item, shareLocation = false) =>
    listUnansweredTexts(services.archive, {itemIds: [item.id], shareLocation});

  test('is listed once, without plain texts or place names', async () => {
    const item = await addTestItem({title}, [title, 'Porto', '100 mm tiles']);
    expect(await listQuestions(item)).toEqual([title]);
  });

  test('raises no question with location on', async () => {
    expect(await listQuestions(await addTestItem({title}), true)).toEqual([]);
  });

  test.each([true, false])(
    'is not listed again once isIncluded is %s',
    async isIncluded => {
      await saveAddressAnswers(services.archive, [{text: title, isIncluded}]);
      expect(await listQuestions(await addTestItem({title}))).toEqual([]);
    },
  );

  test('goes out once the user has included it', async () => {
    await saveAddressAnswers(services.archive, [
      {text: title, isIncluded: true},
    ]);
    expect(await shareAndRead(await addTestItem({title}))).toMatchObject({
      title,
      fileName: '2026-05-14-siza-432-park-avenue.jpg',
    });
  });

  test('includes a keyword that 1.0.0 took for a place', async () => {
    const importedPlaces = {names: ['Finland', 'Aalto'], sublocations: []};
    const item = await addTestItem({importedPlaces}, ['Aalto']);
    expect(await listQuestions(item)).toEqual(['Aalto']);
  });
});

test.each([
  {sourceText: 'https://maps.example/@41.1596,-8.6597'},
  {sourceText: 'Coppice.pdf, page 2', importedName: 'Coppice.pdf'},
])('with location off, the Source of %j is withheld', async fields => {
  const {sourceText} = await shareAndRead(await addTestItem(fields));
  expect(sourceText).toBeUndefined();
});
