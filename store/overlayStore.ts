import {create} from 'zustand';

type OverlayState = {
  /** The open sheets and dialogs, topmost last. */
  overlayIds: string[];
  addOverlay: (id: string) => void;
  removeOverlay: (id: string) => void;
};

export const useOverlayStore = create<OverlayState>(set => ({
  overlayIds: [],
  addOverlay: id => set(state => ({overlayIds: [...state.overlayIds, id]})),
  removeOverlay: id =>
    set(state => ({
      overlayIds: state.overlayIds.filter(other => other !== id),
    })),
}));
