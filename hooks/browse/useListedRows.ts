import {useMemo, useState} from 'react';

import type {GridLayout} from '@/services/browse/gridRows';

import type {GridContent} from './useDeferredRows';

export const TOP_ROW_COUNT = 24;

/**
 * For each `content`, FlashList gets only the top rows until the rest are
 * needed. Adding thousands is slow without a JIT, and it estimates their offsets
 * from the rows that it has measured, correcting only 250 a render.
 */
export function useListedRows(
  layout: GridLayout,
  content: GridContent,
  startsAtTop: boolean,
) {
  const [listedContent, setListedContent] = useState(
    startsAtTop ? null : content,
  );
  const hasAllRows = listedContent === content;
  const {rows, headerIndexes} = useMemo(
    () =>
      hasAllRows
        ? layout
        : {
            rows: layout.rows.slice(0, TOP_ROW_COUNT),
            headerIndexes: layout.headerIndexes.filter(
              index => index < TOP_ROW_COUNT,
            ),
          },
    [hasAllRows, layout],
  );
  return {
    rows,
    headerIndexes,
    hasAllRows,
    addRemainingRows: () => setListedContent(content),
  };
}
