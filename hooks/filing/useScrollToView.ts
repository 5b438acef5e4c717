import noop from 'lodash/noop';
import {createContext, useContext} from 'react';
import type {View} from 'react-native';

export const ScrollToViewContext = createContext<(view: View) => void>(noop);

/** Scrolls the enclosing `FormScrollView`. Outside one it does nothing. */
export function useScrollToView() {
  return useContext(ScrollToViewContext);
}
