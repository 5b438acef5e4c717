import {useWindowDimensions} from 'react-native';

import {useFontScale} from './useFontScale';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 600;
const MAX_REGULAR_FONT_SCALE = 1.3;

export function useWindowShape() {
  const {width, height} = useWindowDimensions();
  const fontScale = useFontScale();
  const scaledWidth = width / fontScale;

  return {
    /** The width that would fit as much text at the default text size. */
    scaledWidth,
    isLandscape: width > height,
    isNarrow: scaledWidth < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
