import {create} from 'zustand';

/** How far from the first tap of a double tap the second may land. */
export const DOUBLE_TAP_RADIUS = 22;

type TapPosition = {pageX: number; pageY: number};

type LastTapState = {
  /** Null once the double-tap timeout has passed. */
  position: TapPosition | null;
  setPosition: (position: TapPosition | null) => void;
  isSecondTap: (tap: TapPosition) => boolean;
};

export const useLastTapStore = create<LastTapState>((set, get) => ({
  position: null,
  setPosition: position => set({position}),
  isSecondTap: ({pageX, pageY}) => {
    const {position} = get();
    if (!position) return false;
    const distance = Math.hypot(pageX - position.pageX, pageY - position.pageY);
    return distance < DOUBLE_TAP_RADIUS;
  },
}));
