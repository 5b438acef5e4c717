import {useState} from 'react';

import type {ItemType} from '@/constants/vocabulary';
import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Item} from '@/services/archive/records';
import {fileLikeItem} from '@/services/intake/capture/runs';
import {fileAsLabel} from '@/services/reading/labels';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

import {useActiveItem} from './useActiveItem';

const ERROR_TITLE = 'The shot is saved, but was not filed';

/** The two steps of Quick File. Each tap saves, and none waits for the write. */
export function useQuickFile(itemId: string) {
  const {archive} = useServices();
  const [type, setType] = useState<ItemType | null>(null);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const setStage = useQuickFileStore(state => state.setStage);
  const lastFiled = useActiveItem(useCameraStore(state => state.lastFiledId));
  const previousId = useQuickFileStore(state => state.previousShotId);
  // A second label describes the same subject as the first.
  const subjectId = useActiveItem(previousId)?.labelForId ?? previousId;

  const closeSheet = () => setStage('banner');
  const saveFields = (fields: Partial<Item>) =>
    runAction(ERROR_TITLE, () => updateItems(archive, [itemId], fields));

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
    selectProject: (projectId: string | null) => saveFields({projectId}),
    fileLikeLast: (lastItem: Item) => {
      runAction(ERROR_TITLE, () => fileLikeItem(archive, itemId, lastItem));
      finishFiling();
    },
    fileAsLabelFor: (subject: Item) => {
      runAction(ERROR_TITLE, () => fileAsLabel(archive, itemId, subject.id));
      closeSheet();
    },
  };
}
