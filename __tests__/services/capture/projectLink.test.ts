import {openTestServices} from '@/__tests__/support/testServices';
import {createProject} from '@/services/archive/projects';
import {updateRecords} from '@/services/archive/recordEdits';
import {
  getCaptureProject,
  resolveProjectName,
} from '@/services/intake/capture/captureProject';

let archive;
beforeEach(async () => {
  ({archive} = await openTestServices());
});

test('a link matches ignoring case, accents and outer spaces', async () => {
  const projectId = await createProject(archive, 'Łódź Café');
  expect(await resolveProjectName(archive, '  lodz CAFE ')).toMatchObject({
    projectId,
  });
});

test('the project with the same accents wins', async () => {
  await createProject(archive, 'Cote');
  const projectId = await createProject(archive, 'Côte');
  expect(await resolveProjectName(archive, 'côte')).toMatchObject({projectId});
});

test('an unknown name is returned tidied, without a project', async () => {
  expect(await resolveProjectName(archive, ' New  trip ')).toEqual({
    name: 'New trip',
    projectId: null,
  });
});

test('a name that is too long is refused with the limit', async () => {
  await expect(resolveProjectName(archive, 'a'.repeat(61))).rejects.toThrow(
    'up to 60 characters',
  );
});

test('a deleted project takes no new shots', async () => {
  const projectId = await createProject(archive, 'Trip');
  await updateRecords(archive, 'project', [projectId], {deleted: true});
  expect(await getCaptureProject(archive, projectId)).toBeNull();
});
