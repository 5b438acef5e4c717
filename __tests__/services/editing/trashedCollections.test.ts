import {
  DAY_MS,
  openDevicePair,
  syncInOrder,
} from '@/__tests__/support/sync/syncDevice';
import {
  createProject,
  deleteProject,
  listProjects,
} from '@/services/archive/projects';
import {insertRecord} from '@/services/archive/recordEdits';
import {
  listTrashedCollections,
  untrashCollections,
} from '@/services/archive/trashedCollections';
import {purgeExpiredRecords} from '@/services/archive/trashExpiry';
import {deleteBoard, listBoards} from '@/services/boards/boardRecords';
import {createBlankRecord} from '@/services/records/records';

let clock, phone, tablet, archive;

beforeEach(async () => {
  ({clock, phone, tablet} = await openDevicePair());
  ({archive} = phone);
  await insertRecord(archive, {
    ...createBlankRecord('board', 'board'),
    title: 'Thresholds',
  });
  await deleteBoard(archive, 'board');
  await deleteProject(archive, await createProject(archive, 'Baths'));
});

test('a deleted project and Board are in Recently deleted on every device', async () => {
  await syncInOrder(phone, tablet);
  expect(await listTrashedCollections(tablet.archive)).toMatchObject([
    {type: 'project', name: 'Baths', remainingDays: 30},
    {type: 'board', name: 'Thresholds', remainingDays: 30},
  ]);
});

test('they can be restored', async () => {
  await untrashCollections(archive, await listTrashedCollections(archive));
  expect(await listProjects(archive.db)).toMatchObject([{name: 'Baths'}]);
  expect(await listBoards(archive)).toMatchObject([{title: 'Thresholds'}]);
});

test('they expire like references', async () => {
  for (const dayCount of [30, 1]) {
    clock.nowMs += dayCount * DAY_MS;
    await purgeExpiredRecords(archive);
  }
  expect(await listTrashedCollections(archive)).toEqual([]);
});
