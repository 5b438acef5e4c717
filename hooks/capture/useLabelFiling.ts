import {pickRunDescription} from '@/services/intake/capture/keptRun';
import {getLabelFields} from '@/services/ocr/labels';
import {createBlankRecord} from '@/services/records/records';
import {useQuickFileStore} from '@/store/quickFileStore';

import {useFilingSaver} from './useFilingSaver';

/** Returns a function that files the shot `itemId` as the label of another. */
export function useLabelFiling(itemId: string) {
  const saveFiling = useFilingSaver(itemId);

  return (subjectId: string) => {
    const {run, removeRunShot} = useQuickFileStore.getState();
    // The materials and name that a run gave this shot describe its subject.
    const clearedFields = run?.shotIds.includes(itemId)
      ? pickRunDescription(createBlankRecord('item', itemId))
      : {};
    removeRunShot(itemId);
    saveFiling({...clearedFields, ...getLabelFields(subjectId)});
  };
}
