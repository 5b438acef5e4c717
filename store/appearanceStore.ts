import {create} from 'zustand';

import type {ColorScheme} from '@/constants/theme';

export type Appearance = ColorScheme | 'system';

type AppearanceState = {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
};

export const useAppearanceStore = create<AppearanceState>(set => ({
  appearance: 'system',
  setAppearance: appearance => set({appearance}),
}));
