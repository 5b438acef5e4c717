import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import type {ColorScheme} from '@/constants/theme';

import {getPersistOptions} from './persistence';

export type Appearance = ColorScheme | 'system';

type AppearanceState = {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
};

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    set => ({
      appearance: 'system',
      setAppearance: appearance => set({appearance}),
    }),
    getPersistOptions('appearance'),
  ),
);
