import {isNull} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import {MAX_PROJECT_NAME_LENGTH} from '@/constants/limits';
import type {Database} from '@/services/database/database';
import {findRecords} from '@/services/database/recordRows';
import {projects} from '@/services/database/schema/records';
import {
  createBlankRecord,
  isActiveRecord,
  type Project,
} from '@/services/records/records';
import {UserFacingError} from '@/utils/errors';
import {foldText} from '@/utils/foldText';
import {normalizeLine} from '@/utils/normalizeLine';

import {getTimestamp, type Archive} from './archive';
import {commitChanges} from './commitChanges';
import {updateRecords} from './recordEdits';

/** Equal for names that count as the same project. */
export function getProjectNameKey(name: string): string {
  return normalizeLine(name).toLowerCase();
}

/** The message to show for an invalid name, or null for a valid one. */
export function validateProjectName(name: string): string | null {
  const length = [...normalizeLine(name)].length;
  if (length === 0) return 'Give the project a name.';
  if (length > MAX_PROJECT_NAME_LENGTH) {
    return `A project name can have up to ${MAX_PROJECT_NAME_LENGTH} characters.`;
  }
  return null;
}

/** The active projects of each name, newest first. Devices can create one twice. */
export function groupProjectsByName(
  records: Project[],
): [Project, ...Project[]][] {
  const newestFirst = sortBy(
    records.filter(isActiveRecord),
    'createdAt',
    'id',
  ).reverse();
  const groups = groupBy(newestFirst, ({name}) => getProjectNameKey(name));
  return Object.values(groups) as [Project, ...Project[]][];
}

async function listProjectGroups(db: Database) {
  return groupProjectsByName(
    await findRecords(db, 'project', isNull(projects.deletedAt)),
  );
}

/** The active project `projectId` and those that it stands for. */
async function listSameNamedProjects(
  db: Database,
  projectId: string,
): Promise<Project[]> {
  const groups = await listProjectGroups(db);
  return groups.find(group => group.some(({id}) => id === projectId)) ?? [];
}

/** One active project for each name, in alphabetical order. */
export async function listProjects(db: Database): Promise<Project[]> {
  const records = (await listProjectGroups(db)).map(([newest]) => newest);
  return sortBy(records, project => foldText(project.name));
}

export async function assertNameAvailable(
  tx: Database,
  {id, name}: Project,
): Promise<void> {
  const message = validateProjectName(name);
  if (message !== null) throw new UserFacingError(message);
  const nameKey = getProjectNameKey(name);
  const duplicate = (await listProjects(tx)).find(
    other => other.id !== id && getProjectNameKey(other.name) === nameKey,
  );
  if (duplicate) {
    throw new UserFacingError(
      `There is already a project called “${duplicate.name}”.`,
    );
  }
}

/** Returns the new project's id. */
export async function createProject(
  archive: Archive,
  name: string,
): Promise<string> {
  const project: Project = {
    ...createBlankRecord('project', archive.createId()),
    name: normalizeLine(name),
    createdAt: getTimestamp(archive),
  };
  await commitChanges(archive, 'user', async tx => {
    await assertNameAvailable(tx, project);
    return [{previous: null, next: project}];
  });
  return project.id;
}

export async function renameProject(
  archive: Archive,
  projectId: string,
  name: string,
): Promise<void> {
  await commitChanges(archive, 'user', async tx => {
    const group = await listSameNamedProjects(tx, projectId);
    const changes = group.map(previous => ({
      previous,
      next: {...previous, name: normalizeLine(name)},
    }));
    if (!changes[0])
      throw new UserFacingError('This project has been deleted.');
    await assertNameAvailable(tx, changes[0].next);
    return changes;
  });
}

export async function setProjectCover(
  archive: Archive,
  projectId: string,
  coverItemId: string,
): Promise<void> {
  await updateRecords(archive, 'project', [projectId], {coverItemId});
}

/**
 * Moves it to Recently deleted, and returns the ids of its records. Its items
 * keep the id, which counts for nothing meanwhile.
 */
export async function deleteProject(
  archive: Archive,
  projectId: string,
): Promise<string[]> {
  const group = await listSameNamedProjects(archive.db, projectId);
  const ids = group.map(({id}) => id);
  await updateRecords(archive, 'project', ids, {
    deletedAt: getTimestamp(archive),
  });
  return ids;
}
