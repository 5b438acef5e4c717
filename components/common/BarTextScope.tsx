import clamp from 'lodash/clamp';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {MaxFontScaleContext} from '@/hooks/useFontScale';

const MAX_FONT_SCALE = 1.3;
// What the fullest bar needs at the default text size.
const MIN_BAR_WIDTH = 300;

type Props = {children: ReactNode};

/** Limits large text in bars that do not scroll, so they leave room for content. */
export default function BarTextScope({children}: Props) {
  const {width} = useWindowDimensions();
  const maxFontScale = clamp(width / MIN_BAR_WIDTH, 1, MAX_FONT_SCALE);

  return (
    <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>
  );
}
