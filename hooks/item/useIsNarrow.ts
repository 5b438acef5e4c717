import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 390;

/** True where detail's date, or its stars and Read text, need two lines. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
