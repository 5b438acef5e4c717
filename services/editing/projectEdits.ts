import type {Item} from '@/services/records/records';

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
