import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {countChoices, listCommonTags} from '@/services/search/filterChoices';
import {combineQueries} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';

const TIMBER = {facet: 'material', value: 'material.timber'};
const BRICK = {facet: 'material', value: 'material.brick'};
const STAIR = {
  type: 'element',
  category: 'element.circulation',
  value: 'element.circulation.stair',
};

let archive;

beforeAll(async () => {
  ({archive} = await openTestServices());
  await addTestItem(archive, {
    id: 'both',
    ...STAIR,
    tags: [TIMBER, BRICK],
    placeName: 'Århus',
  });
  await addTestItem(archive, {
    id: 'timber',
    type: 'building',
    tags: [TIMBER],
    placeName: 'arhus',
  });
  await addTestItem(archive, {id: 'located', type: 'graphic', lat: 1, lng: 2});
  await addTestItem(archive, {id: 'blank'});
});

const findIds = async query => (await listItemIds(archive, query)).sort();

test('several materials must all be present', async () => {
  const clauses = [{filter: 'material', values: [TIMBER.value, BRICK.value]}];
  expect(await findIds({clauses})).toEqual(['both']);
});

test('several types are alternatives', async () => {
  const clauses = [{filter: 'type', values: ['element', 'graphic']}];
  expect(await findIds({clauses})).toEqual(['both', 'located']);
});

test('a negated value keeps the items that have no value', async () => {
  const clauses = [{filter: 'place', values: ['Århus'], isNegated: true}];
  expect(await findIds({clauses})).toEqual(['blank', 'located']);
});

test('a filter of a newer release matches nothing', async () => {
  expect(await findIds({clauses: [{filter: 'lens', values: ['24']}]})).toEqual(
    [],
  );
});

test('a place matches in any case and with any accents', async () => {
  expect(await findIds({placeName: 'ÅRHUS'})).toEqual(['both', 'timber']);
});

test('an item with a typed place is not without location', async () => {
  expect(await findIds({withoutLocation: true})).toEqual(['blank']);
});

test('a scope does not replace a condition on the same field', async () => {
  const query = combineQueries(
    {material: BRICK.value},
    {material: TIMBER.value},
  );
  expect(await findIds(query)).toEqual(['both']);
});

test('choices outside the scope are not offered', async () => {
  const choices = await countChoices(archive.db, {}, {material: TIMBER.value}, [
    'type',
  ]);
  expect(choices.map(choice => choice.value)).toEqual(['building', 'element']);
});

test('common tags leave out those that would narrow nothing further', async () => {
  const tags = await listCommonTags(archive.db, {material: TIMBER.value});
  expect(tags.map(tag => tag.value)).toEqual([BRICK.value, STAIR.value]);
});
