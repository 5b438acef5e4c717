import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {useState} from 'react';

import {showToast} from '@/hooks/feedback';
import {createSingleSteps, splitStep} from '@/services/visits/filingSteps';

import type {FilingQueue, StepContent} from './useFilingQueue';
import {useStepFiling} from './useStepFiling';

export type VisitStepState = ReturnType<typeof useVisitStep>;

/** Filing a visit, and correcting which photos belong to it. */
export function useVisitStep(queue: FilingQueue, content: StepContent) {
  const {step, visitItems, targetItems} = content;
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isSplitting, setIsSplitting] = useState(false);
  const filing = useStepFiling(queue, content, excludedIds);
  const visitIds = visitItems.map(({id}) => id);
  const targetIds = targetItems.map(({id}) => id);

  function splitBefore(itemId: string) {
    if (itemId === targetIds[0]) return showToast('Tap a later photo');
    const laterIds = visitIds.slice(visitIds.indexOf(itemId));
    queue.replaceSteps([step], splitStep(step, laterIds));
  }

  function toggleExclusion(itemId: string) {
    const nextIds = xor(excludedIds, [itemId]);
    if (nextIds.length < targetIds.length) setExcludedIds(nextIds);
    else showToast('Tap Skip to leave them all out');
  }

  return {
    filing,
    excludedIds,
    /** What "Name this visit" edits. */
    includedIds: difference(visitIds, excludedIds),
    isSplitting,
    setIsSplitting,
    pressItem: isSplitting ? splitBefore : toggleExclusion,
    separateItems: () =>
      queue.replaceSteps([step], createSingleSteps(targetIds)),
  };
}
