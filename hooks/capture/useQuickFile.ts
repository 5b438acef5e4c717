import {useState} from 'react';

import type {ItemType} from '@/constants/vocabulary';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import {fileLikeItem, pickRepeatedFields} from '@/services/intake/capture/runs';
import {fileAsLabel} from '@/services/ocr/labels';
import type {Item} from '@/services/records/records';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

import {useActiveItem} from './useActiveItem';
import {useFilingSaver} from './useFilingSaver';

/** The two steps of Quick File. Each tap saves, and none waits for the write. */
export function useQuickFile(itemId: string) {
  const {archive} = useServices();
  const saveFiling = useFilingSaver(itemId);
  const [type, setType] = useState<ItemType | null>(null);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const setStage = useQuickFileStore(state => state.setStage);
  const lastFiled = useActiveItem(useCameraStore(state => state.lastFiledId));
  const previousId = useQuickFileStore(state => state.previousShotId);
  // A second label describes the same subject as the first.
  const subjectId = useActiveItem(previousId)?.labelForId ?? previousId;

  const closeSheet = () => setStage('banner');
  const saveFields = (fields: Partial<Item>) =>
    saveFiling(fields, () => updateItems(archive, [itemId], fields));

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
    selectType: (selectedType: ItemType | null) => {
      saveFields({type: selectedType, labelForId: null});
      setType(selectedType);
    },
    selectCategory: (category: string) => {
      saveFields({type, category});
      finishFiling();
    },
    selectProject: (projectId: string | null) =>
      saveFields({projectIds: projectId ? [projectId] : []}),
    fileLikeLast: (lastItem: Item) => {
      saveFiling(pickRepeatedFields(lastItem), () =>
        fileLikeItem(archive, itemId, lastItem),
      );
      finishFiling();
    },
    fileAsLabelFor: (subject: Item) => {
      saveFiling(
        {type: 'graphic', category: 'graphic.label', labelForId: subject.id},
        () => fileAsLabel(archive, itemId, subject.id),
      );
      closeSheet();
    },
  };
}
