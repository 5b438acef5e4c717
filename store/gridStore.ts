import {create} from 'zustand';

type GridState = {
  /** An index into the column counts of the current layout. */
  densityIndex: number;
  setDensityIndex: (densityIndex: number) => void;
};

export const useGridStore = create<GridState>(set => ({
  densityIndex: 0,
  setDensityIndex: densityIndex => set({densityIndex}),
}));
