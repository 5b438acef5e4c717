import {useEffect, useMemo, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {subscribeToChanges} from '@/services/archive/archive';
import {
  filterChanges,
  isActiveRecord,
  type RecordChange,
} from '@/services/records/records';
import type {ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';
import {listFilingSteps, type FilingStep} from '@/services/visits/filingSteps';

import {useSnapshotQuery} from './useSnapshotQuery';

/** Whether each item that entered or left Recently deleted since mounting is in it. */
function useDeletions() {
  const {archive} = useServices();
  const [deletions, setDeletions] = useState<Record<string, boolean>>({});

  useEffect(() => {
    function recordDeletions(changes: RecordChange[]) {
      const entries = filterChanges(changes, 'item')
        .filter(
          ({previous, next}) =>
            previous && previous.deletedAt !== next.deletedAt,
        )
        .map(({next}) => [next.id, !isActiveRecord(next)] as const);
      if (entries.length === 0) return;
      setDeletions(current => ({...current, ...Object.fromEntries(entries)}));
    }
    return subscribeToChanges(archive, recordDeletions);
  }, [archive]);

  return deletions;
}

/**
 * The steps for the items that were unfiled on mount. A filed step stays, so
 * that Previous works. All but the first wait for `loadRemainingSteps`.
 */
export function useFilingSteps(query: ItemQuery) {
  const initial = useSnapshotQuery(async archive => {
    const ids = await listItemIds(archive, {...query, withoutCategory: true});
    return {ids, steps: await listFilingSteps(archive, ids, 1)};
  });
  const [loadsAll, setLoadsAll] = useState(false);
  const allSteps = useSnapshotQuery(
    archive => listFilingSteps(archive, initial?.ids ?? []),
    {enabled: loadsAll},
  );
  // By the index of a loaded step: the steps that the user has turned it into.
  const [corrections, setCorrections] = useState<Record<number, FilingStep[]>>(
    {},
  );
  const deletions = useDeletions();

  const groups = useMemo(
    () =>
      [...(initial?.steps ?? []), ...(allSteps?.slice(1) ?? [])].map(
        (step, index) => corrections[index] ?? [step],
      ),
    [initial, allSteps, corrections],
  );
  const steps = useMemo(
    () =>
      groups.flat().filter(step => step.pendingIds.some(id => !deletions[id])),
    [groups, deletions],
  );

  /** `replacements` take the position of the first of `removed`. */
  function replaceSteps(removed: FilingStep[], replacements: FilingStep[]) {
    const changedGroups = {...corrections};
    groups.forEach((group, index) => {
      if (!group.some(step => removed.includes(step))) return;
      changedGroups[index] = group
        .flatMap(step => (step === removed[0] ? replacements : step))
        .filter(step => !removed.includes(step));
    });
    setCorrections(changedGroups);
  }

  return {
    steps,
    isComplete: allSteps !== undefined || initial?.ids.length === 0,
    loadRemainingSteps: loadsAll ? undefined : () => setLoadsAll(true),
    replaceSteps,
  };
}
