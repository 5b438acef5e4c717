import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {getPersistOptions} from './persistence';

type SharingState = {
  shareLocation: boolean;
  setShareLocation: (shareLocation: boolean) => void;
};

export const useSharingStore = create<SharingState>()(
  persist(
    set => ({
      shareLocation: false,
      setShareLocation: shareLocation => set({shareLocation}),
    }),
    getPersistOptions('sharing'),
  ),
);
