import Ionicons from '@expo/vector-icons/Ionicons';

import {usePalette} from '@/hooks/usePalette';

import type {Tone} from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {name: IconName; size?: number; tone?: Tone};

export default function Icon({name, size = 22, tone = 'ink'}: Props) {
  const palette = usePalette();
  const color = tone === 'white' ? tone : palette[tone];
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
