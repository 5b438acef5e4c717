import {create} from 'zustand';

type ImportState = {
  isSourceSheetOpen: boolean;
  openSourceSheet: () => void;
};

export const useImportStore = create<ImportState>(set => ({
  isSourceSheetOpen: false,
  openSourceSheet: () => set({isSourceSheetOpen: true}),
}));
