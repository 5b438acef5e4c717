import xor from 'lodash/xor';
import {useState} from 'react';

import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import {showToast} from '@/hooks/feedback';

/** Picks items in the order tapped, up to the room that `existingIds` leave. */
export function usePhotoPicker(existingIds: string[]) {
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const selectedIds = new Set([...existingIds, ...pickedIds]);

  function toggleItem(itemId: string) {
    if (existingIds.includes(itemId)) {
      showToast('That photo is already on this Board');
    } else if (
      !selectedIds.has(itemId) &&
      selectedIds.size >= MAX_BOARD_ITEMS
    ) {
      showToast(`A Board holds up to ${MAX_BOARD_ITEMS} photos`);
    } else {
      setPickedIds(ids => xor(ids, [itemId]));
    }
  }

  return {pickedIds, selectedIds, toggleItem};
}
