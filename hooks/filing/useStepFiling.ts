import uniq from 'lodash/uniq';
import {useState} from 'react';

import {
  getTermLabel,
  listChildTerms,
  type ItemType,
} from '@/constants/vocabulary';
import {showUndoToast} from '@/hooks/bulkEdit/undoToast';
import {showError} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import {listUndoEntries} from '@/services/editing/undo';
import {getSameAsLastFields} from '@/services/intake/capture/sameAsLast';
import {changeFiling} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import {splitStep} from '@/services/visits/filingSteps';
import {formatCount} from '@/utils/format';

import type {FilingChoice, FilingQueue, StepContent} from './useFilingQueue';

export type StepFiling = ReturnType<typeof useStepFiling>;

/** Files the step on screen: type, category and, for a single Element, its value. */
export function useStepFiling(
  queue: FilingQueue,
  {step, targetItems}: StepContent,
  excludedIds: string[] = [],
) {
  const {archive} = useServices();
  // Held here, so that the next buttons do not wait for a write.
  const [choice, setChoice] = useState<FilingChoice>();
  const itemIds = targetItems
    .map(({id}) => id)
    .filter(id => !excludedIds.includes(id));
  const isSingle = targetItems.length === 1;
  const [storedType = null, ...otherTypes] = uniq(
    targetItems.map(item => item.type),
  );
  const type = choice?.type ?? (otherTypes.length === 0 ? storedType : null);
  // Set while its values are offered.
  const category = choice?.category ?? null;
  const returnToStep = () => queue.showStep(queue.index);

  function savePatch(patch: Patch<Item>, undoMessage?: string) {
    updateItems(archive, itemIds, patch).then(
      changes => {
        if (!undoMessage) return;
        showUndoToast(
          archive,
          undoMessage,
          listUndoEntries(changes),
          returnToStep,
        );
      },
      (error: unknown) => {
        setChoice(undefined);
        returnToStep();
        showError('Nothing was filed', error);
      },
    );
  }

  function saveChoice(nextChoice: FilingChoice, undoMessage?: string) {
    savePatch(item => changeFiling(item, nextChoice), undoMessage);
    queue.setLastFiling({itemId: itemIds.at(-1), choice: nextChoice});
  }

  /** Does not wait for the write, so that the next tap belongs to the next step. */
  function showNextStep() {
    if (excludedIds.length > 0)
      queue.replaceSteps([step], splitStep(step, excludedIds));
    queue.showStep(queue.index + 1);
  }

  function selectType(nextType: ItemType) {
    setChoice({type: nextType, category: null, value: null});
    // A visit or a filed item changes only once its category is chosen.
    if (isSingle && !targetItems[0]?.category) savePatch({type: nextType});
  }

  function selectCategory(nextCategory: string) {
    const nextChoice = {type, category: nextCategory, value: null};
    const message = `Filed ${formatCount(itemIds.length, 'photo')} as ${getTermLabel(nextCategory)}`;
    saveChoice(nextChoice, isSingle ? undefined : message);
    if (isSingle && listChildTerms(nextCategory).length > 0)
      setChoice(nextChoice);
    else showNextStep();
  }

  function selectValue(value: string) {
    saveChoice({type, category, value});
    showNextStep();
  }

  function fileLikeItem(lastItem: Item) {
    savePatch(item => getSameAsLastFields(lastItem, item));
    showNextStep();
  }

  return {
    itemIds,
    type,
    category,
    selectType,
    selectCategory,
    selectValue,
    fileLikeItem,
  };
}
