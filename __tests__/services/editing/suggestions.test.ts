import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {trashItems} from '@/services/archive/items';
import {listRelatedItems} from '@/services/browse/relatedItems';
import {findCompletions, listCandidates} from '@/services/editing/completion';
import {setFieldEnabled} from '@/services/editing/fieldSwitches';

const BRICK = {facet: 'material', value: 'material.brick'};
const THESIS = {facet: 'keyword', value: 'thesis'};

let archive;

beforeEach(async () => {
  ({archive} = await openTestServices());
});

async function addItems(...fieldSets) {
  for (const fields of fieldSets) await addTestItem(archive, fields);
}

async function listRelatedIds(itemId) {
  const items = await listRelatedItems(archive, itemId);
  return items.map(item => item.id);
}

async function completeText(field, text, excludedItemId?) {
  return findCompletions(
    await listCandidates(archive, field, excludedItemId),
    text,
  );
}

describe('Related', () => {
  test('ranks items by what they share and omits the rest', async () => {
    await addItems(
      {
        id: 'subject',
        author: 'Jørn Utzon',
        placeName: 'Sydney',
        tags: [BRICK, THESIS],
      },
      {id: 'material', tags: [BRICK]},
      {id: 'authorAndPlace', author: 'Jørn Utzon', placeName: 'Sydney'},
      {id: 'place', placeName: 'Sydney'},
      {id: 'keyword', tags: [THESIS]},
      {id: 'unrelated', author: 'Sverre Fehn'},
    );
    expect(await listRelatedIds('subject')).toEqual([
      'authorAndPlace',
      'keyword',
      'place',
      'material',
    ]);
  });

  test('is empty for an untagged item', async () => {
    await addItems({id: 'subject'}, {id: 'other'});
    expect(await listRelatedIds('subject')).toEqual([]);
  });

  test('links an item and its label in both directions', async () => {
    await addItems({id: 'subject'}, {id: 'label', labelForId: 'subject'});
    expect(await listRelatedIds('subject')).toEqual(['label']);
    expect(await listRelatedIds('label')).toEqual(['subject']);
  });

  test('omits deleted items', async () => {
    await addItems(
      {id: 'subject', tags: [BRICK]},
      {id: 'other', tags: [BRICK], labelForId: 'subject'},
    );
    await trashItems(archive, ['other']);
    expect(await listRelatedIds('subject')).toEqual([]);
  });

  test('ignores a field that is switched off', async () => {
    await addItems(
      {id: 'subject', author: 'Sverre Fehn'},
      {id: 'other', author: 'Sverre Fehn'},
    );
    await setFieldEnabled(archive, 'author', false);
    expect(await listRelatedIds('subject')).toEqual([]);
  });
});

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
