import {create} from 'zustand';

type SharingState = {
  shareLocation: boolean;
  setShareLocation: (shareLocation: boolean) => void;
};

export const useSharingStore = create<SharingState>(set => ({
  shareLocation: false,
  setShareLocation: shareLocation => set({shareLocation}),
}));
