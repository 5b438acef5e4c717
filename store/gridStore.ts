import {create} from 'zustand';

type GridState = {
  /** An index into the column counts of the layout. Null until chosen. */
  densityIndex: number | null;
  setDensityIndex: (densityIndex: number) => void;
};

export const useGridStore = create<GridState>(set => ({
  densityIndex: null,
  setDensityIndex: densityIndex => set({densityIndex}),
}));
