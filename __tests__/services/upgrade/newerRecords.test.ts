import {openDevicePair} from '@/__tests__/support/sync/syncDevice';
import {listAllRecords} from '@/__tests__/support/sync/testItems';
import {getItem, updateItems} from '@/services/archive/items';
import {mergeRecords} from '@/services/archive/mergeRecords';
import {getBoardContent} from '@/services/boards/boardContent';
import {listBoards, updateBoard} from '@/services/boards/boardRecords';
import {serializeRecord} from '@/services/records/recordText';
import {upgradeRecord} from '@/services/records/upgradeRecord';

const HEADER = {version: 2, id: 'id', updatedAt: '2026-05-14T10:00:00.000Z'};

async function receiveRecord(fields) {
  const {archive} = (await openDevicePair()).phone;
  await mergeRecords(archive, [upgradeRecord({...HEADER, ...fields})], 'sync');
  return archive;
}

test('a missing field takes its default', () => {
  expect(upgradeRecord({...HEADER, record: 'board'})).toMatchObject({
    showMark: true,
    subtitle: '',
  });
});

test('an unknown tag facet survives an edit', async () => {
  const tags = [{facet: 'climate', value: 'arid'}];
  const archive = await receiveRecord({record: 'item', tags});
  await updateItems(archive, ['id'], {rating: 2});
  expect(await getItem(archive, 'id')).toMatchObject({tags, rating: 2});
});

test('an unknown Board format is laid out as B1 and survives an edit', async () => {
  const archive = await receiveRecord({record: 'board', format: 'a0'});
  await updateBoard(archive, 'id', () => ({title: 'Stairs'}));
  expect((await getBoardContent(archive, 'id')).board.format).toBe('b1');
  expect(await listBoards(archive)).toMatchObject([{format: 'a0'}]);
});

test('an unknown record type is written out as it came in', async () => {
  const fields = {record: 'tour', stops: ['Vals']};
  const [record] = await listAllRecords(await receiveRecord(fields));
  expect(JSON.parse(serializeRecord(record))).toMatchObject(fields);
});
