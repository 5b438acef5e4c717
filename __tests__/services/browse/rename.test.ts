import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {getItem, trashItems, updateItems} from '@/services/archive/items';
import {
  findSharedName,
  listRenamedIds,
  planRename,
} from '@/services/browse/sharedNames';

const toKeyword = value => ({facet: 'keyword', value});

let archive;

beforeEach(async () => {
  ({archive} = await openTestServices());
});

async function renameEverywhere(kind, name, input) {
  const {newName, getPatch} = await planRename(archive, {kind, name}, input);
  await updateItems(
    archive,
    await listRenamedIds(archive, {kind, name}),
    getPatch,
  );
  return newName;
}

test.each([
  ['work', 'title'],
  ['author', 'author'],
  ['place', 'placeName'],
])('renaming a %s reaches its other spellings', async (kind, field) => {
  const {id} = await addTestItem(archive, {[field]: 'SÉVERINE'});
  await renameEverywhere(kind, 'Severine', ' Can  Lis ');
  expect((await getItem(archive, id))[field]).toBe('Can Lis');
});

test('a name that exists keeps its spelling', async () => {
  await addTestItem(archive, {author: 'Álvaro Siza'});
  expect(await renameEverywhere('author', 'Siza', 'alvaro siza')).toBe(
    'Álvaro Siza',
  );
});

test('the case of a keyword can be corrected', async () => {
  const {id} = await addTestItem(archive, {tags: [toKeyword('ciam')]});
  await renameEverywhere('keyword', 'ciam', 'CIAM');
  expect((await getItem(archive, id)).tags).toEqual([toKeyword('CIAM')]);
});

test('an item with both keywords keeps one', async () => {
  const {id} = await addTestItem(archive, {
    tags: ['dusk', 'low sun'].map(toKeyword),
  });
  await renameEverywhere('keyword', 'dusk', 'low sun');
  expect((await getItem(archive, id)).tags).toEqual([toKeyword('low sun')]);
});

test('an item in Recently deleted is renamed too', async () => {
  const {id} = await addTestItem(archive, {author: 'Alto'});
  await trashItems(archive, [id]);
  await renameEverywhere('author', 'Alto', 'Aalto');
  expect((await getItem(archive, id)).author).toBe('Aalto');
});

test.each([
  ['author', ' ', 'Type a name.'],
  ['keyword', 'dusk, dawn', 'Type one keyword, without commas.'],
])('the %s name "%s" is refused', async (kind, input, message) => {
  await expect(renameEverywhere(kind, 'x', input)).rejects.toThrow(message);
});

test('a vocabulary term cannot be renamed', () => {
  expect(findSharedName({material: 'material.brick'})).toBeNull();
});
