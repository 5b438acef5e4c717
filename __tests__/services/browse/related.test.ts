import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {trashItems} from '@/services/archive/items';
import {listRelatedItems} from '@/services/browse/relatedItems';
import {setFieldEnabled} from '@/services/editing/fieldSwitches';

const BRICK = {facet: 'material', value: 'material.brick'};
const CIRCULATION = {type: 'element', category: 'element.circulation'};
const STAIR = {...CIRCULATION, value: 'element.circulation.stair'};

let archive;

async function openWithItems(...fieldSets) {
  ({archive} = await openTestServices());
  for (const fields of fieldSets) await addTestItem(archive, fields);
}

async function listRelatedIds(itemId = 'subject') {
  return (await listRelatedItems(archive, itemId)).map(item => item.id);
}

test('the same work comes first, then the same term by shared tags', async () => {
  await openWithItems(
    {id: 'subject', ...STAIR, title: 'Kiasma', tags: [BRICK]},
    {id: 'work', title: 'KIASMA'},
    {id: 'termAndTag', ...STAIR, tags: [BRICK]},
    {id: 'term', ...STAIR},
  );
  expect(await listRelatedIds()).toEqual(['work', 'termAndTag', 'term']);
});

test('a shared category, material or place is not enough', async () => {
  const shared = {tags: [BRICK], placeName: 'Helsinki'};
  await openWithItems(
    {id: 'subject', ...STAIR, ...shared},
    {...CIRCULATION, value: 'element.circulation.lift', ...shared},
  );
  expect(await listRelatedIds()).toEqual([]);
});

test('untagged items are not related', async () => {
  await openWithItems({id: 'subject'}, {id: 'other'});
  expect(await listRelatedIds()).toEqual([]);
});

test('an item and its label are linked in both directions', async () => {
  await openWithItems(
    {id: 'subject'},
    {
      id: 'label',
      type: 'graphic',
      category: 'graphic.label',
      labelForId: 'subject',
    },
  );
  expect(await listRelatedIds()).toEqual(['label']);
  expect(await listRelatedIds('label')).toEqual(['subject']);
});

test('deleted items are left out', async () => {
  await openWithItems({id: 'subject', ...STAIR}, {id: 'other', ...STAIR});
  await trashItems(archive, ['other']);
  expect(await listRelatedIds()).toEqual([]);
});

test('a field that is switched off is ignored', async () => {
  await openWithItems({id: 'subject', title: 'Kiasma'}, {title: 'Kiasma'});
  await setFieldEnabled(archive, 'title', false);
  expect(await listRelatedIds()).toEqual([]);
});
