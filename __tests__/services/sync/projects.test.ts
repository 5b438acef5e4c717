import {
  listConflictLines,
  resolveAnyConflict,
} from '@/__tests__/support/sync/conflicts';
import {openDevicePair, syncInOrder} from '@/__tests__/support/sync/syncDevice';
import {addDevelopedItem} from '@/__tests__/support/sync/testItems';
import {getItem} from '@/services/archive/items';
import {
  createProject,
  deleteProject,
  listProjects,
  renameProject,
} from '@/services/archive/projects';

let phone, tablet, olderId, newerId, item;

beforeEach(async () => {
  ({phone, tablet} = await openDevicePair());
  olderId = await createProject(phone.archive, 'Thesis');
  item = await addDevelopedItem(phone.archive, {projectIds: [olderId]});
  newerId = await createProject(tablet.archive, 'thesis');
});

const listProjectIds = async ({archive}) =>
  (await listProjects(archive.db)).map(({id}) => id);
const getProjectIds = async ({archive}, {id}) =>
  (await getItem(archive, id)).projectIds;

test('two projects with one name become one, with the items of both', async () => {
  await syncInOrder(phone, tablet, phone);
  expect(await listProjectIds(phone)).toEqual([newerId]);
  expect(await getProjectIds(phone, item)).toContain(newerId);
});

test('an item filed into the merged project meanwhile follows it', async () => {
  await syncInOrder(phone, tablet);
  const lateItem = await addDevelopedItem(phone.archive, {
    projectIds: [olderId],
  });
  await syncInOrder(phone, tablet);
  expect(await getProjectIds(tablet, lateItem)).toContain(newerId);
});

test('a rename that had not seen the merge reverses it', async () => {
  await syncInOrder(phone, tablet);
  await renameProject(phone.archive, olderId, 'Old thesis');
  await syncInOrder(phone, tablet, phone);
  expect(await listProjectIds(phone)).toEqual([olderId, newerId]);
  expect(await getProjectIds(phone, item)).toEqual([olderId]);
});

test('a deletion that had not seen the merge spares the other project', async () => {
  await syncInOrder(tablet, phone);
  await deleteProject(tablet.archive, newerId);
  await syncInOrder(tablet, phone, tablet);
  expect(await listProjectIds(tablet)).toEqual([olderId]);
  expect(await getProjectIds(tablet, item)).toContain(olderId);
});

test('a deletion after the merge deletes both', async () => {
  await syncInOrder(phone, tablet);
  await deleteProject(tablet.archive, newerId);
  await syncInOrder(tablet, phone);
  expect(await listProjectIds(phone)).toEqual([]);
});

describe('a rename that lost to another', () => {
  const listLines = () => listConflictLines(phone, 'project', newerId);
  const bringBack = () =>
    resolveAnyConflict(phone, 'project', newerId, 'replaced');

  beforeEach(async () => {
    await deleteProject(phone.archive, olderId);
    await syncInOrder(phone, tablet, phone);
    await renameProject(phone.archive, newerId, 'Baths');
    await renameProject(tablet.archive, newerId, 'Therme');
    await syncInOrder(tablet, phone);
  });

  test('is described by its name', async () => {
    expect(await listLines()).toEqual([
      {label: 'Name', replaced: 'Baths', current: 'Therme'},
    ]);
  });

  test('can be brought back', async () => {
    await bringBack();
    await syncInOrder(phone, tablet);
    expect(await listProjects(tablet.archive.db)).toMatchObject([
      {name: 'Baths'},
    ]);
  });

  test('is refused and kept while another project has that name', async () => {
    await createProject(phone.archive, 'Baths');
    await expect(bringBack()).rejects.toThrow(
      'There is already a project called “Baths”.',
    );
    expect(await listLines()).toHaveLength(1);
  });
});
