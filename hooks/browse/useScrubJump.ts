import debounce from 'lodash/debounce';
import {useEffect, useMemo} from 'react';

import type {GridResults} from '@/services/browse/gridItems';
import type {GridRow} from '@/services/browse/gridRows';

import type {GridListHandle} from './gridGeometry';
import {useRowPrefetch} from './useRowItems';

const PAUSE_MS = 40;
const MAX_WAIT_MS = 200;

/** Returns a debounced function that loads a screen of rows and scrolls to it. */
export function useScrubJump(
  list: GridListHandle,
  results: GridResults,
  rows: GridRow[],
) {
  const prefetchRow = useRowPrefetch(results);
  const jumpToRow = useMemo(
    () =>
      debounce(
        async (index: number) => {
          const {startIndex, endIndex} = list.computeVisibleIndices();
          const screenRows = rows.slice(
            index,
            index + endIndex - startIndex + 1,
          );
          await Promise.all(screenRows.map(prefetchRow));
          // `scrollToIndex` would render several screens on the way. One point
          // further, so that the row above is out of view.
          const offset = list.getLayout(index)?.y ?? 0;
          list.scrollToOffset({offset: offset + 1, animated: false});
        },
        PAUSE_MS,
        {maxWait: MAX_WAIT_MS},
      ),
    [list, prefetchRow, rows],
  );
  useEffect(() => () => jumpToRow.cancel(), [jumpToRow]);
  return jumpToRow;
}
