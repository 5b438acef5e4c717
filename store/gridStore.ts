import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {getPersistOptions} from './persistence';

type GridState = {
  /** An index into the column counts of the layout. Null until chosen. */
  densityIndex: number | null;
  setDensityIndex: (densityIndex: number) => void;
};

export const useGridStore = create<GridState>()(
  persist(
    set => ({
      densityIndex: null,
      setDensityIndex: densityIndex => set({densityIndex}),
    }),
    getPersistOptions('grid'),
  ),
);
