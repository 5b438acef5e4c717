import {
  listMonthPage,
  PAGE_SIZE,
  type GridItem,
  type GridResults,
} from '@/services/browse/gridItems';
import type {GridRow} from '@/services/browse/gridRows';

import {useBrowseQuery} from './useBrowseQuery';

/** Empty until the row's page has loaded. The rows of a page share one query. */
export function useRowItems(
  {query, leadingItems}: GridResults,
  {month, monthOffset, itemIndex, itemCount}: GridRow,
): GridItem[] {
  const isLeading = itemIndex + itemCount <= leadingItems.length;
  const pageIndex = Math.floor(monthOffset / PAGE_SIZE);
  const {data: pageItems = []} = useBrowseQuery(
    ['monthPage', query, month, pageIndex],
    archive => listMonthPage(archive, query, month, pageIndex),
    {enabled: !isLeading},
  );
  const startIndex = isLeading ? itemIndex : monthOffset % PAGE_SIZE;
  const items = isLeading ? leadingItems : pageItems;
  return items.slice(startIndex, startIndex + itemCount);
}
