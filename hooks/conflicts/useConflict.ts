import {runAction} from '@/hooks/feedback';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useProjects} from '@/hooks/useProjects';
import {useServices} from '@/hooks/useServices';
import {
  getConflict,
  listJoinedTexts,
  resolveConflict,
  type Resolution,
} from '@/services/conflicts/conflicts';
import {describeConflict} from '@/services/conflicts/conflictText';
import {
  listConflictedRecords,
  type RecordReference,
} from '@/services/database/conflictRows';
import type {RecordChange} from '@/services/records/records';

function affectsConflicts({previous, next}: RecordChange): boolean {
  return (
    next.record === 'settings' ||
    [previous, next].some(record => record?.replaced.length)
  );
}

/** Undefined while loading. */
export function useConflictedRecords(): RecordReference[] | undefined {
  return useArchiveQuery(
    ['conflictedRecords'],
    ({db}) => listConflictedRecords(db),
    {isAffectedBy: affectsConflicts},
  ).data;
}

/** Null unless an edit of the record lost to a concurrent one. */
export function useConflict({type, id}: RecordReference) {
  const {archive} = useServices();
  const projects = useProjects();
  const {data: conflict} = useArchiveQuery(
    ['conflict', type, id],
    ({db}) => getConflict(db, {type, id}),
    {isAffectedBy: affectsConflicts},
  );
  if (!conflict || !projects) return null;

  return {
    record: conflict.record,
    lines: describeConflict(conflict, projects),
    canKeepBoth: listJoinedTexts(conflict).length > 0,
    applyResolution: (resolution: Resolution) =>
      runAction('That choice was not saved', () =>
        resolveConflict(archive, conflict, resolution),
      ),
  };
}
