import Ionicons from '@expo/vector-icons/Ionicons';

import {usePalette} from '@/hooks/usePalette';

import type {Tone} from './AppText';

// Grows with the text beside it, and still fits a 44 pt button.
const MAX_FONT_SCALE = 1.3;

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {name: IconName; size?: number; tone?: Tone};

export default function Icon({name, size = 22, tone = 'ink'}: Props) {
  const palette = usePalette();
  const color = tone === 'white' ? tone : palette[tone];
  return (
    <Ionicons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      name={name}
      size={size}
      color={color}
    />
  );
}
