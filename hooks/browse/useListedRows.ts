import {useMemo, useState} from 'react';

import type {GridLayout} from '@/services/browse/gridRows';

export const TOP_ROW_COUNT = 24;

/**
 * FlashList estimates a row's offset when the row is added, and corrects wrong
 * offsets only 250 a render. So for each column count it gets the top rows
 * first, and the rest once it has measured those.
 */
export function useListedRows(layout: GridLayout, startsAtTop: boolean) {
  const [measuredColumnCount, setMeasuredColumnCount] = useState(
    startsAtTop ? null : layout.columnCount,
  );
  const hasAllRows = measuredColumnCount === layout.columnCount;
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
    addRemainingRows: () => setMeasuredColumnCount(layout.columnCount),
  };
}
