import type {ReactNode} from 'react';

import {MaxFontScaleContext} from '@/hooks/useFontScale';

const MAX_FONT_SCALE = 1.3;

type Props = {children: ReactNode};

/** Limits large text in bars that do not scroll, so they leave room for content. */
export default function BarTextScope({children}: Props) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
  );
}
