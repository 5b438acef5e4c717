import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {useSettledValue} from '@/hooks/browse/useSettledValue';
import {combineQueries} from '@/services/search/itemQuery';
import {suggestSearch} from '@/services/search/suggestSearch';

import {useScope} from './useFilters';

// Reading the archive's words would delay the results of the next keystroke.
const TYPING_PAUSE_MS = 300;

/** A respelling of the search text that has results, or null. */
export function useSuggestedSearch(): string | null {
  const {text = '', ...filters} = useActiveQuery();
  const context = combineQueries(filters, useScope());
  const settledText = useSettledValue(text, TYPING_PAUSE_MS);

  const {data = null} = useBrowseQuery(
    ['suggestedSearch', text, context],
    archive => suggestSearch(archive, text, context),
    {enabled: text !== '' && text === settledText},
  );
  return data;
}
