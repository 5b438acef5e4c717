import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {OPTIONAL_FIELDS} from '@/constants/fields';
import {loadReferenceTree} from '@/services/browse/referenceTree';
import {suggestTerms} from '@/services/browse/termLocation';
import {listItemIds} from '@/services/search/timeline';

import {ALL_NODE_IDS, setDisabledFields} from './support';

const TIMBER = {facet: 'material', value: 'material.timber'} as const;
const BRICK = {facet: 'material', value: 'material.brick'} as const;
const CIVIC = {type: 'building', category: 'building.civic'} as const;

let archive;

beforeAll(async () => {
  ({archive} = await openTestServices());
  await addTestItem(archive);
  await addTestItem(archive, {type: 'element', author: 'alvaro siza'});
  await addTestItem(archive, {
    ...CIVIC,
    author: 'Álvaro Siza',
    title: 'Boa Nova',
    tags: [TIMBER, BRICK, {facet: 'keyword', value: 'tea house'}],
  });
  await addTestItem(archive, {
    ...CIVIC,
    author: 'Álvaro Siza',
    room: 'room.atrium',
  });
  await addTestItem(archive, {
    type: 'element',
    category: 'element.openings',
    value: 'element.openings.window',
    tags: [TIMBER],
    room: 'room.kitchen',
    rating: 5,
  });
});

beforeEach(() => setDisabledFields(archive, []));

async function formatTree(query, expandedIds) {
  const {rows} = await loadReferenceTree(archive, query, expandedIds);
  return rows.map(
    row => `${'  '.repeat(row.depth)}${row.label} ${row.itemCount}`,
  );
}

test('the expanded tree counts every level', async () => {
  expect(await formatTree({}, ALL_NODE_IDS)).toEqual([
    'Building 2',
    '  Civic 2',
    '    Atrium 1',
    'Element 2',
    '  Openings 1',
    '    Window 1',
    '  Partially tagged 1',
    'Graphic 0',
    'Materials 2',
    '  Brick 1',
    '  Timber 2',
    'Concepts 0',
    'Works 1',
    '  Boa Nova 1',
    'Authors 3',
    '  Álvaro Siza 3',
    'Keywords 1',
    '  tea house 1',
  ]);
});

test('a filter applies to every count', async () => {
  expect(await formatTree({minRating: 4}, ['materials'])).toEqual([
    'Building 0',
    'Element 1',
    'Graphic 0',
    'Materials 1',
    '  Timber 1',
    'Concepts 0',
    'Works 0',
    'Authors 0',
    'Keywords 0',
  ]);
});

test('disabled fields leave the tree', async () => {
  await setDisabledFields(archive, OPTIONAL_FIELDS);
  expect(await formatTree({}, ['building', 'building.civic'])).toEqual([
    'Building 2',
    '  Civic 2',
    'Element 2',
    'Graphic 0',
  ]);
});

test('untagged and partially tagged items count as unfiled', async () => {
  expect((await loadReferenceTree(archive, {}, [])).unfiledCount).toBe(2);
});

test('each node opens as many items as it counts', async () => {
  const {rows} = await loadReferenceTree(archive, {}, ALL_NODE_IDS);
  for (const {scope, itemCount} of rows) {
    expect(await listItemIds(archive, scope)).toHaveLength(itemCount);
  }
});

describe('suggestTerms', () => {
  test('locates a term by its alias', () => {
    expect(suggestTerms('wood', OPTIONAL_FIELDS)[0]).toMatchObject({
      title: 'Timber',
      scope: {material: 'material.timber'},
      ancestorIds: ['materials'],
    });
  });

  test('names the category of a value', () => {
    expect(suggestTerms('skylight', [])[0]).toMatchObject({
      title: 'Openings · Skylight',
      ancestorIds: ['element', 'element.openings'],
    });
  });

  test('omits the terms of disabled fields', () => {
    expect(suggestTerms('timber', [])).toEqual([]);
  });
});
