import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

/** How far text follows the system's text size. */
export const MaxFontScaleContext = createContext(2);

/** The scale at which body text is drawn here. */
export function useFontScale(): number {
  const {fontScale} = useWindowDimensions();
  return Math.min(fontScale, useContext(MaxFontScaleContext));
}
