/** Colour tokens and font families. Tailwind reads its names from here. */

const LIGHT_PALETTE = {
  paper: '#F5F3EE',
  sheet: '#FFFFFF',
  stone: '#E9E5DC',
  rule: '#DDD8CD',
  ink: '#1C1B19',
  soft: '#5C5850',
  accent: '#A8431F',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    paper: '#131211',
    sheet: '#1E1D1B',
    stone: '#2E2C29',
    rule: '#3A3834',
    ink: '#F3F0E9',
    soft: '#ABA69B',
    accent: '#EE9470',
  },
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
  mono: 'SpaceMono_400Regular',
} as const;

export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.06)';
export const FLOATING_SHADOW = '0 4px 20px rgba(0, 0, 0, 0.18)';
