import {runAction} from '@/hooks/feedback';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import {useServices} from '@/hooks/useServices';
import {
  discardConflict,
  getConflict,
  restoreConflict,
} from '@/services/sync/conflicts';
import {describeConflict} from '@/services/sync/conflictText';

/** Null unless an edit of the record made here lost to another device's. */
export function useConflict(recordId: string) {
  const {archive} = useServices();
  const {enabledFields} = useEnabledFields();
  const projects = useProjects();
  const {data: conflict, refetch} = useArchiveQuery(
    ['conflict', recordId],
    () => getConflict(archive, recordId),
  );
  if (!conflict || !projects) return null;
  const lostValues = describeConflict(conflict, enabledFields, projects);
  if (lostValues.length === 0) return null;

  return {
    lostValues,
    restoreValues: () =>
      runAction('Your edit was not brought back', () =>
        restoreConflict(archive, conflict),
      ),
    discardValues: () =>
      runAction('Your edit was not discarded', async () => {
        await discardConflict(archive, conflict);
        // No record changed, so nothing else refreshes the query.
        await refetch();
      }),
  };
}
