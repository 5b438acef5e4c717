import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {PALETTES, type ColorScheme, type Palette} from '@/constants/theme';
import {useAppearanceStore} from '@/store/appearanceStore';

export const PaletteContext = createContext(PALETTES.light);

/** Colour values, for props that cannot take a class name. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useAppColorScheme(): ColorScheme {
  const appearance = useAppearanceStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
