import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {trashItems, updateItems} from '@/services/archive/items';
import {
  createProject,
  deleteProject,
  renameProject,
  setProjectCover,
} from '@/services/archive/projects';
import {listProjectSummaries} from '@/services/browse/projectSummaries';
import {listItemIds} from '@/services/search/timeline';

let archive;
let projectId;
let olderId;

beforeEach(async () => {
  ({archive} = await openTestServices());
  projectId = await createProject(archive, 'Étude');
  await addTestItem(archive, {
    projectIds: [projectId],
    thumbName: 'newer.jpg',
    rating: 5,
  });
  ({id: olderId} = await addTestItem(archive, {
    projectIds: [projectId],
    thumbName: 'older.jpg',
    capturedAt: '2020-01-01T12:00:00',
  }));
});

const getSummary = async () => (await listProjectSummaries(archive, {}))[0];

describe('names', () => {
  test.each([
    ['blank', '  ', 'Give the project a name.'],
    ['too long', 'x'.repeat(61), 'up to 60 characters'],
    ['in use in another case', ' ÉTUDE ', 'already a project called “Étude”'],
  ])('a name that is %s is refused', async (_description, name, message) => {
    const otherId = await createProject(archive, 'x'.repeat(60));
    await expect(createProject(archive, name)).rejects.toThrow(message);
    await expect(renameProject(archive, otherId, name)).rejects.toThrow(
      message,
    );
  });

  test('a project can change the case of its own name', async () => {
    await renameProject(archive, projectId, 'ÉTUDE');
    expect((await getSummary()).name).toBe('ÉTUDE');
  });
});

describe('the cover', () => {
  test('defaults to the newest item', async () => {
    expect((await getSummary()).coverThumbName).toBe('newer.jpg');
  });

  test('can be chosen', async () => {
    await setProjectCover(archive, projectId, olderId);
    expect((await getSummary()).coverThumbName).toBe('older.jpg');
  });

  test.each([
    ['is deleted', () => trashItems(archive, [olderId])],
    [
      'leaves the project',
      () => updateItems(archive, [olderId], {projectIds: []}),
    ],
  ])('reverts when the chosen item %s', async (_description, removeItem) => {
    await setProjectCover(archive, projectId, olderId);
    await removeItem();
    expect((await getSummary()).coverThumbName).toBe('newer.jpg');
  });
});

describe('counts', () => {
  beforeEach(() => createProject(archive, 'Baths'));

  test('include empty projects, in alphabetical order', async () => {
    expect(await listProjectSummaries(archive, {})).toMatchObject([
      {name: 'Baths', itemCount: 0},
      {name: 'Étude', itemCount: 2},
    ]);
  });

  test('follow a filter', async () => {
    expect(await listProjectSummaries(archive, {minRating: 5})).toMatchObject([
      {name: 'Étude', itemCount: 1},
    ]);
  });
});

describe('a deleted project', () => {
  beforeEach(() => deleteProject(archive, projectId));

  test('leaves its items in the archive', async () => {
    expect(await listProjectSummaries(archive, {})).toEqual([]);
    expect(await listItemIds(archive, {})).toHaveLength(2);
  });

  test('frees its name for an empty project', async () => {
    await createProject(archive, 'Étude');
    expect((await getSummary()).itemCount).toBe(0);
  });

  test('cannot be renamed', async () => {
    await expect(renameProject(archive, projectId, 'Baths')).rejects.toThrow(
      'has been deleted',
    );
  });
});
