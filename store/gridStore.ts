import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {getPersistOptions} from './persistence';

type GridState = {
  /** An index into the column counts of the layout. Null until chosen. */
  densityIndex: number | null;
  /** Whole pictures, in a tablet's collections and everywhere else. */
  isWholeInCollections: boolean;
  isWhole: boolean;
  setDensityIndex: (densityIndex: number) => void;
};

export const useGridStore = create<GridState>()(
  persist(
    set => ({
      densityIndex: null,
      isWholeInCollections: true,
      isWhole: false,
      setDensityIndex: densityIndex => set({densityIndex}),
    }),
    getPersistOptions('grid'),
  ),
);
