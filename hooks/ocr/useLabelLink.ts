import {useState} from 'react';

import {getLabelFields} from '@/services/ocr/labels';

import {useUndoableEdit} from './useUndoableEdit';

/** Links the photo `labelId` to the reference that it describes, or unlinks it. */
export function useLabelLink(labelId: string) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveEdit = useUndoableEdit(labelId);

  return {
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    closePicker: () => setIsPickerOpen(false),
    attachLabel: (subjectId: string) => {
      setIsPickerOpen(false);
      saveEdit(getLabelFields(subjectId), 'Label attached');
    },
    unlinkLabel: () => saveEdit({labelForId: null}, 'Label unlinked'),
  };
}
