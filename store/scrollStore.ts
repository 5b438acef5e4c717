import {create} from 'zustand';

/** The first visible item of a grid, among the results of its query. */
type GridPosition = {queryHash: string; itemIndex: number};

type ScrollState = {
  position: GridPosition | null;
  setPosition: (position: GridPosition) => void;
};

export const useScrollStore = create<ScrollState>(set => ({
  position: null,
  setPosition: position => set({position}),
}));
