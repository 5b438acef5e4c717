import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 390;

/** True where the rating stars and Read text do not fit on one row. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
