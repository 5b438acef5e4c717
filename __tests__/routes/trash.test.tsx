import {
  createProject,
  deleteProject,
  listProjects,
} from '@/services/archive/projects';

import {
  expectItems,
  findHeading,
  launchApp,
  pressButtons,
} from '../support/routeSteps';

test('Recently deleted restores one item and deletes the rest for good', async () => {
  await launchApp({items: [{title: 'Stair'}, {}, {}]});
  await pressButtons(
    'Select',
    'Select all',
    'Delete',
    'Delete',
    'Settings',
    'Recently deleted',
  );
  await pressButtons(/^Photo, Stair/, 'Restore', 'Delete all', 'Delete');

  await findHeading('Nothing here');
  await expectItems([{title: 'Stair', deletedAt: null}]);
});

test('Recently deleted restores a project', async () => {
  const archive = await launchApp({items: [{}]});
  await deleteProject(archive, await createProject(archive, 'Baths'));
  await pressButtons(
    'Settings',
    'Recently deleted',
    'Project, Baths',
    'Restore',
  );

  await findHeading('Nothing here');
  expect(await listProjects(archive.db)).toMatchObject([{name: 'Baths'}]);
});
