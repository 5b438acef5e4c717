import {listProjects} from '@/services/archive/projects';
import type {Project} from '@/services/records/records';

import {useArchiveQuery} from './useArchiveQuery';

/** In alphabetical order. Undefined while loading. */
export function useProjects(): Project[] | undefined {
  return useArchiveQuery(['projects'], ({db}) => listProjects(db), {
    isAffectedBy: ({next}) => next.record === 'project',
  }).data;
}
