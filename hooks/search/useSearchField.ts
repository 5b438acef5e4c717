import debounce from 'lodash/debounce';
import {useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';

import {useRecentSearchStore} from '@/store/recentSearchStore';

import {useFilters} from './useFilters';

// A press on a recent search can take the focus before it ends.
const BLUR_DELAY_MS = 300;
const MIN_RECENT_LENGTH = 2;

/** A search is remembered when its field loses the focus or is cleared. */
export function useSearchField() {
  const text = useFilters(state => state.filters.text ?? '');
  const updateFilters = useFilters(state => state.updateFilters);
  const addSearch = useRecentSearchStore(state => state.addSearch);
  const [hasFocus, setHasFocus] = useState(false);
  const blurLater = useMemo(
    () => debounce(() => setHasFocus(false), BLUR_DELAY_MS),
    [],
  );
  useEffect(() => () => blurLater.cancel(), [blurLater]);

  function rememberSearch() {
    if (text.trim().length >= MIN_RECENT_LENGTH) addSearch(text.trim());
  }

  return {
    offersRecents: hasFocus && text === '',
    repeatSearch: (recentText: string) => {
      updateFilters({text: recentText});
      Keyboard.dismiss();
    },
    fieldProps: {
      value: text,
      onChangeText(nextText: string) {
        if (nextText === '') rememberSearch();
        updateFilters({text: nextText});
      },
      onFocus() {
        blurLater.cancel();
        setHasFocus(true);
      },
      onBlur() {
        rememberSearch();
        blurLater();
      },
    },
  };
}
