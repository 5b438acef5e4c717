import {createContext, useContext} from 'react';

import {useArchiveQuery} from '@/hooks/useArchiveQuery';

/** False inside a screen that another screen covers. */
export const ScreenFocusContext = createContext(true);

/** An archive query that defers its refetches while its screen is covered. */
export const useBrowseQuery: typeof useArchiveQuery = (
  queryKey,
  read,
  {enabled = true, ...options} = {},
) => {
  const isFocused = useContext(ScreenFocusContext);
  return useArchiveQuery(queryKey, read, {
    ...options,
    enabled: enabled && isFocused,
  });
};
