import {useEffect, useMemo, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {subscribeToChanges} from '@/services/archive/archive';
import {
  filterChanges,
  isActiveRecord,
  type RecordChange,
} from '@/services/records/records';
import type {ItemQuery} from '@/services/search/itemQuery';
import type {FilingStep} from '@/services/visits/filingSteps';

import {useStepBatches} from './useStepBatches';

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

/** The steps with the user's corrections. A filed step stays, so that Previous works. */
export function useFilingSteps(query: ItemQuery) {
  const {loadedSteps, isComplete, loadRemainingSteps} = useStepBatches(query);
  // By the index of a loaded step: the steps that the user has turned it into.
  const [corrections, setCorrections] = useState<Record<number, FilingStep[]>>(
    {},
  );
  const deletions = useDeletions();

  const groups = useMemo(
    () => loadedSteps.map((step, index) => corrections[index] ?? [step]),
    [loadedSteps, corrections],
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

  return {steps, isComplete, loadRemainingSteps, replaceSteps};
}
