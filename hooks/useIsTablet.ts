import {useWindowDimensions} from 'react-native';

const MIN_TABLET_WIDTH = 700;
const MIN_TABLET_HEIGHT = 600;

/** Follows the window, so split screen gets the phone layout. */
export function useIsTablet(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}
