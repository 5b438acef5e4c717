import {openDevicePair, syncInOrder} from '@/__tests__/support/sync/syncDevice';
import {addDevelopedItem} from '@/__tests__/support/sync/testItems';
import {getItem} from '@/services/archive/items';
import {
  createProject,
  deleteProject,
  listProjects,
  renameProject,
} from '@/services/archive/projects';
import {getConflict, restoreConflict} from '@/services/sync/conflicts';
import {describeConflict} from '@/services/sync/conflictText';

let phone, tablet, olderId, newerId, item;

beforeEach(async () => {
  ({phone, tablet} = await openDevicePair());
  olderId = await createProject(phone.archive, 'Thesis');
  item = await addDevelopedItem(phone.archive, {projectId: olderId});
  newerId = await createProject(tablet.archive, 'thesis');
});

const listProjectIds = async ({archive}) =>
  (await listProjects(archive.db)).map(({id}) => id);
const getProjectId = async ({archive}, {id}) =>
  (await getItem(archive, id)).projectId;

test('two projects with one name become one, with the items of both', async () => {
  await syncInOrder(phone, tablet, phone);
  expect(await listProjectIds(phone)).toEqual([newerId]);
  expect(await getProjectId(phone, item)).toBe(newerId);
});

test('an item filed into the merged project meanwhile follows it', async () => {
  await syncInOrder(phone, tablet);
  const lateItem = await addDevelopedItem(phone.archive, {projectId: olderId});
  await syncInOrder(phone, tablet);
  expect(await getProjectId(tablet, lateItem)).toBe(newerId);
});

test('a rename that had not seen the merge reverses it', async () => {
  await syncInOrder(phone, tablet);
  await renameProject(phone.archive, olderId, 'Old thesis');
  await syncInOrder(phone, tablet, phone);
  expect(await listProjectIds(phone)).toEqual([olderId, newerId]);
  expect(await getProjectId(phone, item)).toBe(olderId);
});

test('a deletion that had not seen the merge spares the other project', async () => {
  await syncInOrder(tablet, phone);
  await deleteProject(tablet.archive, newerId);
  await syncInOrder(tablet, phone, tablet);
  expect(await listProjectIds(tablet)).toEqual([olderId]);
  expect(await getProjectId(tablet, item)).toBe(olderId);
});

test('a deletion after the merge deletes both', async () => {
  await syncInOrder(phone, tablet);
  await deleteProject(tablet.archive, newerId);
  await syncInOrder(tablet, phone);
  expect(await listProjectIds(phone)).toEqual([]);
});

describe('a rename that lost to another', () => {
  let conflict;

  beforeEach(async () => {
    await syncInOrder(phone, tablet, phone);
    await renameProject(phone.archive, newerId, 'Baths');
    await renameProject(tablet.archive, newerId, 'Therme');
    await syncInOrder(tablet, phone);
    conflict = await getConflict(phone.archive, newerId);
  });

  test('is described by its name', () => {
    expect(describeConflict(conflict, [], [])).toEqual([
      {label: 'Name', value: 'Baths'},
    ]);
  });

  test('can be brought back', async () => {
    await restoreConflict(phone.archive, conflict);
    await syncInOrder(phone, tablet);
    expect(await listProjects(tablet.archive.db)).toMatchObject([
      {name: 'Baths'},
    ]);
  });

  test('is refused and kept while another project has that name', async () => {
    await createProject(phone.archive, 'Baths');
    await expect(restoreConflict(phone.archive, conflict)).rejects.toThrow(
      'There is already a project called “Baths”.',
    );
    expect(await getConflict(phone.archive, newerId)).toEqual(conflict);
  });
});
