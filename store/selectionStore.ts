import {create} from 'zustand';

import {setSelected, type Selection} from '@/services/browse/selection';

const EMPTY_SELECTION: Selection = new Set();

type SelectionState = {
  isSelecting: boolean;
  /** Kept across searches and tabs, so one Board can draw on several. */
  selectedIds: Selection;
  /** Also enters select mode. */
  setSelection: (selectedIds: Selection) => void;
  toggleItem: (itemId: string) => void;
  stopSelecting: () => void;
};

export const useSelectionStore = create<SelectionState>(set => ({
  isSelecting: false,
  selectedIds: EMPTY_SELECTION,
  setSelection: selectedIds => set({isSelecting: true, selectedIds}),
  toggleItem: itemId =>
    set(({selectedIds}) => ({
      selectedIds: setSelected(selectedIds, [itemId], !selectedIds.has(itemId)),
    })),
  stopSelecting: () => set({isSelecting: false, selectedIds: EMPTY_SELECTION}),
}));
