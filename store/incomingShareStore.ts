import union from 'lodash/union';
import {create} from 'zustand';

type IncomingShareState = {
  /** True until the user has filed the shares or chosen Later. */
  isOpen: boolean;
  /** What has been saved since the sheet opened. A second share joins the first. */
  itemIds: string[];
  /** The files that are still being saved. */
  pendingCount: number;
  startSaving: (fileCount: number) => void;
  finishSaving: (fileCount: number, itemIds: string[]) => void;
  /** Removes `itemIds` from the sheet, which closes unless more have arrived. */
  removeItems: (itemIds: string[]) => void;
  closeSheet: () => void;
};

export const useIncomingShareStore = create<IncomingShareState>((set, get) => {
  function setContents(itemIds: string[], pendingCount: number) {
    const isOpen = get().isOpen && itemIds.length + pendingCount > 0;
    set({isOpen, itemIds: isOpen ? itemIds : [], pendingCount});
  }

  return {
    isOpen: false,
    itemIds: [],
    pendingCount: 0,
    startSaving: fileCount =>
      set({isOpen: true, pendingCount: get().pendingCount + fileCount}),
    finishSaving: (fileCount, itemIds) =>
      setContents(
        union(get().itemIds, itemIds),
        get().pendingCount - fileCount,
      ),
    removeItems: itemIds =>
      setContents(
        get().itemIds.filter(id => !itemIds.includes(id)),
        get().pendingCount,
      ),
    closeSheet: () => set({isOpen: false, itemIds: []}),
  };
});
