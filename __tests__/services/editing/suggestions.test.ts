import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {findCompletions, listCandidates} from '@/services/editing/completion';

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
