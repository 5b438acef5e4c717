import {useState} from 'react';

import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import type {Archive} from '@/services/archive/archive';
import {
  listItemPreviews,
  type ItemPreview,
} from '@/services/archive/itemColumns';
import type {Filing} from '@/services/records/filing';
import type {ItemQuery} from '@/services/search/itemQuery';
import {joinSteps, type FilingStep} from '@/services/visits/filingSteps';

import {useFilingSteps} from './useFilingSteps';

// Neighbours are loaded too, so that a step replaces the last one in the same frame.
const WINDOW_RADIUS = 2;

export type FilingQueue = ReturnType<typeof useFilingQueue>;

export type FilingChoice = Omit<Filing, 'room'>;

export type StepContent = {
  step: FilingStep;
  /** In capture order. */
  visitItems: ItemPreview[];
  /** What the buttons file: the unfiled items, or all of a step that is already filed. */
  targetItems: ItemPreview[];
};

async function loadWindow(archive: Archive, itemIds: string[]) {
  return {
    itemIds: new Set(itemIds),
    items: await listItemPreviews(archive, itemIds),
  };
}

function useStepContent(
  steps: FilingStep[],
  index: number,
): StepContent | undefined {
  const windowIds = steps
    .slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1)
    .flatMap(({visitIds}) => visitIds);
  const {data} = useArchiveQuery(
    ['filingWindow', windowIds],
    archive => loadWindow(archive, windowIds),
    {enabled: windowIds.length > 0, keepPrevious: true},
  );
  const step = steps[index];
  if (!data || !step?.visitIds.every(id => data.itemIds.has(id))) return;

  const visitIds = new Set(step.visitIds);
  const pendingIds = new Set(step.pendingIds);
  const visitItems = data.items.filter(({id}) => visitIds.has(id));
  const pendingItems = visitItems.filter(({id}) => pendingIds.has(id));
  const unfiledItems = pendingItems.filter(item => item.category === null);
  const targetItems = unfiledItems.length > 0 ? unfiledItems : pendingItems;
  return {step, visitItems, targetItems};
}

/** Steps through the visits and single items that were unfiled under `query`. */
export function useFilingQueue(query: ItemQuery) {
  const {steps, isComplete, loadRemainingSteps, replaceSteps} =
    useFilingSteps(query);
  const [index, setIndex] = useState(0);
  const [lastFiling, setLastFiling] = useState<{
    itemId?: string;
    choice: FilingChoice;
  }>();
  const content = useStepContent(steps, index);
  // Grouping the whole archive must not delay the first step.
  if (content) loadRemainingSteps?.();

  function joinWithPrevious() {
    const [previous, current] = steps.slice(index - 1, index + 1);
    if (!previous || !current) return;
    replaceSteps([previous, current], [joinSteps([previous, current])]);
    setIndex(index - 1);
  }

  return {
    content,
    index,
    /** Undefined until every visit has been found. */
    stepCount: isComplete ? steps.length : undefined,
    isFinished: isComplete && index >= steps.length,
    lastFiling,
    setLastFiling,
    showStep: setIndex,
    replaceSteps,
    joinWithPrevious,
  };
}
