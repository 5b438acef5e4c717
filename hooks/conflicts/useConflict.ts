import {runAction, showToast} from '@/hooks/feedback';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useProjects} from '@/hooks/useProjects';
import {useServices} from '@/hooks/useServices';
import type {Archive} from '@/services/archive/archive';
import {updateRecords} from '@/services/archive/recordEdits';
import {
  getConflict,
  listJoinedTexts,
  resolveConflict,
  type Conflict,
  type Resolution,
} from '@/services/conflicts/conflicts';
import {describeConflict} from '@/services/conflicts/conflictText';
import {keepBothTexts} from '@/services/conflicts/keepBothTexts';
import {
  listConflictedRecords,
  type RecordReference,
} from '@/services/database/conflictRows';
import {revertChanges} from '@/services/editing/undo';
import type {RecordChange} from '@/services/records/records';
import {diffRegisters} from '@/services/records/registers';

const ERROR_TITLE = 'That choice was not saved';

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

// Sync never reopens a resolved edit, so this takes the place of Undo.
function offerBothTexts(archive: Archive, conflict: Conflict) {
  showToast('Only one of the two texts was kept', {
    label: 'Keep both',
    onPress: () =>
      runAction(ERROR_TITLE, () => keepBothTexts(archive, conflict)),
  });
}

function offerUndo(archive: Archive, {previous, next}: RecordChange) {
  const changes = previous ? diffRegisters(previous, next) : [];
  // The files of the other picture are gone.
  if (changes.some(({key}) => key === 'picture')) return;
  showToast('The replaced edit is back', {
    label: 'Undo',
    onPress: () =>
      runAction(ERROR_TITLE, () =>
        updateRecords(archive, next.record, [next.id], record =>
          revertChanges(record, changes),
        ),
      ),
  });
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
  const canKeepBoth = listJoinedTexts(conflict).length > 0;

  return {
    record: conflict.record,
    lines: describeConflict(conflict, projects),
    canKeepBoth,
    applyResolution: (resolution: Resolution) =>
      runAction(ERROR_TITLE, async () => {
        const change = await resolveConflict(archive, conflict, resolution);
        if (canKeepBoth && resolution !== 'both')
          offerBothTexts(archive, conflict);
        else if (change && resolution === 'replaced')
          offerUndo(archive, change);
      }),
  };
}
