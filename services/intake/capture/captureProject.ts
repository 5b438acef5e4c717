/** The project that new shots go into, and how a capture link names it. */

import type {Archive} from '@/services/archive/archive';
import {
  getProjectNameKey,
  listProjects,
  validateProjectName,
} from '@/services/archive/projects';
import type {Database} from '@/services/database/database';
import {getRecords} from '@/services/database/recordRows';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {isActiveRecord, type Project} from '@/services/records/records';
import {UserFacingError} from '@/utils/errors';
import {foldText} from '@/utils/foldText';
import {normalizeLine} from '@/utils/normalizeLine';

async function isProjectFieldEnabled(db: Database) {
  return (await listEnabledFields(db)).includes('project');
}

/** Null if that project has been deleted or projects are switched off. */
export async function getCaptureProject(
  {db}: Archive,
  projectId: string | null,
): Promise<Project | null> {
  if (projectId === null || !(await isProjectFieldEnabled(db))) return null;
  const [project] = await getRecords(db, 'project', [projectId]);
  return project && isActiveRecord(project) ? project : null;
}

/**
 * Matches `linkName` ignoring case, accents and outer spaces. `projectId` is
 * null for a valid name that no project has.
 */
export async function resolveProjectName(
  {db}: Archive,
  linkName: string,
): Promise<{name: string; projectId: string | null}> {
  if (!(await isProjectFieldEnabled(db))) {
    throw new UserFacingError('Switch Project on in Settings first.');
  }
  const message = validateProjectName(linkName);
  if (message !== null) throw new UserFacingError(message);

  const projects = await listProjects(db);
  const findProject = (getKey: (name: string) => string) =>
    projects.find(project => getKey(project.name) === getKey(linkName));
  // "Cote" and "Côte" can both exist, so the same accents win.
  const project =
    findProject(getProjectNameKey) ??
    findProject(name => foldText(getProjectNameKey(name)));
  return {name: normalizeLine(linkName), projectId: project?.id ?? null};
}
