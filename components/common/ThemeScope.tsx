import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import {vars} from 'nativewind';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {PALETTES, type ColorScheme} from '@/constants/theme';
import {PaletteContext} from '@/hooks/usePalette';

const CSS_VARIABLES = mapValues(PALETTES, palette =>
  vars(mapKeys(palette, (_, token) => `--${token}`)),
);

type Props = {scheme: ColorScheme; className?: string; children: ReactNode};

/** Sets the colour tokens for everything inside. */
export default function ThemeScope({scheme, className, children}: Props) {
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <View className={className} style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </PaletteContext>
  );
}
