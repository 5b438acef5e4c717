import type {Archive} from '@/services/archive/archive';
import {updateRecords} from '@/services/archive/recordEdits';
import {RECORD_FIELDS, type Item} from '@/services/records/records';
import {UserFacingError} from '@/utils/errors';

import {parseText} from './textInput';

/** By project id: true adds an item to the project, and false takes it out. */
export type ProjectChanges = Record<string, boolean>;

/** Projects that `changes` omits stay untouched. */
export function applyProjectChanges(
  {projectIds}: Item,
  changes: ProjectChanges,
): Pick<Item, 'projectIds'> {
  const changedIds = Object.keys(changes);
  if (changedIds.length === 0) return {projectIds};
  return {
    projectIds: [
      ...projectIds.filter(id => !(id in changes)),
      ...changedIds.filter(id => changes[id]),
    ],
  };
}

export async function setProjectDescription(
  archive: Archive,
  projectId: string,
  text: string,
): Promise<void> {
  const {value, error} = parseText(RECORD_FIELDS.project.description, text);
  if (error !== undefined) throw new UserFacingError(error);
  await updateRecords(archive, 'project', [projectId], {
    description: value ?? '',
  });
}
