import {useState} from 'react';

import {findRowIndex, type GridRow} from '@/services/browse/gridRows';
import {useScrollStore} from '@/store/scrollStore';

/** While `isEnabled`, a grid mounts at the row where its query was last left. */
export function useSavedPosition(
  rows: GridRow[],
  queryHash: string,
  isEnabled: boolean,
) {
  const [initialRowIndex] = useState(() => {
    const {position} = useScrollStore.getState();
    const isSaved = isEnabled && position?.queryHash === queryHash;
    return isSaved && position.itemIndex > 0
      ? findRowIndex(rows, position.itemIndex)
      : undefined;
  });

  function savePosition(rowIndex: number) {
    const itemIndex = rows[rowIndex]?.itemIndex ?? 0;
    if (isEnabled)
      useScrollStore.getState().setPosition({queryHash, itemIndex});
  }

  return {initialRowIndex, savePosition};
}
