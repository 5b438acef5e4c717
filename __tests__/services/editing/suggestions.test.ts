import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {findCompletions, listCandidates} from '@/services/editing/completion';
import {findWorks} from '@/services/editing/workEdits';
import {listWorks} from '@/services/search/works';

const BRICK = {facet: 'material', value: 'material.brick'};

let archive;

beforeEach(async () => {
  ({archive} = await openTestServices());
});

async function addItems(...fieldSets) {
  for (const fields of fieldSets) await addTestItem(archive, fields);
}

async function completeText(field, text, excludedItemId?) {
  return findCompletions(
    await listCandidates(archive, field, excludedItemId),
    text,
  );
}

describe('completion', () => {
  test('offers the most used author first', async () => {
    await addItems(
      {author: 'Aino Aalto'},
      {author: 'Alvar Aalto'},
      {author: 'Alvar Aalto'},
    );
    expect(await completeText('author', 'aal')).toEqual([
      'Alvar Aalto',
      'Aino Aalto',
    ]);
  });

  test('offers the accented spelling of a name typed without accents', async () => {
    await addItems({author: 'Jørn Utzon'});
    expect(await completeText('author', 'jorn utzon')).toEqual(['Jørn Utzon']);
  });

  test('matches anywhere in a script without spaces', async () => {
    await addItems({author: '安藤忠雄'});
    expect(await completeText('author', '忠雄')).toEqual(['安藤忠雄']);
  });

  test('does not offer the half-typed author of the item being edited', async () => {
    await addItems({id: 'edited', author: 'Alva'});
    expect(await completeText('author', 'Alv', 'edited')).toEqual([]);
  });

  test('offers keywords and no vocabulary ids', async () => {
    await addItems({tags: [BRICK, {facet: 'keyword', value: 'mat building'}]});
    expect(await completeText('keyword', 'mat')).toEqual(['mat building']);
  });
});

test('a title completes with the nearest work first', async () => {
  await addItems(
    {title: 'Oslo Town Hall', lat: 59.9, lng: 10.7},
    {title: 'oslo town hall', lat: 59.9, lng: 10.7},
    {title: 'A town house'},
    {title: 'Säynätsalo Town Hall', lat: 62.1, lng: 25.7},
  );
  const matches = findWorks(await listWorks(archive), 'town', {
    lat: 62,
    lng: 25,
  });
  expect(matches.map(({work}) => work.title)).toEqual([
    'Säynätsalo Town Hall',
    'Oslo Town Hall',
    'A town house',
  ]);
});
