import {eq} from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import {MAX_PROJECT_NAME_LENGTH} from '@/constants/limits';
import type {Database} from '@/services/database/database';
import {findRecords, getRecords} from '@/services/database/recordRows';
import {projects} from '@/services/database/schema/records';
import {createRecordHeader, type Project} from '@/services/records/records';
import {UserFacingError} from '@/utils/errors';
import {foldText} from '@/utils/foldText';

import {getTimestamp, type Archive} from './archive';
import {commitChanges} from './commitChanges';
import {updateRecords} from './recordEdits';

export function normalizeProjectName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Equal for names that count as the same project. */
export function getProjectNameKey(name: string): string {
  return normalizeProjectName(name).toLowerCase();
}

/** The message to show for an invalid name, or null for a valid one. */
export function validateProjectName(name: string): string | null {
  const length = [...normalizeProjectName(name)].length;
  if (length === 0) return 'Give the project a name.';
  if (length > MAX_PROJECT_NAME_LENGTH) {
    return `A project name can have up to ${MAX_PROJECT_NAME_LENGTH} characters.`;
  }
  return null;
}

/** In alphabetical order, without tombstones. */
export async function listProjects(db: Database): Promise<Project[]> {
  const records = await findRecords(db, 'project', eq(projects.deleted, false));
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
    ...createRecordHeader(archive.createId()),
    record: 'project',
    name: normalizeProjectName(name),
    createdAt: getTimestamp(archive),
    coverItemId: null,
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
    const [previous] = await getRecords(tx, 'project', [projectId]);
    if (!previous || previous.deleted) {
      throw new UserFacingError('This project has been deleted.');
    }
    const next = {...previous, name: normalizeProjectName(name)};
    await assertNameAvailable(tx, next);
    return [{previous, next}];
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
 * Leaves the project's items unwritten, so it cannot overwrite their edits from
 * another device. A `projectId` that names a tombstone means no project.
 */
export async function deleteProject(
  archive: Archive,
  projectId: string,
): Promise<void> {
  await updateRecords(archive, 'project', [projectId], {
    deleted: true,
    name: '',
    coverItemId: null,
  });
}
