import {useNavigation} from 'expo-router';
import isEqual from 'lodash/isEqual';
import {useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {navigateBack} from '@/hooks/navigation';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {adjustItem} from '@/services/pictures/develop';
import {
  hasAdjustments,
  NO_ADJUSTMENTS,
  NO_EDITS,
  normalizeEdits,
} from '@/services/pictures/edits';
import type {Edits, Item} from '@/services/records/records';

/** The unsaved look and edits of `item`. */
export function useAdjustments(item: Item) {
  const services = useServices();
  const navigation = useNavigation();
  const {progress, startJob} = useJob();
  // Not copied from `item`, which can be a stale cached one on the first render.
  const [chosenLook, setLook] = useState<Item['look']>();
  const [chosenEdits, setEdits] = useState<Edits>();
  const look = chosenLook === undefined ? item.look : chosenLook;
  const edits = chosenEdits ?? item.edits ?? NO_EDITS;
  const draft = {look, edits: normalizeEdits(edits)};
  const hasChanges = !isEqual(draft, {
    look: item.look,
    edits: normalizeEdits(item.edits ?? NO_EDITS),
  });

  // A save carries on if the user leaves, and must not close another screen.
  function closeScreen() {
    if (navigation.isFocused()) navigateBack();
  }

  function saveAdjustments() {
    startJob('Your adjustments were not saved', async () => {
      if (hasChanges) await adjustItem(services, item, draft);
      closeScreen();
    });
  }

  function undoRevert() {
    runAction('Your adjustments were not restored', () =>
      adjustItem(services, item, item),
    );
  }

  function revertToOriginal() {
    startJob('The original was not restored', async () => {
      await adjustItem(services, item, NO_ADJUSTMENTS);
      showToast('Original restored', {label: 'Undo', onPress: undoRevert});
      closeScreen();
    });
  }

  return {
    look,
    edits,
    setLook,
    setEdits,
    hasChanges,
    isSaving: progress !== null,
    canRevert: hasAdjustments(item),
    saveAdjustments,
    revertToOriginal,
  };
}
