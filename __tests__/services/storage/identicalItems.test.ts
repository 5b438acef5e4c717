import {
  addItemWithContent,
  openExportServices,
  toKeywordTags,
} from '@/__tests__/support/exportServices';
import {getItem} from '@/services/archive/items';
import {insertRecord} from '@/services/archive/recordEdits';
import {listTrashedIds} from '@/services/archive/trash';
import {findRecords} from '@/services/database/recordRows';
import {createBlankRecord} from '@/services/records/records';
import {checkArchive} from '@/services/storage/checkArchive';
import {mergeIdenticalItems} from '@/services/storage/identicalItems';

let services, archive;

const addCopy = fields =>
  addItemWithContent(services, Buffer.from('one picture'), fields);
const listGroups = async () => (await checkArchive(services)).identicalGroups;

beforeEach(async () => {
  services = await openExportServices();
  ({archive} = services);
  await addCopy({
    id: 'first',
    title: 'Stair',
    author: null,
    rating: 2,
    tags: toKeywordTags(['arch']),
    note: 'North side',
  });
  await addCopy({
    id: 'second',
    title: 'Landing',
    author: 'Aalto',
    rating: 5,
    tags: toKeywordTags(['vault']),
  });
});

test('a copy with another look is not identical', async () => {
  await addCopy({id: 'third', look: 'faded'});
  expect(await listGroups()).toEqual([['first', 'second']]);
});

test('an intact copy is never merged into a damaged one', async () => {
  await archive.files.write(
    `${archive.files.documentUri}/originals/first.jpg`,
    '',
  );
  expect(await listGroups()).toEqual([]);
});

test('the first reference takes everything that was said of its copy', async () => {
  await mergeIdenticalItems(archive, await listGroups());
  expect(await getItem(archive, 'first')).toMatchObject({
    title: 'Stair',
    author: 'Aalto',
    rating: 5,
    tags: toKeywordTags(['arch', 'vault']),
    note: 'North side\nTitle: Landing',
  });
});

test('the copy goes to Recently deleted', async () => {
  await mergeIdenticalItems(archive, await listGroups());
  expect(await listTrashedIds(archive)).toEqual(['second']);
});

test('a Board keeps the plate and its caption', async () => {
  await insertRecord(archive, {
    ...createBlankRecord('board', 'board'),
    itemIds: ['second', 'other'],
    captions: {second: 'Detail'},
  });
  await mergeIdenticalItems(archive, await listGroups());
  expect(await findRecords(archive.db, 'board')).toMatchObject([
    {itemIds: ['first', 'other'], captions: {first: 'Detail'}},
  ]);
});
