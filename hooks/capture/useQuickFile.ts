import pick from 'lodash/pick';
import {useState} from 'react';

import type {ItemType} from '@/constants/vocabulary';
import {getSameAsLastFields} from '@/services/intake/capture/sameAsLast';
import {createBlankRecord, type Item} from '@/services/records/records';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

import {useActiveItem} from './useActiveItem';
import {useFilingSaver} from './useFilingSaver';
import {useLabelFiling} from './useLabelFiling';

/** The fields that choosing a type can change. */
const TYPE_DEPENDENT_FIELDS = [
  'type',
  'category',
  'value',
  'typology',
  'room',
  'labelForId',
] as const;

/** The two steps of Quick File. Each tap saves, and none waits for the write. */
export function useQuickFile(itemId: string) {
  const saveFiling = useFilingSaver(itemId);
  const fileAsLabel = useLabelFiling(itemId);
  // Only a new shot, which is unfiled, is still loading when the sheet opens.
  const item = useActiveItem(itemId) ?? createBlankRecord('item', itemId);
  const [initialFiling] = useState(pick(item, TYPE_DEPENDENT_FIELDS));
  const [type, setType] = useState<ItemType | null>(null);
  const presetProjectId = useCameraStore(state => state.projectId);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const setStage = useQuickFileStore(state => state.setStage);
  const lastFiled = useActiveItem(useCameraStore(state => state.lastFiledId));
  const previousId = useQuickFileStore(state => state.previousShotId);
  // A second label describes the same subject as the first.
  const subjectId = useActiveItem(previousId)?.labelForId ?? previousId;

  const closeSheet = () => setStage('banner');

  function finishFiling() {
    updateOptions({lastFiledId: itemId});
    closeSheet();
  }

  return {
    type,
    lastFiledItem:
      lastFiled?.id !== itemId && lastFiled?.type ? lastFiled : null,
    labelSubject: useActiveItem(subjectId),
    closeSheet,
    selectType: (selectedType: ItemType) => {
      saveFiling({type: selectedType});
      setType(selectedType);
    },
    revertType: () => {
      saveFiling(initialFiling);
      setType(null);
    },
    selectCategory: (category: string) => {
      saveFiling({type, category});
      finishFiling();
    },
    /** Replaces the camera's project, and leaves the shot's others. */
    selectProject: (projectId: string | null) =>
      saveFiling(({projectIds}) => ({
        projectIds: projectIds
          .filter(id => id !== presetProjectId)
          .concat(projectId ?? []),
      })),
    fileLikeLast: (lastItem: Item) => {
      saveFiling(current => getSameAsLastFields(lastItem, current));
      finishFiling();
    },
    fileAsLabelFor: (subject: Item) => {
      fileAsLabel(subject.id);
      closeSheet();
    },
  };
}
